import type { StartedSigning } from '@giaplai/client/certificates/signing';
import type { MethodProps } from '../method';

export interface StepProps extends Pick<MethodProps, 'state' | 'target'> {
  onStarted(started: StartedSigning): void;
}
