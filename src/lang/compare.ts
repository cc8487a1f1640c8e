import type { Words } from './words';

export const compare = {
  title: { vi: 'So sánh phiên bản', en: 'Compare versions' },
  sinceApproval: { vi: 'So với bản bạn đã chấp thuận', en: 'Against the one you last approved' },
  from: { vi: 'So sánh từ', en: 'Compare from' },
  to: { vi: 'So sánh đến', en: 'Compare to' },
  terms: { vi: 'Thay đổi khác', en: 'Other changes' },
  position: { vi: 'Thay đổi {{at}}/{{total}}', en: 'Change {{at}} of {{total}}' },
  previous: { vi: 'Thay đổi trước', en: 'Previous change' },
  next: { vi: 'Thay đổi tiếp theo', en: 'Next change' },
  signingOrder: { vi: 'Thứ tự ký', en: 'Signing order' },
  same: { vi: 'Không có thay đổi', en: 'No changes' },
  sameHint: {
    vi: 'Nội dung, thông tin, người ký và tệp đính kèm đều giống nhau.',
    en: 'The text, terms, signers and attachments are the same.',
  },
  sameText: { vi: 'Nội dung văn bản giữ nguyên.', en: 'The text itself is the same.' },
  byText: {
    vi: 'Tệp PDF chỉ được so sánh theo phần chữ, không gồm hình, bản quét và cách trình bày.',
    en: 'PDFs are compared by their text only, not by pictures, scans or layout.',
  },
  unseen: {
    vi: 'Hai bản khác nhau, nhưng không phải ở phần chữ so sánh được. Hãy đọc cả hai bản trước khi chấp thuận.',
    en: 'The two differ, but not in any text that can be compared. Read both before you approve.',
  },
} as const satisfies Words;
