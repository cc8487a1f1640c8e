import { currentVersion, personOf } from '@giaplai/core/contracts/lookups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import type { VersionChoice } from './VersionBar';

export function NewerVersion({
  situation: { state },
  versionId,
  onVersion,
}: VersionChoice): ReactNode {
  const { t } = useTranslation();
  const { id, number, authorId } = currentVersion(state);
  if (id === versionId) return null;
  return (
    <Banner
      tone="warning"
      message={t('negotiation.newer', { number, name: personOf(state, authorId)?.fullName })}
      action={{ label: t('negotiation.readVersion', { number }), onPress: () => onVersion(id) }}
    />
  );
}
