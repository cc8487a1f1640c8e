import type { EventType } from '@giaplai/core/contracts/statements';
import { contractTypes } from '@giaplai/core/contracts/terms';
import { eventTypeNames } from '@giaplai/core/notices/event-names';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/contexts/PreferencesContext';

export interface Vocabulary {
  side(side: string): string;
  /** A type that the app has no name for is shown as it was typed. */
  contractType(type: string): string;
  eventType(type: EventType): string;
}

export function useVocabulary(): Vocabulary {
  const { t } = useTranslation();
  const { language } = usePreferences();
  return {
    side: (side) => t('role.side', { side }),
    contractType(type) {
      const known = contractTypes.find((candidate) => candidate === type);
      return known ? t(`contractType.${known}`) : type;
    },
    eventType: (type) => eventTypeNames[type][language],
  };
}
