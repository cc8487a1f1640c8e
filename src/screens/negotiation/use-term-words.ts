import type { Authority, Capacity, Terms } from '@giaplai/core/contracts/terms';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';

type Fields = Terms & Capacity;

export interface TermWords {
  /** Null for a field that is left empty. */
  value(field: keyof Fields, value: Fields[keyof Fields]): string | null;
  /** All that a statement says of a signer, a line for each matter. */
  signer(signer: Capacity): string;
}

export function useTermWords(): TermWords {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');
  const authorityOf = (authority: Authority): string =>
    authority.basis === 'legal_representative'
      ? t('role.legal_representative')
      : joined(
          t('party.power', {
            reference: authority.reference,
            date: format.date(authority.issuedOn),
          }),
          authority.expiresOn && t('party.powerEnds', { date: format.date(authority.expiresOn) }),
        );
  return {
    value(field, value) {
      if (value === null) return null;
      if (typeof value === 'boolean') return t(value ? 'terms.yes' : 'terms.no');
      if (typeof value === 'number') return format.money(value);
      if (typeof value === 'object') return authorityOf(value);
      if (field === 'type') return vocabulary.contractType(value);
      if (field === 'side') return vocabulary.side(value);
      return ['startDate', 'endDate', 'deadline'].includes(field) ? format.date(value) : value;
    },
    signer: ({ name, email, jobTitle, organisation, taxCode, authority, requireCertificate }) =>
      [
        name,
        email,
        joined(jobTitle, organisation),
        taxCode && `${t('capacity.taxCode')} ${taxCode}`,
        authority && authorityOf(authority),
        requireCertificate && t('capacity.requireCertificate'),
      ]
        .filter(Boolean)
        .join('\n'),
  };
}
