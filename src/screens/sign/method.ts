import type { SigningTarget } from '@giaplai/client/signing/signable';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Consent } from './use-consent';

/** What a way of signing is given. The result shows once its signature is in the cached contract. */
export interface MethodProps {
  state: ContractState;
  target: SigningTarget;
  consent: Consent;
  /** Stops the page from scrolling under a gesture. */
  onScrollHeld(isHeld: boolean): void;
  onLocked(seconds: number): void;
}
