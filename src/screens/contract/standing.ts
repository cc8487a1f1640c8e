import type { Standing } from '@giaplai/core/contracts/standing';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export interface Look {
  tone: Tone;
  icon: IconName;
}

export const standingLooks: Record<Standing, Look> = {
  draft: { tone: 'neutral', icon: 'create' },
  negotiating: { tone: 'primary', icon: 'chatbubbles' },
  agreed: { tone: 'primary', icon: 'checkmark-done-circle' },
  signing: { tone: 'primary', icon: 'pencil' },
  not_started: { tone: 'success', icon: 'calendar' },
  in_force: { tone: 'success', icon: 'checkmark-circle' },
  suspended: { tone: 'warning', icon: 'pause-circle' },
  term_ended: { tone: 'neutral', icon: 'time' },
  terminated: { tone: 'neutral', icon: 'stop-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  not_concluded: { tone: 'neutral', icon: 'remove-circle' },
  disputed: { tone: 'error', icon: 'alert-circle' },
};
