import type { ErrorDefinitions } from './definition';

export const signingErrors = {
  signing_code_wrong: {
    status: 422,
    vi: 'Mã OTP không đúng. Số lần thử còn lại: {attemptsLeft}.',
    en: 'The code is wrong. Attempts left: {attemptsLeft}.',
  },
  signing_code_expired: {
    status: 422,
    vi: 'Mã OTP đã hết hạn. Vui lòng gửi lại mã.',
    en: 'The code has expired. Ask for a new one.',
  },
  /** Its details carry `secondsLeft`. */
  signing_locked: {
    status: 429,
    vi: 'Bạn đã nhập sai mã OTP 3 lần. Chức năng ký bị khóa trong 15 phút.',
    en: 'You entered a wrong code 3 times. Signing is locked for 15 minutes.',
  },
  drawing_required: { status: 422, vi: 'Vui lòng vẽ chữ ký.', en: 'Draw your signature first.' },
} as const satisfies ErrorDefinitions;
