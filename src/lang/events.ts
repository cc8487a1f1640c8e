import type { Words } from './words';

export const events = {
  section: { vi: 'Quá trình thực hiện', en: 'Events' },
  one: { vi: 'Sự kiện', en: 'Event' },
  record: { vi: 'Ghi nhận sự kiện', en: 'Record an event' },
  recordHint: {
    vi: 'Phụ lục, chấm dứt, khiếu nại…',
    en: 'Appendix, termination, claim…',
  },
  agreedKinds: { vi: 'Cần các bên cùng ký', en: 'Needs every signer' },
  ownKinds: { vi: 'Chỉ cần bạn ký', en: 'Needs only you' },

  effectiveDate: { vi: 'Ngày có hiệu lực', en: 'Effective date' },
  dateHint: {
    vi: 'Nếu chữ ký sau cùng đến muộn hơn ngày này, sự kiện có hiệu lực từ lúc ký đó.',
    en: 'If the last signature comes after this date, the event takes effect then.',
  },
  noticeDateHint: {
    vi: 'Từ hôm nay trở đi. Hãy tính cả thời hạn báo trước ghi trong hợp đồng.',
    en: 'Today or later. Allow for any notice period in the contract.',
  },
  claimDateHint: {
    vi: 'Ghi ngày xảy ra vi phạm. Khiếu nại được tính từ lúc gửi.',
    en: 'Give the date of the breach. The claim counts from when it is sent.',
  },
  newValue: { vi: 'Giá trị mới', en: 'New value' },
  newEndDate: { vi: 'Ngày kết thúc mới', en: 'New end date' },
  now: { vi: 'Hiện tại: {{value}}', en: 'Now: {{value}}' },
  reason: { vi: 'Lý do', en: 'Reason' },
  claimsSettled: { vi: 'Khiếu nại được giải quyết', en: 'Claims that it settles' },
  attachments: { vi: 'Tệp đính kèm', en: 'Attachments' },
  outgoing: { vi: 'Người đại diện cũ', en: 'Outgoing representative' },
  successor: { vi: 'Người đại diện mới', en: 'New representative' },
  concerns: { vi: 'Liên quan đến', en: 'Concerns' },
  answeredBy: { vi: 'Diễn biến tiếp theo', en: 'What followed' },

  review: { vi: 'Xem lại', en: 'Review' },
  toSign: { vi: 'Tiếp tục để ký', en: 'Continue to sign' },
  whatItDoes: { vi: 'Điều gì sẽ xảy ra', en: 'What this will do' },
  needsAll: {
    vi: 'Không có gì thay đổi cho tới khi các bên ký đủ. Sau đó, sự kiện có hiệu lực từ ngày {{date}}, hoặc từ chữ ký sau cùng nếu muộn hơn.',
    en: 'Nothing changes until every signer has signed. It then takes effect on {{date}}, or with the last signature if that is later.',
  },
  needsAllNow: {
    vi: 'Có hiệu lực ngay khi các bên ký đủ.',
    en: 'It takes effect as soon as every signer has signed.',
  },
  needsYou: {
    vi: 'Chỉ cần chữ ký của bạn. Các bên được thông báo ngay, và thông báo có hiệu lực từ ngày {{date}}.',
    en: 'It needs only your signature. All parties are told at once, and it takes effect on {{date}}.',
  },
  needsYouNow: {
    vi: 'Chỉ cần chữ ký của bạn. Các bên được thông báo ngay.',
    en: 'It needs only your signature. All parties are told at once.',
  },
  permanent: {
    vi: 'Sau khi ký, nội dung không thể sửa hay xóa.',
    en: 'Once signed, its text cannot be edited or deleted.',
  },

  from: { vi: 'Người lập', en: 'From' },
  sent: { vi: 'Thời điểm gửi', en: 'Sent' },
  tookEffect: { vi: 'Có hiệu lực lúc', en: 'Took effect' },
  waitingFor: { vi: 'Đang chờ ký', en: 'Waiting for' },
  unconfirmedKey: { vi: 'Chưa xác nhận được người gửi', en: 'The sender is not confirmed' },
  unconfirmedKeyHint: {
    vi: 'Thông báo này được ký bằng khóa mới mà chưa bên nào xác nhận. Hãy liên hệ trực tiếp với {{name}} trước khi dựa vào nó.',
    en: 'This notice was signed with new keys that no party has confirmed. Check with {{name}} directly before you rely on it.',
  },
  counterSign: { vi: 'Ký xác nhận', en: 'Counter-sign' },
  decline: { vi: 'Từ chối đề nghị', en: 'Decline the proposal' },
  declineQuestion: { vi: 'Từ chối đề nghị này?', en: 'Decline this proposal?' },
  withdraw: { vi: 'Rút lại đề nghị', en: 'Withdraw the proposal' },
  withdrawQuestion: { vi: 'Rút lại đề nghị này?', en: 'Withdraw this proposal?' },
  dropping: {
    vi: 'Đề nghị sẽ không có hiệu lực và hợp đồng giữ nguyên. Các bên sẽ được thông báo.',
    en: 'It will not take effect, and the contract stays as it is. All parties are told.',
  },
  replies: { vi: 'Phản hồi', en: 'Replies' },

  delivery: { vi: 'Gửi và nhận thông báo', en: 'Delivery of the notice' },
  available: { vi: 'Có trong tài khoản: {{time}}', en: 'In their account: {{time}}' },
  unavailable: { vi: 'Người nhận chưa có tài khoản', en: 'They have no account yet' },
  mail_sent: { vi: 'Đã gửi email: {{time}}', en: 'E-mail sent: {{time}}' },
  mail_queued: { vi: 'Email đang chờ gửi', en: 'E-mail waiting to be sent' },
  mail_grouped: { vi: 'Gộp với email trước đó', en: 'Covered by an earlier e-mail' },
  mail_failed: {
    vi: 'Không gửi được email. Hãy báo cho họ bằng cách khác.',
    en: 'The e-mail could not be sent. Tell them another way.',
  },
  opened: { vi: 'Đã mở: {{time}}', en: 'Opened: {{time}}' },
  unopened: { vi: 'Chưa mở', en: 'Not opened yet' },
} as const satisfies Words;
