import type { Words } from './words';

export const contract = {
  title: { vi: 'Hợp đồng', en: 'Contract' },
  missing: { vi: 'Không mở được hợp đồng này', en: 'This contract is not available' },
  missingHint: {
    vi: 'Hợp đồng đã bị xóa, quyền xem của bạn đã kết thúc, hoặc lời mời được gửi tới một địa chỉ email khác.',
    en: 'It was deleted, your access has ended, or the invitation went to another e-mail address.',
  },
  toList: { vi: 'Về danh sách hợp đồng', en: 'Go to your contracts' },
} as const satisfies Words;
