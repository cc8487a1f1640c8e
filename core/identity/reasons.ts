import { z } from 'zod';
import type { Language } from '../language';

/** Why a verification ended without a pass, each with what the person can do about it. */
export const kycReasonWording = {
  front_blurred: {
    vi: 'Ảnh mặt trước bị mờ. Hãy giữ yên máy và chụp lại ở nơi đủ sáng.',
    en: 'The picture of the front is blurred. Hold still and take it again in good light.',
  },
  back_blurred: {
    vi: 'Ảnh mặt sau bị mờ. Hãy giữ yên máy và chụp lại ở nơi đủ sáng.',
    en: 'The picture of the back is blurred. Hold still and take it again in good light.',
  },
  front_glare: {
    vi: 'Ảnh mặt trước bị lóa. Hãy tránh ánh đèn chiếu thẳng vào thẻ rồi chụp lại.',
    en: 'Glare hides part of the front. Move the card out of direct light and take it again.',
  },
  back_glare: {
    vi: 'Ảnh mặt sau bị lóa. Hãy tránh ánh đèn chiếu thẳng vào thẻ rồi chụp lại.',
    en: 'Glare hides part of the back. Move the card out of direct light and take it again.',
  },
  qr_unreadable: {
    vi: 'Không đọc được mã QR trên thẻ. Hãy chụp lại, để thẻ vừa khít khung và không che mã.',
    en: 'The card’s QR code could not be read. Fill the frame and keep your fingers off the code.',
  },
  mrz_unreadable: {
    vi: 'Không đọc được ba dòng ký tự ở mặt sau thẻ. Hãy chụp lại, để thẻ vừa khít khung.',
    en: 'The three lines at the foot of the back could not be read. Fill the frame and try again.',
  },
  card_inconsistent: {
    vi: 'Thông tin trên thẻ không khớp nhau. Hãy chụp hai mặt của cùng một thẻ.',
    en: 'The card’s details do not agree with each other. Photograph both sides of the same card.',
  },
  name_differs: {
    vi: 'Họ tên trong tài khoản khác với giấy tờ. Hãy sửa họ tên cho đúng, kể cả dấu, rồi thử lại.',
    en: 'Your account’s name differs from the document’s. Correct it, with its accents, and try again.',
  },
  document_expired: {
    vi: 'Giấy tờ đã hết hạn. Hãy dùng giấy tờ còn hạn.',
    en: 'The document has expired. Use one that is still valid.',
  },
  underage: {
    vi: 'Bạn cần đủ 18 tuổi để ký hợp đồng trên ứng dụng.',
    en: 'You must be 18 or older to sign contracts here.',
  },
  portrait_missing: {
    vi: 'Không thấy ảnh chân dung trên mặt trước. Hãy chụp lại mặt thẻ có ảnh của bạn.',
    en: 'No portrait was found on the front. Photograph the side that has your picture.',
  },
  face_missing: {
    vi: 'Không thấy rõ khuôn mặt. Hãy bỏ khẩu trang, kính râm và giữ mặt trong khung.',
    en: 'Your face could not be seen. Take off any mask or sunglasses and stay inside the frame.',
  },
  several_faces: {
    vi: 'Có người khác trong khung hình. Hãy thử lại khi chỉ có mình bạn.',
    en: 'Someone else was in the picture. Try again on your own.',
  },
  face_differs: {
    vi: 'Khuôn mặt không khớp với ảnh trên giấy tờ. Hãy thử lại ở nơi đủ sáng, hoặc xác minh qua video.',
    en: 'Your face did not match the document’s portrait. Try again in good light, or book Video KYC.',
  },
  poses_wrong: {
    vi: 'Các động tác chưa đúng yêu cầu. Hãy quay đầu rõ hơn và giữ nguyên cho đến khi chụp xong.',
    en: 'The head movements were not those asked for. Turn further, and hold until each picture is taken.',
  },
  different_person: {
    vi: 'Tài khoản này từng được xác minh bằng số định danh khác. Hãy dùng giấy tờ có cùng số đó.',
    en: 'This account was verified with another ID number. Use a document with that same number.',
  },
  document_in_use: {
    vi: 'Giấy tờ này đã được dùng cho một tài khoản khác. Hãy đăng nhập vào tài khoản đó.',
    en: 'This document already verifies another account. Sign in to that account.',
  },
  document_doubted: {
    vi: 'Chưa xác nhận được đây là giấy tờ gốc. Hãy dùng bản gốc, không dùng bản sao hay ảnh trên màn hình.',
    en: 'The document could not be accepted as an original. Use the original, not a copy or a screen.',
  },
  call_missed: {
    vi: 'Cuộc gọi xác minh chưa hoàn tất. Hãy đặt một lịch khác.',
    en: 'The verification call was not completed. Book another time.',
  },
  check_failed: {
    vi: 'Hệ thống chưa kiểm tra được ảnh của bạn. Vui lòng thử lại.',
    en: 'Your pictures could not be checked. Please try again.',
  },
} as const satisfies Record<string, Record<Language, string>>;

export type KycReason = keyof typeof kycReasonWording;
export const kycReasonSchema = z.enum(Object.keys(kycReasonWording) as KycReason[]);
