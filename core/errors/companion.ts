import type { ErrorDefinitions } from './definition';

export const companionErrors = {
  server_address_invalid: {
    status: 422,
    vi: 'Vui lòng nhập địa chỉ https, ví dụ hopdong.example.vn.',
    en: 'Enter an https address, such as hopdong.example.vn.',
  },
  driver_missing: {
    status: 422,
    vi: 'Không tìm thấy tệp trình điều khiển. Vui lòng nhập đường dẫn đầy đủ.',
    en: 'The driver’s file was not found. Give its full path.',
  },
  driver_unloadable: {
    status: 422,
    vi: '{driver} không phải trình điều khiển PKCS#11 dành cho máy {system}.',
    en: '{driver} is not a PKCS#11 driver built for {system}.',
  },
  driver_failed: {
    status: 503,
    vi: '{driver} gặp lỗi ({reason}). Hãy cắm lại USB Token rồi thử lại.',
    en: '{driver} failed ({reason}). Plug the token in again and retry.',
  },
  token_removed: {
    status: 409,
    vi: 'USB Token đã bị rút ra. Hãy cắm lại rồi thử lại.',
    en: 'The token was removed. Plug it in and try again.',
  },
  token_key_missing: {
    status: 422,
    vi: 'USB Token không chứa khóa bí mật của chứng thư này.',
    en: 'The token does not hold the private key of this certificate.',
  },
  pin_wrong: {
    status: 422,
    vi: 'Mã PIN không đúng. Nhập sai nhiều lần sẽ khóa USB Token.',
    en: 'The PIN is wrong. Too many wrong tries will lock the token.',
  },
  pin_locked: {
    status: 403,
    vi: 'USB Token đã bị khóa. Vui lòng liên hệ nhà cung cấp để mở khóa.',
    en: 'The token is locked. Ask your provider to unlock it.',
  },
  pin_expired: {
    status: 403,
    vi: 'Bạn cần đổi mã PIN trong phần mềm quản lý USB Token trước khi ký.',
    en: 'Change the PIN in your token’s own software before signing.',
  },
} as const satisfies ErrorDefinitions;
