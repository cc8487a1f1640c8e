import type { ErrorDefinitions } from './definition';

export const sealingErrors = {
  waiting_for_access: {
    status: 403,
    vi: 'Đang chờ cấp quyền đọc. Nội dung sẽ mở khi một bên tham gia khác mở ứng dụng.',
    en: 'Waiting for access. The content opens once another party opens the app.',
  },
  signature_invalid: {
    status: 422,
    vi: 'Chữ ký của thiết bị không khớp với nội dung.',
    en: 'The device’s signature does not match the content.',
  },
  readers_changed: {
    status: 409,
    vi: 'Danh sách người được đọc vừa thay đổi. Vui lòng thử lại.',
    en: 'The list of readers has just changed. Please try again.',
  },
  content_altered: {
    status: 422,
    vi: 'Nội dung bị hỏng hoặc không khớp với bản đã gửi nên không được mở.',
    en: 'The content is damaged or differs from what was sent, so it was not opened.',
  },
  format_unknown: {
    status: 422,
    vi: 'Nội dung này cần phiên bản ứng dụng mới hơn.',
    en: 'This content needs a newer version of the app.',
  },
  file_too_large: {
    status: 413,
    vi: 'Tệp vượt quá giới hạn 20 MB.',
    en: 'The file is over the 20 MB limit.',
  },
  file_incomplete: {
    status: 409,
    vi: 'Có tệp chưa tải lên xong. Vui lòng thêm lại tệp đó.',
    en: 'A file has not finished uploading. Please add it again.',
  },
  upload_quota_reached: {
    status: 413,
    vi: 'Bạn đang có 2 GB tệp đã tải lên nhưng chưa dùng. Hãy gửi các bản đang soạn; tệp không dùng được xóa sau 14 ngày.',
    en: 'You have 2 GB of uploads that nothing uses. Send what you are working on; unused files are deleted after 14 days.',
  },
  link_invalid: {
    status: 410,
    vi: 'Liên kết mời đã hết hạn, đã được dùng hoặc dành cho địa chỉ email khác.',
    en: 'This invitation link has expired, was used, or is for another address.',
  },
} as const satisfies ErrorDefinitions;
