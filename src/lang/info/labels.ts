import type { Words } from '../words';

export const info = {
  title: { vi: 'Thông tin', en: 'Information' },
  faq: { vi: 'Câu hỏi thường gặp', en: 'Frequently asked questions' },
  version: { vi: 'Phiên bản {{version}}', en: 'Version {{version}}' },
  revised: { vi: 'Cập nhật ngày {{date}}', en: 'Updated {{date}}' },
  contact: { vi: 'Liên hệ', en: 'Contact' },
  operator: { vi: 'Đơn vị vận hành', en: 'Operator' },
  server: { vi: 'Máy chủ', en: 'Server' },
} satisfies Words;
