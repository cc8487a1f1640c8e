import type { OpenedEvent } from '@giaplai/client/contracts/events';
import { faultInEvent } from '@giaplai/core/contracts/event-faults';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardRow } from '@/components/CardRow';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { EventContent } from '@/screens/events/EventContent';
import { useOpenedEvent } from '@/store/contracts-content';
import { useAppSelector } from '@/store/hooks';
import { SigningDesk } from './SigningDesk';
import { Unopened } from './Unopened';

function useReviewedEvent(eventId: string): OpenedEvent | undefined {
  return useAppSelector(
    ({ kept }) =>
      Object.values(kept.eventDrafts).find(
        ({ reviewed }) => reviewed?.statement.eventId === eventId,
      )?.reviewed,
  );
}

/** The proposer signs an event that only their device holds; the others sign the recorded one. */
export function EventSigning({
  situation,
  eventId,
}: {
  situation: Situation;
  eventId: string;
}): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const { state } = situation;
  const recorded = state.events.find(({ id }) => id === eventId);
  const reviewed = useReviewedEvent(eventId);
  const content = useOpenedEvent(state, reviewed ? null : eventId);
  const event = reviewed ?? content.data;
  if (!event) return <Unopened contract={state.contract} content={content} />;

  const { statement } = event;
  return (
    <SigningDesk
      situation={situation}
      target={recorded ? { eventId } : { newEvent: event }}
      statement={statement}
      obstacle={
        recorded ? obstacleTo.signEvent(situation, recorded) : faultInEvent(situation, statement)
      }
      summary={
        <EventContent state={state} statement={statement} opened={event}>
          <CardRow label={t('sign.subject')} value={vocabulary.eventType(statement.terms.type)} />
        </EventContent>
      }
    />
  );
}
