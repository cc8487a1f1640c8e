import type { Words } from './words';

export const lock = {
  thisPhone: { vi: 'Thiết bị này', en: 'This device' },
  setting: { vi: 'Khóa ứng dụng', en: 'Lock the app' },
  settingHint: {
    vi: 'Yêu cầu khuôn mặt, vân tay hoặc mật mã của máy khi mở ứng dụng và sau khi bạn rời đi quá 1 phút.',
    en: 'Asks for your face, fingerprint or passcode when the app starts, and after a minute away.',
  },
  noPasscode: {
    vi: 'Hãy đặt khóa màn hình trong phần cài đặt của máy trước.',
    en: 'Set a screen lock in the device’s settings first.',
  },
  locked: { vi: 'Ứng dụng đang khóa.', en: 'The app is locked.' },
  prompt: { vi: 'Mở khóa Giáp Lai', en: 'Unlock Giáp Lai' },
  unlock: { vi: 'Mở khóa', en: 'Unlock' },
  usePassword: { vi: 'Đăng nhập lại bằng mật khẩu', en: 'Sign in again with a password' },
  crashReports: { vi: 'Gửi báo cáo sự cố', en: 'Send crash reports' },
  crashReportsHint: {
    vi: 'Gửi cho Google (Firebase Crashlytics, ở nước ngoài) vị trí lỗi trong mã, kiểu máy và một mã cài đặt ngẫu nhiên. Không gửi hợp đồng, họ tên hay email. Chỉ áp dụng khi bạn đang đăng nhập.',
    en: 'Tells Google (Firebase Crashlytics, outside Vietnam) where the code failed, the device’s model and a random installation number. No contract, name or e-mail is sent. Applies only while you are signed in.',
  },
} satisfies Words;
