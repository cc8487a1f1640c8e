import type { ChainAnchor } from '@giaplai/core/contracts/records/anchor';
import type { Verdict } from '@giaplai/core/verification/findings';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

interface Look {
  tone: Tone;
  icon: IconName;
}

export const anchorLooks: Record<ChainAnchor['status'], Look> = {
  pending: { tone: 'warning', icon: 'time' },
  confirmed: { tone: 'success', icon: 'cube' },
  failed: { tone: 'error', icon: 'alert-circle' },
};

export const verdictLooks: Record<Verdict, Look> = {
  valid: { tone: 'success', icon: 'checkmark-circle' },
  differs: { tone: 'error', icon: 'close-circle' },
  unchecked: { tone: 'warning', icon: 'help-circle' },
};
