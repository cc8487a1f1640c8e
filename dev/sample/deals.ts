import { blank } from '@giaplai/client/templates/outline';
import { fillTemplate, type TemplateId } from '@giaplai/client/templates/templates';
import { bodyOf, paragraph, table } from '@giaplai/core/body/builders';
import { blockText } from '@giaplai/core/body/plain-text';
import type { Block, BodyDocument } from '@giaplai/core/body/schema';
import { withBlockIds } from '@giaplai/core/body/walk';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { asSigner, type Signatory } from './cast';
import type { Sketch } from './steps';

export const inDays = (days: number): string => addDays(dateInVietnam(new Date()), days);

export interface Deal {
  type: TemplateId;
  title: string;
  number: string;
  /** Bên A, who owns it, and Bên B. */
  between: [Signatory, Signatory];
  valueVnd?: number;
  /** The first and last day, counted from today. */
  term: [number, number];
  /** For the template's table, and for its blanks in order. */
  rows?: string[][];
  blanks?: string[];
}

const delivery = ['kho của Bên B tại Hà Nội', 'thứ 20 kể từ ngày Hợp đồng có hiệu lực'];

export const deals = {
  draft: {
    type: 'nda',
    title: 'Thỏa thuận bảo mật dự án cà phê hòa tan',
    number: '14/TTBM',
    between: ['an', 'binh'],
    term: [7, 737],
    blanks: ['hợp tác sản xuất cà phê hòa tan sấy lạnh'],
  },
  invited: {
    type: 'service',
    title: 'Hợp đồng thu mua ủy thác tại Cư M’gar',
    number: '13/HĐDV',
    between: ['an', 'cuong'],
    valueVnd: 85_000_000,
    term: [10, 100],
    rows: [['Thu mua, phân loại cà phê quả tươi', 'Phiếu nhập kho', '90 ngày', '85.000.000']],
  },
  negotiating: {
    type: 'sale',
    title: 'Hợp đồng mua bán cà phê nhân Robusta',
    number: '12/HĐMB',
    between: ['an', 'binh'],
    valueVnd: 4_800_000_000,
    term: [14, 379],
    blanks: delivery,
    rows: [
      ['Robusta sàng 18, chế biến ướt', 'kg', '24.000', '125.000', '3.000.000.000'],
      ['Robusta sàng 16, chế biến khô', 'kg', '16.000', '112.500', '1.800.000.000'],
    ],
  },
  agreed: {
    type: 'service',
    title: 'Hợp đồng vận chuyển Buôn Ma Thuột – Đà Nẵng',
    number: '27/HĐDV',
    between: ['duc', 'an'],
    valueVnd: 648_000_000,
    term: [3, 368],
    rows: [['Vận chuyển 36 chuyến, xe 15 tấn', 'Biên bản giao nhận', '12 tháng', '648.000.000']],
  },
  signing: {
    type: 'sale',
    title: 'Hợp đồng mua bán máy rang 30 kg',
    number: '05/HĐMB',
    between: ['binh', 'an'],
    valueVnd: 395_000_000,
    term: [0, 60],
    blanks: ['xưởng của Bên B tại Đắk Lắk', 'thứ 30 kể từ ngày ký'],
    rows: [['Máy rang khí nóng, mẻ 30 kg', 'bộ', '1', '395.000.000', '395.000.000']],
  },
  inForce: {
    type: 'sale',
    title: 'Hợp đồng cung cấp cà phê Arabica Cầu Đất',
    number: '09/HĐMB',
    between: ['an', 'binh'],
    valueVnd: 1_250_000_000,
    term: [-45, 320],
    blanks: delivery,
    rows: [['Arabica Cầu Đất sàng 16', 'kg', '6.250', '200.000', '1.250.000.000']],
  },
  suspended: {
    type: 'service',
    title: 'Hợp đồng dịch vụ khai báo hải quan',
    number: '21/HĐDV',
    between: ['duc', 'an'],
    valueVnd: 96_000_000,
    term: [-120, 245],
    rows: [['Khai báo 48 lô hàng xuất khẩu', 'Tờ khai đã thông quan', '12 tháng', '96.000.000']],
  },
  disputed: {
    type: 'lease',
    title: 'Hợp đồng thuê kho Hòa Khánh',
    number: '18/HĐT',
    between: ['duc', 'an'],
    valueVnd: 720_000_000,
    term: [-200, 165],
    blanks: ['lưu giữ nông sản', '120.000.000'],
    rows: [['Kho số 3, Khu công nghiệp Hòa Khánh', '800 m²', 'Khô ráo, mái tôn cách nhiệt']],
  },
  terminated: {
    type: 'lease',
    title: 'Hợp đồng thuê xe nâng',
    number: '11/HĐT',
    between: ['duc', 'an'],
    valueVnd: 108_000_000,
    term: [-240, 125],
    blanks: ['bốc xếp hàng hóa', '18.000.000'],
    rows: [['Xe nâng điện 2,5 tấn', '1 chiếc', 'Đã kiểm định']],
  },
  cancelled: {
    type: 'sale',
    title: 'Hợp đồng mua bán hạt tiêu đen',
    number: '07/HĐMB',
    between: ['an', 'binh'],
    valueVnd: 310_000_000,
    term: [-30, 60],
    blanks: delivery,
    rows: [['Tiêu đen 550 g/l', 'kg', '2.000', '155.000', '310.000.000']],
  },
  termEnded: {
    type: 'nda',
    title: 'Thỏa thuận bảo mật công thức phối trộn',
    number: '02/TTBM',
    between: ['binh', 'an'],
    term: [-400, -35],
    blanks: ['gia công cà phê rang xay'],
  },
} satisfies Record<string, Deal>;

/** The app's own template with the deal's particulars; party details that it lacks are left out. */
export function sketchOf({
  between,
  term,
  rows = [],
  blanks = [],
  ...named
}: Deal): Sketch & { document: BodyDocument } {
  const terms = { ...named, startDate: inDays(term[0]), endDate: inDays(term[1]) };
  const parties = [asSigner(between[0], 'A'), asSigner(between[1], 'B')];
  const unused = [...blanks];
  const blocks = fillTemplate(named.type, 'vi', { terms, parties }).content.flatMap(
    (block): Block[] => {
      if (block.type === 'table')
        return [{ ...block, content: [...block.content.slice(0, 1), ...table(rows).content] }];
      if (block.type !== 'paragraph' || !blockText(block).includes(blank)) return [block];
      return block.attrs.numbering
        ? [
            paragraph(
              blockText(block).replaceAll(blank, () => unused.shift() ?? blank),
              block.attrs,
            ),
          ]
        : [];
    },
  );
  return { terms, parties, document: bodyOf(withBlockIds(blocks, () => '')) };
}
