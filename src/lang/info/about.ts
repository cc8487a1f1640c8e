import type { Article } from './article';

export const about: Article = [
  {
    vi: [
      'Ứng dụng làm gì',
      'Các bên cùng soạn, đàm phán và ký hợp đồng, rồi ghi nhận phụ lục, tạm ngừng, chấm dứt hoặc khiếu nại trong quá trình thực hiện.',
      'Nội dung được mã hóa ngay trên thiết bị của bạn. Sau khi các bên ký, một mã băm được ghi lên blockchain để có thể phát hiện nếu hồ sơ bị sửa.',
    ],
    en: [
      'What it does',
      'Parties draft, negotiate and sign a contract together, and then record appendices, suspensions, terminations and breach claims as it is performed.',
      'The text is encrypted on your own device. Once everyone has signed, a hash is recorded on a blockchain, so that a later change to the record can be detected.',
    ],
  },
  {
    vi: [
      'Tên gọi',
      'Dấu giáp lai được đóng lên mép các trang của một hợp đồng để không ai tráo được trang nào.',
    ],
    en: [
      'The name',
      'Giáp lai is the stamp that Vietnamese offices press across the edges of a contract’s pages, so that none can be swapped.',
    ],
  },
];
