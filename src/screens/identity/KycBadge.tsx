import type { KycStatus } from '@giaplai/core/accounts/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/Icon';
import { StatusBadge } from '@/components/StatusBadge';
import type { Tone } from '@/theme';

export const kycLooks: Record<KycStatus, { tone: Tone; icon: IconName }> = {
  none: { tone: 'neutral', icon: 'person-circle' },
  pending: { tone: 'warning', icon: 'time' },
  verified: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'error', icon: 'close-circle' },
};

export function KycBadge({ status }: { status: KycStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`kyc.${status}`)} {...kycLooks[status]} />;
}
