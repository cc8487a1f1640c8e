import type { ErrorDefinitions } from './definition';

export const generalErrors = {
  invalid_input: { status: 422, vi: 'Thông tin không hợp lệ.', en: 'This is not valid.' },
  required: { status: 422, vi: 'Vui lòng điền thông tin này.', en: 'This is required.' },
  too_long: { status: 422, vi: 'Nội dung quá dài.', en: 'This is too long.' },
  email_invalid: {
    status: 422,
    vi: 'Địa chỉ email không hợp lệ.',
    en: 'Enter a valid e-mail address.',
  },
  date_invalid: { status: 422, vi: 'Ngày không hợp lệ.', en: 'Enter a valid date.' },
  code_format: { status: 422, vi: 'Mã gồm 6 chữ số.', en: 'The code has 6 digits.' },
  code_not_sent: {
    status: 503,
    vi: 'Chưa gửi được mã. Vui lòng thử lại.',
    en: 'The code could not be sent. Please try again.',
  },
  unauthenticated: {
    status: 401,
    vi: 'Phiên đăng nhập đã kết thúc. Vui lòng đăng nhập lại.',
    en: 'You have been signed out. Please sign in again.',
  },
  forbidden: {
    status: 403,
    vi: 'Bạn không có quyền thực hiện thao tác này.',
    en: 'You are not allowed to do this.',
  },
  not_found: {
    status: 404,
    vi: 'Không tìm thấy, hoặc bạn không có quyền xem.',
    en: 'Not found, or you have no access to it.',
  },
  body_not_json: {
    status: 400,
    vi: 'Nội dung yêu cầu phải là một đối tượng JSON, mã hóa UTF-8.',
    en: 'The request body must be a JSON object in UTF-8.',
  },
  request_too_large: { status: 413, vi: 'Yêu cầu quá lớn.', en: 'The request is too large.' },
  idempotency_key_reused: {
    status: 422,
    vi: 'Mã Idempotency-Key này đã được dùng cho một yêu cầu khác.',
    en: 'This Idempotency-Key was already used for a different request.',
  },
  rate_limited: {
    status: 429,
    vi: 'Bạn đã thử quá nhiều lần. Vui lòng thử lại sau ít phút.',
    en: 'Too many attempts. Try again in a few minutes.',
  },
  server_error: {
    status: 500,
    vi: 'Đã xảy ra lỗi. Vui lòng thử lại.',
    en: 'Something went wrong. Please try again.',
  },
  unreachable: {
    status: 503,
    vi: 'Không kết nối được máy chủ. Hãy kiểm tra mạng rồi thử lại.',
    en: 'The server cannot be reached. Check your connection and try again.',
  },
  timed_out: {
    status: 503,
    vi: 'Máy chủ không phản hồi sau 15 giây. Vui lòng thử lại.',
    en: 'The server did not answer within 15 seconds. Please try again.',
  },
} as const satisfies ErrorDefinitions;
