import type { ErrorDefinitions } from './definition';

/** Any of these may carry `providerMessage` in its details, to be shown as it is under our words. */
export const certificateErrors = {
  certificate_not_yet_valid: {
    status: 422,
    vi: 'Chứng thư chữ ký số chưa có hiệu lực.',
    en: 'The certificate is not valid yet.',
  },
  certificate_expired: {
    status: 422,
    vi: 'Chứng thư chữ ký số đã hết hạn. Vui lòng gia hạn với nhà cung cấp.',
    en: 'The certificate has expired. Renew it with your provider.',
  },
  certificate_suspended: {
    status: 422,
    vi: 'Chứng thư chữ ký số đang bị tạm dừng. Vui lòng liên hệ nhà cung cấp.',
    en: 'The certificate is suspended. Contact your provider.',
  },
  certificate_revoked: {
    status: 422,
    vi: 'Chứng thư chữ ký số đã bị thu hồi.',
    en: 'The certificate has been revoked.',
  },
  certificate_untrusted: {
    status: 422,
    vi: 'Chứng thư này không do tổ chức được tin cậy cấp, hoặc không đủ điều kiện để ký số.',
    en: 'The certificate does not come from a trusted issuer, or is not fit for signing.',
  },
  certificate_unknown: {
    status: 422,
    vi: 'Không kiểm tra được trạng thái chứng thư với tổ chức cấp. Vui lòng thử lại sau.',
    en: 'The certificate’s status could not be checked with its issuer. Try again later.',
  },
  certificate_not_yours: {
    status: 422,
    vi: 'Chứng thư này không mang số định danh đã xác minh của bạn hoặc mã số thuế của bên bạn đại diện. Chứng thư theo chức danh chỉ dùng được cho bên có đúng mã số thuế đó.',
    en: 'The certificate is not issued to your verified ID number or to your party’s tax code. An officer’s certificate serves only a party with its tax code.',
  },
  certificate_unreadable: {
    status: 422,
    vi: 'Không đọc được chứng thư chữ ký số.',
    en: 'The certificate could not be read.',
  },
  certificate_signature_wrong: {
    status: 422,
    vi: 'Chữ ký số nhận được không khớp với chứng thư và nội dung cần ký.',
    en: 'The signature that came back does not match the certificate and the document.',
  },
  timestamp_failed: {
    status: 422,
    vi: 'Không lấy được dấu thời gian cho chữ ký. Vui lòng thử lại sau.',
    en: 'The signature could not be timestamped. Try again later.',
  },
  provider_login_refused: {
    status: 422,
    vi: 'Nhà cung cấp không chấp nhận thông tin tài khoản này.',
    en: 'The provider did not accept these account details.',
  },
  provider_code_needed: {
    status: 422,
    vi: 'Vui lòng nhập mã xác thực do nhà cung cấp gửi.',
    en: 'Enter the code that your provider sent you.',
  },
  provider_rejected: {
    status: 422,
    vi: 'Nhà cung cấp không thực hiện yêu cầu này.',
    en: 'The provider did not carry out the request.',
  },
  provider_unreachable: {
    status: 422,
    vi: 'Không kết nối được với nhà cung cấp. Vui lòng thử lại sau.',
    en: 'The provider could not be reached. Try again later.',
  },
  provider_login_expired: {
    status: 410,
    vi: 'Phiên làm việc với nhà cung cấp đã hết hạn. Vui lòng tìm lại chứng thư.',
    en: 'Your session with the provider has ended. Find your certificates again.',
  },
  signing_request_over: {
    status: 410,
    vi: 'Yêu cầu ký này đã kết thúc. Vui lòng bắt đầu lại trong ứng dụng.',
    en: 'This signing request is over. Start again in the app.',
  },
  signing_refused: {
    status: 409,
    vi: 'Yêu cầu ký đã bị từ chối. Chưa có nội dung nào được ký.',
    en: 'The request to sign was declined. Nothing has been signed.',
  },
  signing_timed_out: {
    status: 410,
    vi: 'Yêu cầu ký không được xác nhận kịp thời. Chưa có nội dung nào được ký.',
    en: 'The request to sign was not confirmed in time. Nothing has been signed.',
  },
  instant_invalid: {
    status: 422,
    vi: 'Vui lòng nhập thời điểm kèm múi giờ, ví dụ 2027-03-01T09:00:00+07:00.',
    en: 'Give a time with its zone, such as 2027-03-01T09:00:00+07:00.',
  },
  signing_turn_taken: {
    status: 409,
    vi: '{name} đang ký số hợp đồng này. Vui lòng thử lại sau ít phút.',
    en: '{name} is signing this contract with a certificate. Try again in a few minutes.',
  },
  signed_pdf_changed: {
    status: 409,
    vi: 'Một bên khác vừa ký số hợp đồng này. Vui lòng ký lại.',
    en: 'Someone else has just signed with a certificate. Please sign again.',
  },
  hand_off_code_format: {
    status: 422,
    vi: 'Mã kết nối gồm 10 chữ cái và chữ số.',
    en: 'The code has 10 letters and digits.',
  },
  hand_off_code_wrong: {
    status: 404,
    vi: 'Mã kết nối không đúng, đã được dùng hoặc đã hết hạn. Vui lòng lấy mã mới trong ứng dụng.',
    en: 'The code is wrong, used or expired. Get a new one in the app.',
  },
} as const satisfies ErrorDefinitions;
