import type { Words } from './words';

export const negotiation = {
  title: { vi: 'Đàm phán', en: 'Negotiation' },
  contractText: { vi: 'Nội dung hợp đồng', en: 'Contract text' },
  readOnly: { vi: 'Nội dung (chỉ xem)', en: 'Text (read-only)' },
  document: { vi: 'Văn bản', en: 'Text' },
  comments: { vi: 'Ý kiến', en: 'Comments' },
  details: { vi: 'Thông tin', en: 'Details' },
  waitingHint: {
    vi: 'Nội dung được mã hóa và sẽ tự mở khi một bên tham gia khác mở ứng dụng.',
    en: 'The text is encrypted. It opens by itself as soon as another party opens the app.',
  },

  versions: { vi: 'Các phiên bản', en: 'Versions' },
  compare: { vi: 'So sánh', en: 'Compare' },
  approvals: {
    vi: '{{approvals}}/{{signers}} chấp thuận',
    en: '{{approvals}}/{{signers}} approved',
  },
  youApproved: { vi: 'bạn đã chấp thuận', en: 'you approved it' },
  newer: {
    vi: 'Đã có phiên bản {{number}} mới hơn, do {{name}} đề xuất.',
    en: 'There is a newer version {{number}}, proposed by {{name}}.',
  },
  readVersion: { vi: 'Xem phiên bản {{number}}', en: 'Show version {{number}}' },
  approvalCleared: {
    vi: 'Nội dung đã thay đổi sau khi bạn chấp thuận phiên bản {{number}}. Bạn cần chấp thuận lại.',
    en: 'Your approval of version {{number}} was cleared by a revision.',
  },
  approve: { vi: 'Chấp thuận phiên\u00a0bản này', en: 'Approve this version' },
  sign: { vi: 'Ký hợp đồng', en: 'Sign' },
  continueRevision: { vi: 'Tiếp tục chỉnh sửa', en: 'Continue revision' },
  waitingFor: {
    vi: 'Bạn đã chấp thuận. Đang chờ {{names}}.',
    en: 'You have approved. Waiting for {{names}}.',
  },
  allApproved: {
    vi: 'Các bên đã chấp thuận phiên bản này.',
    en: 'Every signer has approved this version.',
  },

  page: { vi: 'Trang {{page}}', en: 'Page {{page}}' },
  passage: { vi: 'Đoạn văn', en: 'Passage' },
  verifyFirst: { vi: 'Xác minh để tiếp tục', en: 'Verify identity first' },
  noComments: { vi: 'Chưa có ý kiến nào', en: 'No comments yet' },
  noneWritten: { vi: 'Không có ý kiến nào', en: 'No comments' },
  noCommentsHint: {
    vi: 'Chọn một điều khoản hoặc một trang trong văn bản để góp ý ngay tại đó.',
    en: 'Pick a clause or a page in the text to comment on it.',
  },
  allComments: { vi: 'Tất cả ý kiến', en: 'All comments' },
  generalComment: { vi: 'Ý kiến chung về hợp đồng', en: 'Comment on the whole contract' },
  yourComment: { vi: 'Ý kiến của bạn', en: 'Your comment' },
  yourReply: { vi: 'Câu trả lời của bạn', en: 'Your reply' },
  sendComment: { vi: 'Gửi ý kiến', en: 'Send comment' },
  sendReply: { vi: 'Gửi trả lời', en: 'Send reply' },
  reply: { vi: 'Trả lời', en: 'Reply' },
  resolve: { vi: 'Đánh dấu đã xong', en: 'Resolve' },
  reopen: { vi: 'Mở lại', en: 'Reopen' },
  resolved: { vi: 'Đã xong', en: 'Resolved' },
  resolvedCount: { vi: 'Đã xong ({{number}})', en: 'Resolved ({{number}})' },
  waitingToSend: { vi: 'Đang chờ gửi', en: 'Waiting to be sent' },
  notSent: { vi: 'Chưa gửi được.', en: 'Not sent.' },
  unreadable: { vi: 'Không mở được ý kiến này.', en: 'This comment cannot be opened.' },
  notInVersion: {
    vi: 'Phần được góp ý không có trong phiên bản này.',
    en: 'What it refers to is not in this version.',
  },
  onPageOfVersion: {
    vi: 'Ý kiến này viết cho trang {{page}} của phiên bản {{number}}.',
    en: 'Written on page {{page}} of version {{number}}.',
  },
  seeInVersion: { vi: 'Xem trong phiên bản {{number}}', en: 'See it in version {{number}}' },

  export: { vi: 'Xuất phiên bản {{number}}', en: 'Export version {{number}}' },
  exporting: { vi: 'Đang tạo tệp…', en: 'Making the file…' },
  wordHint: {
    vi: 'Để sửa trong Word rồi tải lên lại thành bản chỉnh sửa.',
    en: 'To edit in Word and import again as a revision.',
  },
  pdfHint: {
    vi: 'Để đọc hoặc in. Không có chữ ký.',
    en: 'To read or print. It carries no signatures.',
  },
  originalHint: { vi: 'Đúng tệp đã được tải lên.', en: 'The very file that was imported.' },
  exportHint: {
    vi: 'Tệp xuất ra không còn được mã hóa.',
    en: 'An exported file is no longer encrypted.',
  },
} as const satisfies Words;
