import type { DeskCase } from '@giaplai/core/identity/desk';
import { doubtsOfPerson } from '@giaplai/core/identity/findings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

export function PersonDoubts({ kyc: { checks } }: { kyc: DeskCase }): ReactNode {
  const { t } = useTranslation();
  const doubts = doubtsOfPerson(checks);
  if (doubts.length === 0) return null;
  return (
    <Banner
      tone="error"
      title={t('desk.otherPerson')}
      message={doubts.map((doubt) => t(`desk.doubt_${doubt}`)).join(' ')}
    />
  );
}
