import type { Obstacle } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';

/** Why the user cannot act, with the way to Identity where that is the remedy. */
export function ObstacleBanner({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isPending = useSession().user.kycStatus === 'pending';
  if (!obstacle) return null;
  const reason = format.error(obstacle);
  const verify = { label: t('contracts.verify'), onPress: () => router.push('/identity') };
  if (obstacle === 'identity_required')
    return (
      <Banner
        tone="warning"
        title={reason}
        message={t(isPending ? 'contracts.verifyPending' : 'contracts.verifyHint')}
        action={isPending ? { ...verify, label: t('contracts.verifyProgress') } : verify}
      />
    );
  return (
    <Banner
      tone="warning"
      message={reason}
      action={obstacle === 'video_kyc_required' ? verify : undefined}
    />
  );
}
