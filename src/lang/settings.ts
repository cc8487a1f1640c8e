import type { Words } from './words';

export const settings = {
  profile: { vi: 'Hồ sơ cá nhân', en: 'Profile' },
  since: { vi: 'Ngày đăng ký', en: 'Signed up' },
  identity: { vi: 'Danh tính', en: 'Identity' },
  court: { vi: 'Tòa án', en: 'Court' },

  security: { vi: 'Bảo mật', en: 'Security' },
  fingerprint: { vi: 'Mã nhận dạng khóa', en: 'Key fingerprint' },
  fingerprintIntro: {
    vi: 'Dãy ký tự này nhận diện khóa công khai của bạn. Hãy đọc cho đối tác khi gặp mặt hoặc qua điện thoại: nếu trùng với dãy họ thấy bên tên bạn, hợp đồng đang được mã hóa cho đúng người.',
    en: 'This identifies your public keys. Read it to a counterparty in person or by phone: if it matches what they see beside your name, contracts are being encrypted for the right person.',
  },
  fingerprintPublic: {
    vi: 'Mã nhận dạng khóa không phải bí mật, và giống nhau trên mọi thiết bị của bạn.',
    en: 'It is not a secret, and it is the same on all your devices.',
  },
  changePassword: { vi: 'Đổi mật khẩu', en: 'Change password' },
  currentPassword: { vi: 'Mật khẩu hiện tại', en: 'Current password' },
  newRecoveryCode: { vi: 'Mã khôi phục mới', en: 'New recovery code' },
  newRecoveryCodeIntro: {
    vi: 'Hãy tạo mã mới nếu bạn làm mất mã khôi phục, hoặc người khác có thể đã thấy mã.',
    en: 'Make a new recovery code if you have lost yours, or if someone else may have seen it.',
  },
  oldCodeStops: {
    vi: 'Mã cũ sẽ hết hiệu lực ngay lập tức.',
    en: 'The old code stops working at once.',
  },
  makeRecoveryCode: { vi: 'Tạo mã mới', en: 'Make a new code' },
  recoveryCodeReplaced: { vi: 'Đã thay mã khôi phục', en: 'Recovery code replaced' },

  devices: { vi: 'Thiết bị đã đăng nhập', en: 'Signed-in devices' },
  thisDevice: { vi: 'Thiết bị này', en: 'This device' },
  otherDevices: { vi: 'Thiết bị khác', en: 'Other devices' },
  noOtherDevices: {
    vi: 'Bạn không đăng nhập ở nơi nào khác.',
    en: 'You are not signed in anywhere else.',
  },
  unnamedDevice: { vi: 'Thiết bị không rõ tên', en: 'Unnamed device' },
  deviceSince: { vi: 'Đăng nhập: {{time}}', en: 'Signed in: {{time}}' },
  deviceSeen: { vi: 'Dùng lần cuối: {{time}}', en: 'Last used: {{time}}' },
  devicesAdvice: {
    vi: 'Nếu thấy thiết bị lạ, hãy đăng xuất thiết bị đó rồi đổi mật khẩu.',
    en: 'If you do not recognise a device, sign it out and change your password.',
  },
  signOutDevice: { vi: 'Đăng xuất {{name}}', en: 'Sign out {{name}}' },
  signOutDeviceEffect: {
    vi: 'Các hợp đồng lưu trên thiết bị đó sẽ bị xóa khi thiết bị kết nối lại.',
    en: 'The contracts stored on it are removed when it next connects.',
  },
  deviceSignedOut: { vi: 'Đã đăng xuất thiết bị', en: 'Device signed out' },

  appearance: { vi: 'Hiển thị', en: 'Appearance' },
  language: { vi: 'Ngôn ngữ', en: 'Language' },
  mailLanguage: {
    vi: 'Email gửi cho bạn đang dùng tiếng Anh. Chọn Tiếng Việt ở trên để đổi.',
    en: 'E-mails to you are in Vietnamese. Choose English above to change that.',
  },
  theme: { vi: 'Giao diện', en: 'Theme' },
  system: { vi: 'Theo thiết bị', en: 'System' },
  light: { vi: 'Sáng', en: 'Light' },
  dark: { vi: 'Tối', en: 'Dark' },

  signOut: { vi: 'Đăng xuất', en: 'Sign out' },
  signOutQuestion: { vi: 'Đăng xuất khỏi thiết bị này?', en: 'Sign out of this device?' },
  signOutEffect: {
    vi: 'Bản lưu ngoại tuyến và những gì chưa gửi sẽ bị xóa khỏi thiết bị này. Bạn cần mật khẩu hoặc mã khôi phục để đăng nhập lại.',
    en: 'Offline copies and anything not yet sent are removed from this device. You will need your password or recovery code to get back in.',
  },
  version: { vi: 'Giáp Lai, phiên bản {{version}}', en: 'Giáp Lai, version {{version}}' },
} as const satisfies Words;
