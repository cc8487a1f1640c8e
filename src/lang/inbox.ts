import type { Words } from './words';

export const inbox = {
  none: { vi: 'Chưa có thông báo nào', en: 'No notices yet' },
  noneHint: {
    vi: 'Lời mời, ý kiến, đề nghị ký và mọi thay đổi trong hợp đồng của bạn sẽ hiện ở đây.',
    en: 'Invitations, comments, requests to sign and changes to your contracts appear here.',
  },
  you: { vi: 'bạn', en: 'you' },
  unread: { vi: 'Chưa đọc', en: 'Unread' },
  markAll: { vi: 'Đánh dấu tất cả là đã đọc', en: 'Mark all as read' },
  markAllQuestion: { vi: 'Đánh dấu tất cả là đã đọc?', en: 'Mark all as read?' },
  markAllHint: {
    vi: 'Các bên khác sẽ thấy rằng bạn đã mở những thông báo này vào lúc này.',
    en: 'The other parties will see these notices as opened by you now.',
  },
} as const satisfies Words;

export const history = {
  title: { vi: 'Nhật ký hợp đồng', en: 'History' },
  hint: {
    vi: 'Nhật ký chỉ được ghi thêm, không sửa hay xóa được trong ứng dụng. Thời gian theo giờ Việt Nam (UTC+7).',
    en: 'Entries are only ever added; the app cannot edit or delete one. Times are Vietnam’s (UTC+7).',
  },
  none: {
    vi: 'Nhật ký bắt đầu khi hợp đồng được gửi đi',
    en: 'The history starts when the contract is sent',
  },
} as const satisfies Words;
