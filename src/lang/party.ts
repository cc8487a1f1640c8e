import type { Words } from './words';

export const party = {
  section: { vi: 'Các bên', en: 'Parties' },
  manage: { vi: 'Quản lý', en: 'Manage' },
  you: { vi: '{{name}} (bạn)', en: '{{name}} (you)' },
  signed: { vi: 'Đã ký', en: 'Signed' },
  approved: { vi: 'Đã chấp thuận', en: 'Approved' },
  toApprove: { vi: 'Chưa chấp thuận', en: 'Not yet approved' },
  toSign: { vi: 'Chưa ký', en: 'Not yet signed' },
  waiting: { vi: 'Đang chờ cấp quyền đọc', en: 'Waiting for access' },
  key_changed: { vi: 'Đã đổi khóa', en: 'Keys changed' },
  must_verify: { vi: 'Cần xác minh để đọc', en: 'Must verify to read' },
  noAccount: { vi: 'Chưa có tài khoản', en: 'No account yet' },
  identity: { vi: 'Danh tính', en: 'Identity' },
  checked: {
    vi: 'Giáp Lai đã kiểm tra bằng {{method}} ngày {{date}}',
    en: 'Checked by Giáp Lai through {{method}} on {{date}}',
  },
  checkedLimit: {
    vi: 'Việc kiểm tra này không xác nhận thẩm quyền đại diện cho tổ chức.',
    en: 'This check does not confirm authority to bind an organisation.',
  },
  email: { vi: 'Email', en: 'E-mail' },
  namedAs: { vi: 'Tên ghi trong hợp đồng', en: 'Named in the contract as' },
  role: { vi: 'Vai trò', en: 'Role' },
  organisation: { vi: 'Tổ chức', en: 'Organisation' },
  taxCode: { vi: 'Mã số thuế', en: 'Tax code' },
  jobTitle: { vi: 'Chức vụ', en: 'Job title' },
  authority: { vi: 'Tư cách đại diện', en: 'Authority' },
  power: {
    vi: 'Giấy ủy quyền số {{reference}} ngày {{date}}',
    en: 'Power of attorney {{reference}} of {{date}}',
  },
  powerEnds: { vi: 'Có hiệu lực đến ngày {{date}}', en: 'Valid until {{date}}' },
  fingerprint: { vi: 'Mã nhận dạng khóa', en: 'Key fingerprint' },
  remind: { vi: 'Nhắc {{name}}', en: 'Remind {{name}}' },
  reminded: { vi: 'Đã gửi lời nhắc tới {{name}}', en: 'Reminder sent to {{name}}' },

  newKeys: { vi: '{{name}} có khóa mới', en: '{{name}} has new keys' },
  newKeysHint: {
    vi: 'Người này chưa đọc được hợp đồng cho tới khi một bên xác nhận khóa mới.',
    en: 'They cannot read the contract until a party confirms the new keys.',
  },
  checkKeys: { vi: 'Kiểm tra khóa', en: 'Check the keys' },
  checkKeysHint: {
    vi: 'Khóa thay đổi khi một người mất cả mật khẩu và mã khôi phục, hoặc khi có kẻ mạo danh. Hãy gọi cho {{name}} ({{email}}) và nhờ đọc mã nhận dạng khóa trong Cài đặt. Chỉ xác nhận khi mã đó trùng với mã dưới đây.',
    en: 'Keys change when someone loses both their password and recovery code, or when someone poses as them. Call {{name}} ({{email}}) and have them read out the key fingerprint in their Settings. Confirm only if it matches this one.',
  },
  confirmKeys: { vi: 'Mã trùng khớp, cấp quyền đọc', en: 'It matches, share the contract' },
  ownNewKeys: {
    vi: 'Khóa của bạn đã thay đổi. Hãy nhờ một bên khác mở hợp đồng này và xác nhận mã nhận dạng khóa mới của bạn.',
    en: 'Your keys have changed. Ask another party to open this contract and confirm your new key fingerprint.',
  },
} as const satisfies Words;
