import type { Role } from '@giaplai/core/accounts/user';
import { languageSchema, type Language } from '@giaplai/core/language';
import type { Delivery } from '@giaplai/core/notices/notice';
import { placeOf } from '@giaplai/core/notices/place';
import { wordHappening } from '@giaplai/core/notices/wording';
import type { Letter } from '../mail/letter';

/** The recipient's role and language are null while they have no account. */
type AddressedNotice = Delivery & { role: Role | null; language: Language | null };

const wording = {
  vi: {
    open: 'Mở hợp đồng',
    signUp: 'Hãy tạo tài khoản Giáp Lai bằng địa chỉ email này để đọc hợp đồng.',
    noContent: 'Nội dung hợp đồng được mã hóa và không bao giờ được gửi qua thư.',
  },
  en: {
    open: 'Open the contract',
    signUp: 'Create a Giáp Lai account with this address to read it.',
    noContent: 'The contract’s content is encrypted and is never sent by mail.',
  },
};

/** Null where the notice tells the recipient that there is nothing left for them to open. */
function pathFor(notice: AddressedNotice): string | null {
  const { kind, role, contractId } = notice;
  if (!role) return kind === 'invited' ? `/invite/${contractId}` : null;
  const endsAccess =
    role === 'court'
      ? kind === 'court_revoked' || kind === 'court_expired'
      : kind === 'party_removed';
  return endsAccess ? null : placeOf(notice);
}

export function noticeLetter(notice: AddressedNotice, publicUrl: string): Letter {
  const { recipientEmail, contractTitle, role, language } = notice;
  const languages = language ? [language] : languageSchema.options;
  const path = pathFor(notice);
  const paragraphIn = (one: Language): string =>
    wordHappening(notice, one) + (path && !role ? ` ${wording[one].signUp}` : '');
  const label = languages.map((one) => wording[one].open).join(' / ');
  return {
    to: recipientEmail,
    language: language ?? 'vi',
    subject: `${contractTitle}: ${languages.map((one) => wordHappening(notice, one)).join(' / ')}`,
    heading: contractTitle,
    paragraphs: languages.map(paragraphIn),
    action: path ? { label, url: publicUrl + path } : undefined,
    note: languages.map((one) => wording[one].noContent).join(' '),
  };
}
