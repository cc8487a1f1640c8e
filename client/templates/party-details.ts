import { paragraph, text } from '@giaplai/core/body/builders';
import type { Block } from '@giaplai/core/body/schema';
import type { InviteeInput } from '@giaplai/core/contracts/terms';
import type { Language } from '@giaplai/core/language';
import { formalDate } from '@giaplai/core/text/dates';
import { blank } from './outline';

const labels = {
  side: { vi: 'Bên', en: 'Party' },
  taxCode: { vi: 'Mã số thuế', en: 'Tax code' },
  personalNumber: { vi: 'Số định danh cá nhân', en: 'Personal identification number' },
  address: { vi: 'Địa chỉ', en: 'Address' },
  account: { vi: 'Tài khoản ngân hàng', en: 'Bank account' },
  representative: { vi: 'Đại diện', en: 'Represented by' },
  jobTitle: { vi: 'Chức vụ', en: 'Position' },
  attorney: { vi: 'Theo Giấy ủy quyền số', en: 'Under power of attorney No.' },
  email: { vi: 'Email', en: 'E-mail' },
};

/** Names each organisation once, with all who sign for it. What is not known is left blank. */
export function partyDetails(
  parties: InviteeInput[],
  roles: string[],
  language: Language,
): Block[] {
  const signers = parties.filter(({ role }) => role === 'signer');
  const line = (label: keyof typeof labels, value?: string | null): Block =>
    paragraph(`${labels[label][language]}: ${value || blank}`);

  const describe = (title: string, signer: Partial<InviteeInput>, isNamed: boolean): Block[] => {
    const { organisation, name, taxCode, jobTitle, authority, email } = signer;
    const identity = [
      paragraph([text(`${title}: ${organisation || name || blank}`.toUpperCase(), 'bold')]),
      line(organisation || !email ? 'taxCode' : 'personalNumber', taxCode),
      line('address'),
      line('account'),
    ];
    return [
      ...(isNamed ? [] : identity),
      ...(organisation || !email ? [line('representative', name), line('jobTitle', jobTitle)] : []),
      ...(authority?.basis === 'power_of_attorney'
        ? [line('attorney', `${authority.reference}, ${formalDate(authority.issuedOn, language)}`)]
        : []),
      line('email', email),
    ];
  };

  const sides = [...new Set(['A', 'B', ...signers.map(({ side }) => side)])].sort();
  return sides.flatMap((side, position) => {
    const role = roles[position];
    const title = `${labels.side[language]} ${side}${role ? ` (${role})` : ''}`;
    const members = signers.filter((signer) => signer.side === side);
    if (!members.length) return describe(title, {}, false);
    return members.flatMap((signer, at) =>
      describe(
        title,
        signer,
        !!signer.organisation && signer.organisation === members[at - 1]?.organisation,
      ),
    );
  });
}
