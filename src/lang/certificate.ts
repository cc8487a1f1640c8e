import type { CertificateStatus } from '@giaplai/core/certificates/summary';
import type { Words } from './words';

export const certificateStatus = {
  valid: { vi: 'Còn hiệu lực', en: 'Valid' },
  not_yet_valid: { vi: 'Chưa có hiệu lực', en: 'Not valid yet' },
  expired: { vi: 'Đã hết hạn', en: 'Expired' },
  suspended: { vi: 'Đang bị tạm dừng', en: 'Suspended' },
  revoked: { vi: 'Đã bị thu hồi', en: 'Revoked' },
  untrusted: { vi: 'Không được tin cậy', en: 'Not trusted' },
  unknown: { vi: 'Không kiểm tra được trạng thái', en: 'Status unknown' },
} as const satisfies Record<CertificateStatus, Words[string]>;

export const certificate = {
  title: { vi: 'Ký số', en: 'Digital certificate' },
  start: { vi: 'Ký số', en: 'Sign with a certificate' },
  resume: { vi: 'Tiếp tục ký số', en: 'Continue signing' },
  required: {
    vi: 'Hợp đồng này yêu cầu bạn ký số.',
    en: 'This contract requires you to sign with a certificate.',
  },
  requiredHint: {
    vi: 'Áp dụng cho hợp đồng và phụ lục. Người ký cần có chữ ký số từ xa hoặc USB Token.',
    en: 'Applies to the contract and its appendices. They will need remote signing or a USB token.',
  },
  notSetUp: {
    vi: 'Hệ thống chưa được thiết lập để ký số. Vui lòng liên hệ đơn vị vận hành.',
    en: 'Certificate signing is not set up on this server. Contact its operator.',
  },

  disclosure: {
    vi: 'Chứng thư được lưu cùng chữ ký. Đơn vị vận hành và mọi người đọc hợp đồng đều xem được thông tin trên đó, kể cả số định danh cá nhân.',
    en: 'Your certificate is kept with the signature. This server’s operator and every reader of the contract can see what it holds, including your ID number.',
  },
  remote: { vi: 'Ký số từ xa', en: 'Remote signing' },
  token: { vi: 'USB Token', en: 'USB token' },
  withToken: { vi: 'Ký số bằng USB Token', en: 'Sign with a USB token' },
  withTokenHint: { vi: 'Qua ứng dụng ký trên máy tính', en: 'Through the desktop companion' },

  number: { vi: 'Số định danh hoặc mã số thuế', en: 'ID number or tax code' },
  name: { vi: 'Tên đăng nhập', en: 'User name' },
  accountHint: { vi: 'Như đã đăng ký với {{provider}}.', en: 'As registered with {{provider}}.' },
  password: { vi: 'Mật khẩu {{provider}}', en: '{{provider}} password' },
  secretHint: {
    vi: 'Chỉ được chuyển tới nhà cung cấp. Giáp Lai không lưu lại.',
    en: 'Passed on to the provider. Giáp Lai does not keep it.',
  },
  otp: { vi: 'Mã xác thực của nhà cung cấp', en: 'Code from the provider' },
  sendOtp: { vi: 'Gửi mã xác thực', en: 'Send the code' },
  otpSent: { vi: 'Đã yêu cầu gửi mã', en: 'The code was requested' },
  pin: { vi: 'Mã PIN ký số', en: 'Signing PIN' },
  find: { vi: 'Tìm chứng thư', en: 'Find my certificates' },
  choose: { vi: 'Chứng thư chữ ký số', en: 'Certificate' },
  none: { vi: 'Tài khoản này chưa có chứng thư', en: 'This account has no certificate' },
  noneUsable: { vi: 'Không có chứng thư nào dùng được', en: 'None of these can be used' },
  noneHint: {
    vi: 'Vui lòng liên hệ {{provider}}, hoặc quay lại để chọn cách khác.',
    en: 'Contact {{provider}}, or go back and choose another way.',
  },
  unusable: { vi: 'Không dùng được', en: 'Cannot be used' },
  sign: { vi: 'Ký bằng chứng thư này', en: 'Sign with this certificate' },
  providerSays: { vi: 'Nhà cung cấp: {{message}}', en: 'Provider: {{message}}' },
  fromProvider: { vi: 'Thông báo của {{provider}}', en: 'Message from {{provider}}' },

  awaitingProvider: { vi: 'Xác nhận trong {{provider}}', en: 'Confirm in {{provider}}' },
  awaitingProviderHint: {
    vi: 'Mở ứng dụng của nhà cung cấp và chấp thuận yêu cầu ký. Bạn có thể rời Giáp Lai rồi quay lại sau.',
    en: 'Open your provider’s app and approve the request. You can leave Giáp Lai and come back.',
  },
  awaiting_companion: { vi: 'Kết nối với máy tính', en: 'Connect your computer' },
  awaiting_companionHint: {
    vi: 'Cắm USB Token, mở ứng dụng ký Giáp Lai trên máy tính, rồi quét hoặc nhập mã này. Mã chỉ dùng được một lần.',
    en: 'Plug in the token, open the Giáp Lai companion on your computer, then scan or type this code. It works once.',
  },
  awaiting_certificate: {
    vi: 'Chọn chứng thư trên máy tính',
    en: 'Choose a certificate on your computer',
  },
  awaiting_certificateHint: {
    vi: 'Chỉ tiếp tục nếu máy tính hiển thị đúng mã đối chiếu này.',
    en: 'Go on only if your computer shows this same code.',
  },
  awaiting_act: { vi: 'Đã chọn chứng thư', en: 'Certificate chosen' },
  awaiting_actHint: {
    vi: 'Máy tính đang chờ thiết bị này xác nhận.',
    en: 'Your computer is waiting for this device to confirm.',
  },
  awaiting_signature: { vi: 'Nhập mã PIN trên máy tính', en: 'Enter the PIN on your computer' },
  awaiting_signatureHint: {
    vi: 'Mã PIN và khóa bí mật không được gửi đi đâu.',
    en: 'Neither the PIN nor the private key is sent anywhere.',
  },
  qr: { vi: 'Mã QR kết nối', en: 'QR code for the companion' },
  code: { vi: 'Mã kết nối', en: 'Connection code' },
  checkCode: { vi: 'Mã đối chiếu', en: 'Matching code' },
  timeLeft: { vi: 'Đang chờ · còn {{time}}', en: 'Waiting · {{time}} left' },
  stop: { vi: 'Dừng ký', en: 'Stop signing' },
  refused: { vi: 'Đã từ chối ký', en: 'Signing declined' },
  timed_out: { vi: 'Hết thời gian chờ', en: 'Time ran out' },
  signed: { vi: 'Ký số thành công', en: 'You have signed' },
  failed: { vi: 'Ký số không thành công', en: 'Signing failed' },

  checking: { vi: 'Đang kiểm tra chữ ký số…', en: 'Checking the signature…' },
  valid: { vi: 'Chữ ký số hợp lệ', en: 'Valid signature' },
  differs: { vi: 'Chữ ký số không hợp lệ', en: 'Invalid signature' },
  unchecked: { vi: 'Chưa kiểm tra được', en: 'Could not check' },
  integrity: { vi: 'Tính toàn vẹn', en: 'Integrity' },
  integrityHolds: {
    vi: 'Nội dung không thay đổi kể từ khi ký',
    en: 'Unchanged since it was signed',
  },
  validity: { vi: 'Hiệu lực tại thời điểm ký', en: 'Validity at signing' },
  validityHolds: { vi: 'Chứng thư còn hiệu lực khi ký', en: 'The certificate was valid' },
  holder: { vi: 'Chủ thể chứng thư', en: 'Certificate holder' },
  organisation: { vi: 'Đơn vị quản lý', en: 'Managing organisation' },
  noOrganisation: { vi: 'Không có (chứng thư cá nhân)', en: 'None (a personal certificate)' },
  taxCode: { vi: 'MST {{code}}', en: 'Tax code {{code}}' },
  issuer: { vi: 'Tổ chức cấp chứng thư', en: 'Issued by' },
  period: { vi: 'Thời hạn của chứng thư', en: 'Certificate period' },
  serial: { vi: 'Số sê-ri', en: 'Serial number' },
  timestamp: { vi: 'Dấu thời gian', en: 'Timestamp' },
  noTimestamp: {
    vi: 'Không có. Thời điểm ký do hệ thống ghi nhận.',
    en: 'None. The signing time is the server’s own record.',
  },
  signedThrough: { vi: 'Ký qua', en: 'Signed through' },
} as const satisfies Words;
