import type { Members } from '@giaplai/core/evidence/layout';
import type { Sums } from '@giaplai/core/evidence/manifest';
import { formatMoney } from '@giaplai/core/text/money';
import type { Block } from './report';

const descriptions: [RegExp, string][] = [
  [/\/attachments\//, 'Tệp đính kèm'],
  [/\/images\//, 'Hình trong văn bản'],
  [/^signed\.pdf/, 'Hợp đồng đã ký'],
  [/^keys\.json/, 'Khóa công khai của những người tham gia'],
  [/^history\.json/, 'Lịch sử và việc gửi, nhận thông báo'],
  [/record\.json/, 'Bản ghi'],
  [/anchor\.json/, 'Giao dịch blockchain và đường dẫn Merkle'],
  [/base\.pdf/, 'Bản PDF trước khi ký'],
  [/body\.p7s/, 'Chữ ký số trên nội dung gốc'],
  [/body\./, 'Nội dung gốc'],
  [/act\.json/, 'Dữ liệu được ký'],
  [/act\.sig/, 'Chữ ký bằng khóa tài khoản'],
  [/act\.pem/, 'Khóa công khai của người ký'],
  [/drawing\.json/, 'Hình chữ ký'],
  [/certificate\.json/, 'Chứng thư và bằng chứng về trạng thái'],
  [/pdf-update\.bin/, 'Phần chữ ký số thêm vào bản PDF'],
];

export function fileIndex(members: Members, sums: Sums): Block {
  return {
    columns: [
      ['STT', 0.07],
      ['Tài liệu, tên tệp và mã băm SHA-256', 0.8],
      ['Số byte', 0.13],
    ],
    rows: [...members].map(([path, { length }], index) => {
      const description = descriptions.find(([pattern]) => pattern.test(path))?.[1];
      return [
        String(index + 1),
        `${description}: ${path}\n${sums.get(path)}`,
        formatMoney(length, 'vi'),
      ];
    }),
  };
}
