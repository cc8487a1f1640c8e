import type { ErrorDefinitions } from './definition';

export const accountErrors = {
  name_length: {
    status: 422,
    vi: 'Họ và tên phải có từ 2 đến 100 ký tự.',
    en: 'The full name must be 2 to 100 characters long.',
  },
  name_locked: {
    status: 409,
    vi: 'Không thể đổi họ tên đã hoặc đang được xác minh.',
    en: 'A name that is verified, or being verified, cannot be changed.',
  },
  password_too_short: {
    status: 422,
    vi: 'Mật khẩu cần ít nhất 10 ký tự.',
    en: 'The password needs at least 10 characters.',
  },
  password_too_simple: {
    status: 422,
    vi: 'Mật khẩu này quá dễ đoán. Hãy thử vài từ không liên quan đến nhau.',
    en: 'This password is too easy to guess. Try a few unrelated words.',
  },
  credentials_wrong: {
    status: 422,
    vi: 'Email hoặc mật khẩu không đúng.',
    en: 'The e-mail address or the password is wrong.',
  },
  password_wrong: { status: 422, vi: 'Mật khẩu không đúng.', en: 'The password is wrong.' },
  mailed_code_wrong: {
    status: 422,
    vi: 'Mã không đúng hoặc đã hết hạn. Hãy dùng mã trong thư mới nhất.',
    en: 'The code is wrong or has expired. Use the one in the latest e-mail.',
  },
  recovery_code_format: {
    status: 422,
    vi: 'Mã khôi phục gồm 40 chữ số.',
    en: 'The recovery code has 40 digits.',
  },
  recovery_code_wrong: {
    status: 422,
    vi: 'Mã khôi phục không đúng.',
    en: 'The recovery code is wrong.',
  },
  address_not_proved: {
    status: 403,
    vi: 'Cần xác nhận lại địa chỉ email. Vui lòng yêu cầu mã mới.',
    en: 'Your e-mail address must be confirmed again. Please ask for a new code.',
  },
  account_exists: {
    status: 409,
    vi: 'Địa chỉ email này đã có tài khoản.',
    en: 'This e-mail address already has an account.',
  },
  session_locked: {
    status: 403,
    vi: 'Hãy nhập mật khẩu hoặc mã khôi phục để mở khóa tài khoản trên thiết bị này.',
    en: 'Enter your password or recovery code to unlock your account on this device.',
  },
  staff_invitation_needed: {
    status: 403,
    vi: 'Để tạo khóa mới cho tài khoản này, hãy đề nghị đơn vị vận hành mời lại bạn.',
    en: 'To make new keys for this account, ask the operator to invite you again.',
  },
} as const satisfies ErrorDefinitions;
