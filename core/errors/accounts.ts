import type { ErrorDefinitions } from './definition';

export const accountErrors = {
  session_locked: {
    status: 403,
    vi: 'Hãy nhập mật khẩu hoặc mã khôi phục để mở khóa tài khoản trên thiết bị này.',
    en: 'Enter your password or recovery code to unlock your account on this device.',
  },
} as const satisfies ErrorDefinitions;
