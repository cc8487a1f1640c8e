import type { ErrorDefinitions } from './definition';

export const identityErrors = {
  kyc_consent_required: {
    status: 422,
    vi: 'Cần có sự đồng ý của bạn để xác minh danh tính.',
    en: 'Verification needs your consent.',
  },
  kyc_consent_outdated: {
    status: 422,
    vi: 'Nội dung đồng ý đã thay đổi. Vui lòng cập nhật ứng dụng.',
    en: 'The consent wording has changed. Please update the app.',
  },
  kyc_already_verified: {
    status: 409,
    vi: 'Danh tính của bạn đã được xác minh.',
    en: 'Your identity is already verified.',
  },
  kyc_under_way: {
    status: 409,
    vi: 'Hồ sơ bạn gửi trước đó đang được kiểm tra.',
    en: 'The pictures that you sent earlier are still being checked.',
  },
  kyc_session_closed: {
    status: 409,
    vi: 'Lượt xác minh này đã kết thúc.',
    en: 'This verification has ended.',
  },
  kyc_pictures_missing: {
    status: 422,
    vi: 'Còn thiếu ảnh giấy tờ hoặc ảnh khuôn mặt.',
    en: 'A picture of the document or of the face is still missing.',
  },
  challenge_expired: {
    status: 410,
    vi: 'Đã hết thời gian xác thực khuôn mặt. Vui lòng làm lại các động tác.',
    en: 'The liveness check ran out of time. Please do the movements again.',
  },
  picture_unreadable: {
    status: 422,
    vi: 'Không mở được ảnh này. Vui lòng chụp lại.',
    en: 'This picture cannot be opened. Please take another.',
  },
  picture_too_large: {
    status: 413,
    vi: 'Ảnh vượt quá 512 KB hoặc 2.000 điểm ảnh mỗi chiều.',
    en: 'The picture is over 512 KB, or over 2,000 pixels on a side.',
  },
  picture_too_small: {
    status: 422,
    vi: 'Ảnh quá nhỏ để kiểm tra. Vui lòng dùng ảnh rõ hơn.',
    en: 'The picture is too small to check. Please use a sharper one.',
  },
  picture_reused: {
    status: 422,
    vi: 'Ảnh này đã được gửi trước đó. Mỗi động tác cần một ảnh chụp trực tiếp.',
    en: 'This picture was sent before. Each movement needs a live one.',
  },
  camera_failed: {
    status: 503,
    vi: 'Không chụp được ảnh. Hãy đóng các ứng dụng khác đang dùng camera rồi thử lại.',
    en: 'The camera gave no picture. Close other apps that use it and try again.',
  },
  id_number_invalid: {
    status: 422,
    vi: 'Nhập 12 chữ số của số định danh cá nhân.',
    en: 'Enter the 12 digits of the ID number.',
  },
  passport_number_invalid: {
    status: 422,
    vi: 'Số hộ chiếu gồm 5 đến 11 chữ cái và chữ số.',
    en: 'A passport number has 5 to 11 letters and digits.',
  },
  identity_differs: {
    status: 409,
    vi: 'Tài khoản này từng được xác minh bằng số giấy tờ khác.',
    en: 'This account was verified before with a different document number.',
  },
  identity_shared: {
    status: 409,
    vi: 'Giấy tờ này đã xác minh cho {accounts}. Chỉ chấp thuận nếu đó là cùng một người.',
    en: 'This document already verifies {accounts}. Approve only if that is the same person.',
  },
  identity_doubted: {
    status: 409,
    vi: 'Đây có thể là người khác. Hãy xác nhận đúng là chủ thẻ, hoặc từ chối hồ sơ.',
    en: 'This may be someone else. Confirm that it is the card’s holder, or reject the case.',
  },
  slot_taken: {
    status: 409,
    vi: 'Khung giờ này không còn trống. Vui lòng chọn giờ khác.',
    en: 'This time is no longer free. Please choose another.',
  },
  slot_range_invalid: {
    status: 422,
    vi: 'Giờ kết thúc phải sau giờ bắt đầu.',
    en: 'The end must be after the start.',
  },
  slot_out_of_reach: {
    status: 422,
    vi: 'Chọn thời gian từ bây giờ đến 30 ngày tới.',
    en: 'Choose a time between now and 30 days ahead.',
  },
  slot_time_invalid: {
    status: 422,
    vi: 'Nhập giờ theo bước 15 phút, ví dụ 09:00 hoặc 14:45.',
    en: 'Enter a time on the quarter hour, such as 09:00 or 14:45.',
  },
  call_not_open: {
    status: 409,
    vi: 'Bạn có thể tham gia từ 10 phút trước giờ hẹn.',
    en: 'You can join from 10 minutes before the call.',
  },
  call_ended: { status: 410, vi: 'Cuộc gọi đã kết thúc.', en: 'The call has ended.' },
  phone_invalid: {
    status: 422,
    vi: 'Nhập số di động Việt Nam, ví dụ 0912 345 678.',
    en: 'Enter a Vietnamese mobile number, such as 0912 345 678.',
  },
  phone_required: {
    status: 409,
    vi: 'Hãy xác minh số điện thoại trong Cài đặt để nhận mã qua SMS.',
    en: 'Verify a phone number in Settings to get codes by SMS.',
  },
  sms_code_wrong: {
    status: 422,
    vi: 'Mã không đúng hoặc đã hết hạn.',
    en: 'The code is wrong or has expired.',
  },
  sms_not_offered: {
    status: 409,
    vi: 'Hệ thống này không gửi SMS.',
    en: 'This server does not send SMS.',
  },
} as const satisfies ErrorDefinitions;
