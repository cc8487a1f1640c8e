import type { Words } from './words';

export const phone = {
  title: { vi: 'Số điện thoại', en: 'Phone number' },
  none: { vi: 'Chưa có', en: 'None' },
  intro: {
    vi: 'Sau khi xác minh số di động, bạn có thể nhận mã đăng nhập và mã ký qua SMS. Đối tác không thấy số này.',
    en: 'With a verified mobile number you can get sign-in and signing codes by SMS. Counterparties do not see it.',
  },
  number: { vi: 'Số di động', en: 'Mobile number' },
  newNumber: { vi: 'Số di động mới', en: 'New mobile number' },
  sendCode: { vi: 'Gửi mã', en: 'Send a code' },
  codeIntro: {
    vi: 'Nhập mã đã gửi đến {{number}}. Mã có hiệu lực trong {{minutes}} phút.',
    en: 'Enter the code sent to {{number}}. It is valid for {{minutes}} minutes.',
  },
  verify: { vi: 'Xác minh số này', en: 'Verify the number' },
  remove: { vi: 'Gỡ số này', en: 'Remove this number' },
  bySms: { vi: 'Gửi mã qua SMS', en: 'Send a code by SMS' },
  sentIfKnown: {
    vi: 'Nếu tài khoản có số điện thoại đã xác minh, mã đang được gửi đến số đó.',
    en: 'If the account has a verified phone number, a code is on its way to it.',
  },
} as const satisfies Words;
