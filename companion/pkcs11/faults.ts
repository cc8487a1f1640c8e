import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { CKR } from './constants';
import { Pkcs11Error } from './library';

export interface Fault {
  code: ErrorCode;
  /** For the driver's maker. */
  reason: string;
}

const codes: Record<number, ErrorCode> = {
  [CKR.PIN_INCORRECT]: 'pin_wrong',
  [CKR.PIN_INVALID]: 'pin_wrong',
  [CKR.PIN_LEN_RANGE]: 'pin_wrong',
  [CKR.PIN_LOCKED]: 'pin_locked',
  [CKR.PIN_EXPIRED]: 'pin_expired',
  [CKR.SLOT_ID_INVALID]: 'token_removed',
  [CKR.DEVICE_REMOVED]: 'token_removed',
  [CKR.TOKEN_NOT_PRESENT]: 'token_removed',
  [CKR.SESSION_CLOSED]: 'token_removed',
  [CKR.SESSION_HANDLE_INVALID]: 'token_removed',
};

export function faultOf(error: unknown): Fault {
  if (isRefusal(error)) return { code: error.code, reason: '' };
  const known = error instanceof Pkcs11Error ? codes[error.result] : undefined;
  return { code: known ?? 'driver_failed', reason: (error as Error).message };
}
