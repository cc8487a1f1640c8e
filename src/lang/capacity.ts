import { party } from './party';
import type { Words } from './words';

/** Named as the fields of `Invitee` are. */
export const capacity = {
  email: party.email,
  name: { vi: 'Họ và tên', en: 'Full name' },
  role: party.role,
  side: { vi: 'Thuộc bên', en: 'Side' },
  organisation: party.organisation,
  taxCode: party.taxCode,
  jobTitle: party.jobTitle,
  authority: party.authority,
  requireCertificate: { vi: 'Phải ký bằng chữ ký số', en: 'Must sign with a certificate' },
} as const satisfies Words;
