import { dateInVietnam, timeOfDayInVietnam } from '@giaplai/core/calendar';
import type { CertificateDetails } from '@giaplai/core/contracts/records/signature';
import type { Drawing } from '@giaplai/core/signing/drawing';

/** What a signer's field shows. A `Signature` record fits, with its opened drawing beside it. */
export interface SignerRecord {
  signer: { fullName: string };
  signedAt: string;
  certificate: Pick<CertificateDetails, 'subject' | 'issuer' | 'serial'> | null;
  drawing?: Drawing | null;
  /** They signed the body with a certificate, but this PDF does not hold their PAdES signature. */
  lacksPades?: boolean;
}

const notEmbedded = [
  'Không nhúng trong tệp này; xem hồ sơ chứng cứ',
  'Not embedded in this PDF; see the evidence package',
];

function timeInVietnam(instant: string): string {
  const date = dateInVietnam(instant);
  return `${date.split('-').reverse().join('/')} ${timeOfDayInVietnam(instant)} (UTC+7)`;
}

export function recordLines({ signer, signedAt, certificate, lacksPades }: SignerRecord): string[] {
  const method = certificate
    ? [
        'Chữ ký số / Digital signature',
        `Ký bởi / Signed by: ${certificate.subject}`,
        `Cấp bởi / Issued by: ${certificate.issuer}`,
        `Sê-ri / Serial: ${certificate.serial}`,
        ...(lacksPades ? notEmbedded : []),
      ]
    : ['Ký điện tử, xác nhận bằng OTP', 'Signed electronically, confirmed by OTP'];
  return [signer.fullName, `Ký ngày / Signed: ${timeInVietnam(signedAt)}`, ...method];
}
