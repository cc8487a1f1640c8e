import type { PDFDocument } from '@cantoo/pdf-lib';
import { dateInVietnam, timeOfDayInVietnam } from '@giaplai/core/calendar';
import type { CertificateDetails } from '@giaplai/core/contracts/records/signature';
import type { Drawing } from '@giaplai/core/signing/drawing';
import type { Content } from 'pdfmake/interfaces';
import { createTypesetter } from '../../export/layout/typesetter';
import { loadPdf } from '../load-pdf';
import type { DocumentResources } from '../resources';
import { box } from './form';

/** What a signer's field shows. A `Signature` record fits, with its opened drawing beside it. */
export interface SignerRecord {
  signer: { fullName: string };
  signedAt: string;
  certificate: Pick<CertificateDetails, 'subject' | 'issuer' | 'serial'> | null;
  drawing?: Drawing | null;
  /** They signed the body with a certificate, but this PDF does not hold their PAdES signature. */
  lacksPades?: boolean;
}

const drawingHeight = 54;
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

function pictureOf({ width, height, path }: Drawing): Content {
  const svg = `<svg viewBox="0 0 ${width} ${height}"><path d="${path}" fill="#1b3a94"/></svg>`;
  return { svg, fit: [box.width - 8, drawingHeight] };
}

/** A page of the size of a signer's field. Long names and certificate details shrink to fit it. */
export function renderRecord(
  record: SignerRecord,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<PDFDocument> {
  const { runs, render } = createTypesetter(resources);
  const [name = '', ...details] = recordLines(record);
  const renderWith = async (drawing?: Drawing | null, fontSize = 9): Promise<PDFDocument> => {
    const stack = [
      ...(drawing ? [pictureOf(drawing)] : []),
      { text: runs(name), bold: true, fontSize: (fontSize * 4) / 3, marginBottom: 2 },
      ...details.map((line) => ({ text: runs(line) })),
    ];
    const pdf = await loadPdf(
      await render({
        // Engines compress differently, and a verifier must arrive at the same bytes.
        compress: false,
        pageSize: { width: box.width, height: box.recordHeight },
        pageMargins: [4, drawing ? 8 : 14, 4, 0],
        content: { stack, fontSize, alignment: 'center', lineHeight: 1.05 },
      }),
    );
    return pdf.getPageCount() > 1 && fontSize > 3 ? renderWith(drawing, fontSize * 0.85) : pdf;
  };
  // Its signer has signed, so a drawing that cannot be drawn must not hold up the PDF.
  return renderWith(record.drawing).catch(() => renderWith(null));
}
