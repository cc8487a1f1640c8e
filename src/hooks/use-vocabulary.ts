import type { EventType } from '@giaplai/core/contracts/statements';
import { nameContractType } from '@giaplai/core/contracts/vocabulary';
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
    contractType: (type) => nameContractType(type, language),
    eventType: (type) => eventTypeNames[type][language],
  };
}
