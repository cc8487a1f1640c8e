import type { Words } from './words';

export const account = {
  tagline: {
    vi: 'Đàm phán, ký và lưu giữ hợp đồng.',
    en: 'Negotiate, sign and keep your contracts.',
  },
  sealedTitle: { vi: 'Nội dung được giữ kín', en: 'The text stays private' },
  sealedText: {
    vi: 'Văn bản và tệp đính kèm được mã hóa ngay trên thiết bị của bạn.',
    en: 'Text and attachments are encrypted on your own device.',
  },
  verifiedTitle: { vi: 'Biết rõ ai ký', en: 'Know who signs' },
  verifiedText: {
    vi: 'Người ký nào cũng phải xác minh danh tính.',
    en: 'Every signer has their identity verified.',
  },
  provedTitle: { vi: 'Tráo trang là phát hiện ngay', en: 'A swapped page is detected' },
  provedText: {
    vi: 'Mã băm của bản đã ký được ghi lên blockchain.',
    en: 'The hash of what was signed is recorded on a blockchain.',
  },

  email: { vi: 'Email', en: 'E-mail' },
  password: { vi: 'Mật khẩu', en: 'Password' },
  signIn: { vi: 'Đăng nhập', en: 'Sign in' },
  forgot: { vi: 'Quên mật khẩu?', en: 'Forgot your password?' },
  noAccount: { vi: 'Chưa có tài khoản?', en: 'New here?' },
  haveAccount: { vi: 'Đã có tài khoản?', en: 'Already have an account?' },
  welcome: { vi: 'Chào mừng bạn', en: 'Welcome' },
  invited: {
    vi: 'Bạn được mời tham gia một hợp đồng. Hãy đăng nhập hoặc đăng ký bằng địa chỉ đã nhận lời mời.',
    en: 'You have been invited to a contract. Sign in, or sign up, with the address that the invitation came to.',
  },

  signUpTitle: { vi: 'Đăng ký', en: 'Sign up' },
  signUpIntro: {
    vi: 'Chúng tôi sẽ gửi một mã để xác nhận email của bạn. Nếu bạn được mời tham gia hợp đồng, hãy dùng đúng địa chỉ đã nhận lời mời.',
    en: 'We will send a code to confirm your address. If you were invited to a contract, use the address that the invitation came to.',
  },
  signInTitle: { vi: 'Đăng nhập bằng mã OTP', en: 'Sign in with a code' },
  signInIntro: {
    vi: 'Chúng tôi sẽ gửi mã đến email của bạn. Sau đó, bạn mở khóa hợp đồng trên thiết bị này bằng mật khẩu hoặc mã khôi phục.',
    en: 'We will e-mail you a code. Your password or recovery code then unlocks your contracts on this device.',
  },
  resetTitle: { vi: 'Đặt lại mật khẩu', en: 'Reset your password' },
  resetIntro: {
    vi: 'Chúng tôi sẽ gửi mã đến email của bạn. Hãy chuẩn bị mã khôi phục 40 chữ số mà bạn đã lưu khi đăng ký.',
    en: 'We will e-mail you a code. Have ready the 40-digit recovery code that you saved when you signed up.',
  },
  sendCode: { vi: 'Gửi mã', en: 'Send code' },
  codeTitle: { vi: 'Kiểm tra hộp thư', en: 'Check your e-mail' },
  codeIntro: {
    vi: 'Nhập mã 6 chữ số vừa gửi đến {{email}}. Mã có hiệu lực trong {{minutes}} phút.',
    en: 'Enter the 6-digit code that we sent to {{email}}. It is valid for {{minutes}} minutes.',
  },
  code: { vi: 'Mã OTP', en: 'One-time code' },
  codeHint: {
    vi: 'Chưa thấy thư? Hãy xem cả mục thư rác.',
    en: 'Nothing yet? Look in your spam folder too.',
  },
  resend: { vi: 'Gửi lại mã', en: 'Resend code' },
  resent: { vi: 'Đã gửi mã mới', en: 'A new code is on its way' },

  acceptsTerms: {
    vi: 'Khi tạo tài khoản, bạn chấp nhận Điều khoản sử dụng. Trang Quyền riêng tư cho biết dữ liệu của bạn được dùng thế nào.',
    en: 'By creating an account you accept the terms of use. The privacy notice says how your data is used.',
  },
  detailsTitle: { vi: 'Tạo tài khoản', en: 'Create your account' },
  detailsIntro: {
    vi: 'Đã xác nhận {{email}}. Địa chỉ này chưa có tài khoản.',
    en: '{{email}} is confirmed, and has no account yet.',
  },
  fullName: { vi: 'Họ và tên', en: 'Full name' },
  fullNameHint: { vi: 'Ghi đúng như trên thẻ căn cước.', en: 'As it is written on your ID card.' },
  passwordHint: {
    vi: 'Ít nhất 10 ký tự. Nên tắt bộ gõ tiếng Việt khi nhập.',
    en: 'At least 10 characters. A few unrelated words work well.',
  },
  create: { vi: 'Tạo tài khoản', en: 'Create account' },

  recoveryCode: { vi: 'Mã khôi phục', en: 'Recovery code' },
  recoveryTitle: { vi: 'Lưu mã khôi phục', en: 'Save your recovery code' },
  recoveryIntro: {
    vi: 'Nếu quên mật khẩu, bạn cần mã này để mở lại các hợp đồng của mình. Hãy chép ra giấy hoặc lưu ở nơi chỉ bạn biết.',
    en: 'If you forget your password, this code opens your contracts again. Write it down, or keep it where only you can find it.',
  },
  recoveryWarning: {
    vi: 'Mã chỉ hiện một lần. Giáp Lai không giữ mã này và không bao giờ hỏi mã qua điện thoại hay email.',
    en: 'It is shown only now. Giáp Lai has no copy, and will never ask for it by phone or e-mail.',
  },
  saveAsFile: { vi: 'Lưu tệp', en: 'Save file' },
  recoverySaved: { vi: 'Tôi đã lưu mã', en: 'I have saved it' },
  recoveryCheckTitle: { vi: 'Kiểm tra mã đã lưu', en: 'Check your copy' },
  recoveryCheckIntro: {
    vi: 'Hãy mở bản bạn vừa lưu và nhập 5 chữ số cuối của mã khôi phục.',
    en: 'Look at the copy that you saved, and enter the last 5 digits of the recovery code.',
  },
  lastDigits: { vi: '5 chữ số cuối', en: 'Last 5 digits' },
  showAgain: { vi: 'Xem lại mã', en: 'Show the code again' },

  unlockTitle: { vi: 'Mở khóa tài khoản', en: 'Unlock your account' },
  unlockByPassword: {
    vi: 'Hợp đồng của {{email}} được mã hóa. Nhập mật khẩu để mở trên thiết bị này.',
    en: 'The contracts of {{email}} are encrypted. Enter your password to open them on this device.',
  },
  unlockByRecoveryCode: {
    vi: 'Nhập mã khôi phục 40 chữ số của {{email}}.',
    en: 'Enter the 40-digit recovery code for {{email}}.',
  },
  alreadyRegistered: {
    vi: 'Địa chỉ này đã có tài khoản, nên bạn không cần đăng ký lại.',
    en: 'This address already has an account, so there is no need to sign up.',
  },
  unlock: { vi: 'Mở khóa', en: 'Unlock' },
  useRecoveryCode: { vi: 'Dùng mã khôi phục', en: 'Use my recovery code' },
  usePassword: { vi: 'Dùng mật khẩu', en: 'Use my password' },
  newPasswordTitle: { vi: 'Chọn mật khẩu mới', en: 'Choose a new password' },
  newPasswordIntro: {
    vi: 'Các thiết bị khác sẽ bị đăng xuất. Hợp đồng và mã khôi phục của bạn không thay đổi.',
    en: 'Your other devices will be signed out. Your contracts and your recovery code stay as they are.',
  },
  newPassword: { vi: 'Mật khẩu mới', en: 'New password' },
  savePassword: { vi: 'Lưu mật khẩu', en: 'Save password' },
  keepPassword: { vi: 'Giữ mật khẩu hiện tại', en: 'Keep my current password' },
  passwordChanged: { vi: 'Đã đổi mật khẩu', en: 'Password changed' },

  bothLost: { vi: 'Tôi mất cả mật khẩu và mã khôi phục', en: 'I have lost both' },
  bothLostTitle: { vi: 'Bắt đầu lại với khóa mới', en: 'Start again with new keys' },
  bothLostIntro: {
    vi: 'Không có mật khẩu hoặc mã khôi phục thì không ai mở được khóa cũ của bạn, kể cả Giáp Lai. Khi bạn tạo khóa mới:',
    en: 'Without the password or the recovery code nobody can open your old keys, not even Giáp Lai. With new keys:',
  },
  stillSignedIn: {
    vi: 'Còn thiết bị nào đang đăng nhập? Hãy đặt lại mật khẩu trong Cài đặt trên thiết bị đó, bạn sẽ không mất gì.',
    en: 'Still signed in on another device? Reset your password in Settings there, and you lose nothing.',
  },
  lostSignatures: {
    vi: 'Các chữ ký trước đây của bạn vẫn giữ nguyên.',
    en: 'What you have signed stays signed.',
  },
  lostIdentity: {
    vi: 'Bạn phải xác minh lại danh tính.',
    en: 'You must verify your identity again.',
  },
  lostContracts: {
    vi: 'Mỗi hợp đồng chỉ mở lại sau khi một bên khác xác nhận khóa mới của bạn.',
    en: 'Each contract opens again only when another party confirms your new keys.',
  },
  lostDrafts: {
    vi: 'Bản nháp chưa gửi sẽ mất vĩnh viễn, và mọi thiết bị đều bị đăng xuất.',
    en: 'Unsent drafts are lost for good, and every device is signed out.',
  },
  understood: { vi: 'Tôi đã hiểu, tiếp tục', en: 'I understand, continue' },
  newKeysIntro: {
    vi: 'Mật khẩu này sẽ bảo vệ khóa mới của bạn. Không thể hoàn tác bước này.',
    en: 'This password will protect your new keys. This step cannot be undone.',
  },
  makeKeys: { vi: 'Tạo khóa mới', en: 'Make new keys' },
} as const satisfies Words;
