import type { Obstacle } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/use-format';

/** Why the user cannot act, with the way to Identity where that is the remedy. */
export function ObstacleBanner({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!obstacle) return null;
  const needsIdentity = obstacle === 'identity_required' || obstacle === 'video_kyc_required';
  return (
    <Banner
      tone="warning"
      message={format.error(obstacle)}
      action={
        needsIdentity
          ? { label: t('contracts.verify'), onPress: () => router.push('/identity') }
          : undefined
      }
    />
  );
}
