import type { SigningTarget } from '@giaplai/client/signing/signable';
import type { ContractState } from '@giaplai/core/contracts/state';

/**
 * A way of signing is a button at the foot of the Sign screen, with its own steps behind it. The
 * result shows by itself once the signature is in the cached contract.
 */
export interface MethodProps {
  state: ContractState;
  target: SigningTarget;
  /** Whether consent is ticked. If not, the screen shows the box and says so. */
  demandConsent(): boolean;
  onLocked(seconds: number): void;
}
