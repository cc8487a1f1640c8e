import { kycReasonWording } from '@giaplai/core/identity/reasons';
import type { KycSession } from '@giaplai/core/identity/session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Column } from '@/components/Stack';
import { usePreferences } from '@/contexts/PreferencesContext';

export function RejectionBanner({
  session: { reason, note },
  title,
}: {
  session: KycSession;
  title?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  if (!reason) return null;
  return (
    <Column gap="sm">
      <Banner
        tone="error"
        icon="alert-circle"
        title={title}
        message={kycReasonWording[reason][language]}
      />
      {!!note && (
        <Banner icon="chatbox-ellipses" title={t('identity.operatorNote')} message={note} />
      )}
    </Column>
  );
}
