import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import type { ContractState } from '@giaplai/core/contracts/state';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { proposerOf } from './event-facts';
import { eventStandingLooks, eventStandingOf, eventTypeLooks } from './event-looks';

interface EventProps {
  state: ContractState;
  event: ContractEvent;
}

export function EventStatus({ state, event }: EventProps): ReactNode {
  const { t } = useTranslation();
  const standing = eventStandingOf(state, event);
  return <StatusBadge {...eventStandingLooks[standing]} label={t(`eventState.${standing}`)} />;
}

export function EventRow({ state, event }: EventProps): ReactNode {
  const format = useFormat();
  const vocabulary = useVocabulary();
  return (
    <ListRow
      icon={eventTypeLooks[event.type].icon}
      label={vocabulary.eventType(event.type)}
      detail={`${proposerOf(state, event)} · ${format.date(event.tookEffectAt ?? event.effectiveDate)}`}
      value={<EventStatus state={state} event={event} />}
      onPress={() => router.push(`/contracts/${event.contractId}/events/${event.id}`)}
    />
  );
}
