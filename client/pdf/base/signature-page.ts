import { lookUpCode, lookUpUrl } from '@giaplai/core/anchors/look-up';
import type { Capacity } from '@giaplai/core/contracts/terms';
import type { Content } from 'pdfmake/interfaces';
import type { BasePdfSource } from '../../device';
import type { Typesetter } from '../../export/layout/typesetter';
import { textWidth } from '../../export/page';
import { box } from '../signing/box';

type Statement = BasePdfSource['statement'];

const muted = '#555555';

/** Each box is laid out as a link, whose annotation then tells where the signer's field goes. */
function signerColumn(signer: Capacity, index: number, { runs }: Typesetter): [Content, Content] {
  const { side, organisation, taxCode, name, jobTitle, authority, email } = signer;
  const line = (text: string | null | false, fontSize: number, bold = false): Content[] =>
    text ? [{ text: runs(text, { bold }), fontSize }] : [];
  const height = box.recordHeight + box.stripHeight;
  const frame = `<rect x="0.5" y="0.5" width="${box.width - 1}" height="${height - 1}" rx="4" fill="none" stroke="#999999" stroke-width="0.5"/>`;
  return [
    {
      stack: [
        ...line(
          organisation ? `ĐẠI DIỆN BÊN ${side} / FOR PARTY ${side}` : `BÊN ${side} / PARTY ${side}`,
          11,
          true,
        ),
        ...line(organisation, 11, true),
        ...line(taxCode && `Mã số thuế / Tax code: ${taxCode}`, 9),
        ...line([name, jobTitle].filter(Boolean).join(', '), 11),
        ...line(
          authority?.basis === 'power_of_attorney' &&
            `Giấy ủy quyền / Power of attorney: ${authority.reference}`,
          9,
        ),
        ...line(email, 9),
      ],
      alignment: 'center',
      margin: [0, 16, 0, 4],
    },
    { svg: `<svg width="${box.width}" height="${height}">${frame}</svg>`, link: `signer:${index}` },
  ];
}

function signerRows({ signers }: Statement, typesetter: Typesetter): Content[] {
  const columns = signers.map((signer, index) => signerColumn(signer, index, typesetter));
  return columns.flatMap((left, index): Content[] => {
    if (index % 2) return [];
    const right = columns[index + 1] ?? ['', ''];
    const table = {
      widths: [box.width, textWidth - 2 * box.width, box.width],
      body: [
        [left[0], '', right[0]],
        [left[1], '', right[1]],
      ],
    };
    const none = (): number => 0;
    const layout = { hLineWidth: none, vLineWidth: none, paddingLeft: none, paddingRight: none };
    return [{ stack: [{ table, layout }], unbreakable: true }];
  });
}

function checkingBlock(statement: Statement, appUrl: string): Content {
  const url = lookUpUrl(appUrl, statement);
  const fact = (label: string, value: string): Content[] => [
    { text: label, color: muted },
    { text: value, marginBottom: 4 },
  ];
  const facts = [
    ...fact('Mã băm nội dung / Body hash (SHA-256)', statement.bodySha256),
    ...fact('Mã tra cứu / Look-up code', groupedCode(statement)),
    ...fact('Quét mã để đối chiếu / Scan to check', url),
  ];
  return {
    columns: [{ qr: url, fit: 90, eccLevel: 'M', width: 100 }, { stack: facts }],
    fontSize: 9,
    marginTop: 24,
    unbreakable: true,
  };
}

export const groupedCode = (statement: Statement): string =>
  lookUpCode(statement).replace(/.{4}\B/g, '$& ');

/** In both languages, since its readers are not known and an imported PDF names no language. */
export function signaturePage(
  statement: Statement,
  notice: Content[],
  appUrl: string,
  typesetter: Typesetter,
): Content[] {
  const { terms, versionNumber } = statement;
  const reference = [
    terms.number && `Số / No. ${terms.number}`,
    `Phiên bản / Version ${versionNumber}`,
  ];
  return [
    {
      stack: [
        {
          text: typesetter.runs('TRANG KÝ / SIGNATURE PAGE', { bold: true }),
          fontSize: 15,
          marginBottom: 4,
        },
        { text: typesetter.runs(terms.title) },
        {
          text: typesetter.runs(reference.filter(Boolean).join('  ·  ')),
          fontSize: 10,
          color: muted,
        },
      ],
      alignment: 'center',
    },
    ...notice,
    ...signerRows(statement, typesetter),
    checkingBlock(statement, appUrl),
  ];
}

export function attachmentNotice(fileName: string, { runs }: Typesetter): Content[] {
  const vi = `Nội dung hợp đồng là tệp ${fileName}, được đính kèm nguyên vẹn trong tệp PDF này vì việc thêm trang có thể làm hỏng chữ ký, biểu mẫu hoặc cấu trúc của tệp gốc. Hãy mở mục Tệp đính kèm của trình đọc PDF. Các trang đứng trước trang này, nếu có, là bản sao để tiện đọc.`;
  const en = `The contract is the file ${fileName}, attached unchanged to this PDF because adding a page could harm its signatures, forms or structure. Open it from the Attachments panel of your PDF reader. Any pages before this one are a reading copy.`;
  return [vi, en].map((text) => ({
    text: runs(text, { italics: text === en }),
    fontSize: 10,
    alignment: 'justify',
    marginTop: 8,
  }));
}
