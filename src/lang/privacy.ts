import type { Words } from './words';

export const privacy = {
  group: { vi: 'Dữ liệu của bạn', en: 'Your data' },
  download: { vi: 'Tải dữ liệu của tôi', en: 'Download my data' },
  saveZip: { vi: 'Lưu tệp ZIP', en: 'Save as ZIP' },
  holds: { vi: 'Tệp gồm có', en: 'The file holds' },
  account: { vi: 'Tài khoản', en: 'Your account' },
  accountHint: {
    vi: 'Hồ sơ, thiết bị, tổ chức và thông báo.',
    en: 'Profile, devices, organisations and notices.',
  },
  identity: { vi: 'Xác minh danh tính', en: 'Identity checks' },
  identityHint: {
    vi: 'Sự đồng ý, kết quả, các lần ảnh được xem, và những ảnh chưa bị xóa.',
    en: 'Consents, results, when pictures were viewed, and those not yet deleted.',
  },
  contracts: { vi: 'Danh sách hợp đồng', en: 'A list of your contracts' },
  contractsHint: {
    vi: 'Vai trò của bạn và thời điểm bạn ký.',
    en: 'Your role in each, and when you signed.',
  },
  contentHint: {
    vi: 'Máy chủ không đọc được nội dung hợp đồng. Để lưu nội dung, hãy xuất từ danh sách Hợp đồng.',
    en: 'The server cannot read what contracts say. To keep their content, export them from the Contracts list.',
  },
  unsealed: {
    vi: 'Tệp này không được mã hóa. Hãy cất giữ cẩn thận.',
    en: 'The file is not encrypted. Keep it somewhere safe.',
  },

  close: { vi: 'Đóng tài khoản', en: 'Close account' },
  closeForGood: { vi: 'Đóng vĩnh viễn', en: 'Close for good' },
  closeQuestion: { vi: 'Đóng tài khoản của bạn?', en: 'Close your account?' },
  closeEffect: {
    vi: 'Khóa của bạn bị xóa, nên bạn không bao giờ mở lại được các hợp đồng ở đây, và không nhận được thông báo hay khiếu nại về chúng nữa.',
    en: 'Your keys are deleted, so you can never open your contracts here again, and will hear of no later notice or claim on them.',
  },
  exportFirst: {
    vi: 'Hãy xuất những hợp đồng bạn cần trước',
    en: 'Export the contracts that you need first',
  },
  deleted: { vi: 'Sẽ bị xóa', en: 'Will be deleted' },
  signIn: {
    vi: 'Mật khẩu, khóa, thiết bị và số điện thoại',
    en: 'Password, keys, devices and phone number',
  },
  captures: {
    vi: 'Ảnh giấy tờ, khuôn mặt và dữ liệu đọc từ đó',
    en: 'Pictures of your ID and face, and what was read from them',
  },
  drafts: { vi: 'Bản nháp và mẫu của bạn', en: 'Your drafts and templates' },
  kept: { vi: 'Được giữ lại', en: 'Will be kept' },
  keptContracts: { vi: 'Các hợp đồng bạn đã tham gia', en: 'Contracts that you took part in' },
  keptContractsWhy: {
    vi: 'Cùng tên, email, chữ ký và ý kiến của bạn trong đó, vì chúng là chứng cứ của các bên khác.',
    en: 'With your name, e-mail address, signatures and comments in them, because they are the other parties’ evidence.',
  },
  keptChecks: {
    vi: 'Sự đồng ý và kết quả xác minh',
    en: 'Consents and results of identity checks',
  },
  keptChecksWhy: {
    vi: 'Để chứng minh bạn đã đồng ý. Nếu bạn đã ký, mã băm của số định danh cũng được giữ để xác định ai đã ký.',
    en: 'To show that you consented. If you have signed, a hash of your ID number stays too, to show who did.',
  },
  grounds: {
    vi: 'Căn cứ: Luật Bảo vệ dữ liệu cá nhân số 91/2025/QH15, Điều 14 và Điều 19.',
    en: 'Grounds: Personal Data Protection Law 91/2025/QH15, Articles 14 and 19.',
  },
  closed: { vi: 'Tài khoản đã đóng', en: 'Your account is closed' },
  soleAdministrator: { vi: 'Cần quản trị viên khác', en: 'Needs another administrator' },
  openContracts: { vi: 'Hợp đồng đang mở ({{number}})', en: 'Open contracts ({{number}})' },
} as const satisfies Words;
