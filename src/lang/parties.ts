import type { Words } from './words';

export const parties = {
  add: { vi: 'Thêm bên tham gia', en: 'Add party' },
  confirmAdd: { vi: 'Thêm', en: 'Add' },
  edit: { vi: 'Sửa thông tin', en: 'Edit details' },
  signerHint: {
    vi: 'Được góp ý, chỉnh sửa, chấp thuận và ký.',
    en: 'Comments, revises, approves and signs.',
  },
  viewerHint: { vi: 'Chỉ đọc và góp ý.', en: 'Reads and comments only.' },
  forOrganisation: { vi: 'Đại diện cho tổ chức', en: 'Acts for an organisation' },
  taxCodeDoubt: {
    vi: 'Chữ số kiểm tra của mã số thuế này không khớp. Hãy xem lại.',
    en: 'The check digit of this tax code does not match. Look at it again.',
  },
  authorityHint: {
    vi: 'Việc xác minh danh tính không chứng minh thẩm quyền này.',
    en: 'An identity check does not prove this authority.',
  },
  proofNumber: { vi: 'Số giấy ủy quyền', en: 'Power of attorney number' },
  issuedOn: { vi: 'Ngày lập', en: 'Issued on' },
  expiresOn: { vi: 'Hiệu lực đến', en: 'Valid until' },
  attachProof: { vi: 'Đính kèm giấy ủy quyền', en: 'Attach the power of attorney' },

  inviteAgain: { vi: 'Gửi lại email mời', en: 'Send the invitation again' },
  invitedAgain: { vi: 'Đã gửi lại lời mời', en: 'Invitation sent again' },
  shareLink: { vi: 'Chia sẻ liên kết mời', en: 'Share an invitation link' },
  link: { vi: 'Liên kết mời', en: 'Invitation link' },
  linkHint: {
    vi: 'Liên kết mở được hợp đồng ngay cả khi bạn không trực tuyến. Chỉ {{email}} dùng được, một lần, trong {{days}} ngày. Liên kết tạo trước đó không còn dùng được.',
    en: 'It opens the contract even while you are offline. Only {{email}} can use it, once, within {{days}} days. Any earlier link stops working.',
  },
  compareKeys: { vi: 'Đối chiếu mã nhận dạng khóa', en: 'Compare key fingerprints' },
  fingerprintHint: {
    vi: 'Hãy gọi điện hoặc gặp {{name}} và nhờ đọc mã trong phần Cài đặt của họ. Nếu mã khác với mã dưới đây, đừng gửi thêm nội dung nào.',
    en: 'Call or meet {{name}} and have them read the fingerprint in their Settings. If it differs from this one, send nothing more.',
  },
  remove: { vi: 'Gỡ khỏi hợp đồng', en: 'Remove from the contract' },
  removeTitle: { vi: 'Gỡ {{name}}?', en: 'Remove {{name}}?' },
  removeMessage: {
    vi: 'Quyền xem qua ứng dụng sẽ kết thúc. Những gì đã đọc hoặc đã lưu thì không thu hồi được.',
    en: 'Access through the app ends. What was already read or saved cannot be recalled.',
  },
  invitation: { vi: 'Lời mời', en: 'Invitation' },
  opening: { vi: 'Đang mở hợp đồng…', en: 'Opening the contract…' },
  linkFailed: { vi: 'Không dùng được liên kết này', en: 'This link cannot be used' },
  stillInvited: { vi: 'Bạn vẫn có tên trong hợp đồng.', en: 'You are still on the contract.' },
  toContract: { vi: 'Đến hợp đồng', en: 'Go to the contract' },
} as const satisfies Words;
