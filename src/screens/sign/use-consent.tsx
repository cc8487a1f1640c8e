import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '@/components/Checkbox';

export interface Consent {
  /** Goes just above the button that signs. */
  box: ReactNode;
  /** Whether the box is ticked. If not, it says so. */
  demand(): boolean;
}

export function useConsent(): Consent {
  const { t } = useTranslation();
  const [isGiven, setGiven] = useState(false);
  const [wasDemanded, setDemanded] = useState(false);
  const error = wasDemanded && !isGiven ? t('sign.consentMissing') : null;
  return {
    box: <Checkbox label={t('sign.consent')} value={isGiven} error={error} onChange={setGiven} />,
    demand() {
      setDemanded(true);
      return isGiven;
    },
  };
}
