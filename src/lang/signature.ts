import type { Words } from './words';

export const signature = {
  section: { vi: 'Chữ ký', en: 'Signatures' },
  of: { vi: 'Chữ ký của {{name}}', en: 'Signature of {{name}}' },
  details: { vi: 'Chi tiết chữ ký', en: 'Signature details' },
  signedAt: { vi: 'Thời điểm ký', en: 'Signed at' },
  method: { vi: 'Hình thức', en: 'Method' },
  electronic: {
    vi: 'Ký điện tử, xác nhận bằng OTP theo thỏa thuận của các bên. Không phải chữ ký số.',
    en: 'Signed electronically, confirmed by OTP, as the parties agreed. Not a digital signature.',
  },
  certificate: { vi: 'Ký số', en: 'Digital certificate' },
  identity: { vi: 'Danh tính được kiểm tra bằng', en: 'Identity checked through' },
  hash: { vi: 'Mã băm nội dung (SHA-256)', en: 'Document hash (SHA-256)' },
  replaced: {
    vi: 'Không còn áp dụng: nội dung đã thay đổi.',
    en: 'No longer applies: the text changed.',
  },
} as const satisfies Words;
