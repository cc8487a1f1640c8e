import type { User } from '@giaplai/core/accounts/user';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import type { Api } from '../api/api';

/** A device before it has signed in. */
export interface Visitor {
  api: Api;
  crypto: Primitives;
  /** Shown in the account's list of signed-in devices. */
  deviceName?: string;
}

/** All that a device keeps to stay signed in. */
export interface Session {
  token: string;
  user: User;
  seed: Uint8Array;
}

export interface NewKeysSession extends Session {
  /** To show once. Nothing keeps it. */
  recoveryCode: string;
}
