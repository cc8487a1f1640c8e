import type { Words } from './words';

export const sign = {
  title: { vi: 'Ký kết', en: 'Sign' },
  panes: { vi: 'Phần đang xem', en: 'View' },
  document: { vi: 'Đọc toàn văn', en: 'Full text' },
  summary: { vi: 'Tóm tắt', en: 'Summary' },
  subject: { vi: 'Bạn đang ký', en: 'You are signing' },
  term: { vi: 'Thời hạn', en: 'Term' },
  from: { vi: 'Từ {{start}}', en: 'From {{start}}' },
  fromTo: { vi: 'Từ {{start}} đến {{end}}', en: '{{start}} to {{end}}' },
  signer: { vi: 'Với tư cách', en: 'Signing as' },
  // The wording that `signingConsent` names. Changing its meaning needs a new name there.
  consent: { vi: 'Tôi đã đọc và đồng ý với nội dung này', en: 'I have read this and agree to it' },
  consentTerms: {
    vi: 'Tôi đồng ý giao kết, sửa đổi và thực hiện Hợp đồng bằng phương tiện điện tử trên Giáp Lai. Tôi công nhận chữ ký số, hoặc hình chữ ký kèm mã OTP của tôi, là sự chấp thuận có giá trị ràng buộc.',
    en: 'I agree to conclude, amend and perform the contract by electronic means on Giáp Lai. I accept my digital signature, or my drawn signature with a one-time code, as binding approval.',
  },
  consentMissing: {
    vi: 'Vui lòng đánh dấu ô đồng ý trước khi ký.',
    en: 'Tick the consent box before you sign.',
  },

  changed: { vi: 'Nội dung đã thay đổi', en: 'The text changed' },
  changedHint: {
    vi: 'Các bên cần chấp thuận và ký lại.',
    en: 'Everyone has to approve and sign again.',
  },
  seeChanges: { vi: 'Xem phiên bản mới', en: 'See the new version' },
  locked: { vi: 'Tạm khóa chức năng ký', en: 'Signing locked' },
  lockedHint: {
    vi: 'Bạn đã nhập sai mã OTP 3 lần. Vui lòng thử lại sau {{time}}.',
    en: 'You entered a wrong code 3 times. Try again in {{time}}.',
  },
  signed: { vi: 'Bạn đã ký', en: 'You have signed' },
  outcome: { vi: 'Trạng thái hiện tại', en: 'Status now' },
} as const satisfies Words;

export const electronic = {
  title: { vi: 'Vẽ chữ ký', en: 'Electronic signature' },
  nature: {
    vi: 'Đây là hình thức xác nhận điện tử theo thỏa thuận của các bên, không phải chữ ký số. Một số giao dịch bắt buộc phải dùng chữ ký số.',
    en: 'This is a form of electronic confirmation that the parties agree on, not a digital signature. Some transactions require a digital signature.',
  },
  draw: { vi: 'Vẽ chữ ký tại đây', en: 'Draw your signature here' },
  redraw: { vi: 'Vẽ lại', en: 'Redraw' },
  start: { vi: 'Ký điện tử (xác nhận bằng OTP)', en: 'Sign electronically' },
  sendCode: { vi: 'Gửi mã OTP', en: 'Send me a code' },
  codeTitle: { vi: 'Xác nhận chữ ký', en: 'Confirm your signature' },
  codeSent: {
    vi: 'Mã OTP đã được gửi tới {{address}} và có hiệu lực trong {{minutes}} phút.',
    en: 'A code was sent to {{address}}. It is valid for {{minutes}} minutes.',
  },
  code: { vi: 'Mã OTP', en: 'One-time code' },
  resend: { vi: 'Gửi lại mã', en: 'Resend code' },
  resent: { vi: 'Đã gửi mã mới', en: 'A new code was sent' },
  confirm: { vi: 'Xác nhận và ký', en: 'Confirm and sign' },
  signing: { vi: 'Đang ký…', en: 'Signing…' },
} as const satisfies Words;
