import { dateInVietnam, startOfDate } from '@giaplai/core/calendar';
import type { CertificateDetails } from '@giaplai/core/contracts/records/signature';
import type { Drawing } from '@giaplai/core/signing/drawing';
import type { Content } from 'pdfmake/interfaces';
import { createTypesetter } from '../../export/layout/typesetter';
import type { DocumentResources } from '../resources';
import { box } from './form';

/** What a signer's field shows. A `Signature` record fits, with its opened drawing beside it. */
export interface SignerRecord {
  signer: { fullName: string };
  signedAt: string;
  certificate: Pick<CertificateDetails, 'subject' | 'issuer' | 'serial'> | null;
  drawing?: Drawing | null;
}

const drawingHeight = 54;

function timeInVietnam(instant: string): string {
  const date = dateInVietnam(instant);
  const time = new Date(Date.parse(instant) - Date.parse(startOfDate(date)))
    .toISOString()
    .slice(11, 19);
  return `${date.split('-').reverse().join('/')} ${time} (UTC+7)`;
}

export function recordLines({ signer, signedAt, certificate }: SignerRecord): string[] {
  const method = certificate
    ? [
        'Chữ ký số / Digital signature',
        `Ký bởi / Signed by: ${certificate.subject}`,
        `Cấp bởi / Issued by: ${certificate.issuer}`,
        `Sê-ri / Serial: ${certificate.serial}`,
      ]
    : ['Ký điện tử, xác nhận bằng OTP', 'Signed electronically, confirmed by OTP'];
  return [signer.fullName, `Ký ngày / Signed: ${timeInVietnam(signedAt)}`, ...method];
}

/** A one-page PDF of the size of a signer's field. */
export async function renderRecord(
  record: SignerRecord,
  resources: DocumentResources,
): Promise<Uint8Array> {
  const { runs, render } = createTypesetter(resources);
  const [name = '', ...details] = recordLines(record);
  // Long names and certificate subjects shrink to fit.
  const length = 2 * name.length + details.join().length;
  const scale = Math.min(1, Math.sqrt((record.drawing ? 175 : 330) / length));
  const renderWith = (picture: Content[]): Promise<Uint8Array> =>
    render({
      pageSize: { width: box.width, height: box.recordHeight },
      pageMargins: [4, record.drawing ? 4 : 14, 4, 0],
      content: {
        stack: [
          ...picture,
          { text: runs(name), bold: true, fontSize: 12 * scale, marginBottom: 2 },
          ...details.map((line) => ({ text: runs(line), fontSize: 9 * scale })),
        ],
        alignment: 'center',
        lineHeight: 1.05,
      },
    });
  if (!record.drawing) return renderWith([]);
  const { width, height, path } = record.drawing;
  const svg = `<svg viewBox="0 0 ${width} ${height}"><path d="${path}" fill="#1b3a94"/></svg>`;
  // Its signer has signed, so a drawing that cannot be drawn must not hold up the PDF.
  return renderWith([{ svg, fit: [box.width - 8, drawingHeight * scale] }]).catch(() =>
    renderWith([]),
  );
}
