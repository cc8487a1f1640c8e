import { isFromConfirmedKey } from '@giaplai/client/contracts/events';
import { nameOf, signaturesOn, subjectOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Verdict } from '@/components/Verdict';
import { useFormat } from '@/hooks/use-format';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { OpeningError } from '@/screens/contract/OpeningError';
import { ProofRow } from '@/screens/contract/ProofRow';
import { SignaturesSection } from '@/screens/contract/SignaturesSection';
import { CommentThreads } from '@/screens/negotiation/CommentThreads';
import { useOpenedEvent } from '@/store/contracts-content';
import { Deliveries } from './Deliveries';
import { eventsNamedBy, proposerOf, yetToSign } from './event-facts';
import { eventStandingLooks, eventStandingOf } from './event-looks';
import { EventActions } from './EventActions';
import { EventContent } from './EventContent';
import { EventEffect } from './EventEffect';
import { EventRow } from './EventRow';

export function EventDetails({
  situation,
  event,
}: {
  situation: Situation;
  event: ContractEvent;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const vocabulary = useVocabulary();
  const { state } = situation;
  const { id, statement } = event;
  const opened = useOpenedEvent(state, id);
  const standing = eventStandingOf(state, event);
  const proposer = proposerOf(state, event);
  const sequels = state.events.filter((later) => eventsNamedBy(later.statement.terms).includes(id));
  const anchor = state.anchors.find(({ eventId }) => eventId === id);
  const hasReplies = state.comments.some(({ eventId }) => eventId === id);
  return (
    <>
      <Verdict
        {...eventStandingLooks[standing]}
        title={t(`eventState.${standing}`)}
        subject={vocabulary.eventType(event.type)}
      />
      {!isFromConfirmedKey(state, id) && (
        <Banner
          tone="warning"
          icon="key"
          title={t('events.unconfirmedKey')}
          message={t('events.unconfirmedKeyHint', { name: proposer })}
        />
      )}
      <OpeningError query={opened} />
      <Column gap="sm">
        <Column gap="xl">
          <EventContent state={state} statement={statement} opened={opened.data}>
            <CardRow
              label={t('events.from')}
              value={`${proposer} · ${vocabulary.side(event.side)}`}
            />
            <CardRow
              label={t('events.waitingFor')}
              value={yetToSign(state, event)
                .map((signer) => nameOf(state, signer))
                .join(', ')}
            />
            <CardRow
              label={t(event.type === 'breach_claim' ? 'events.sent' : 'events.tookEffect')}
              value={event.tookEffectAt && format.evidenceTime(event.tookEffectAt)}
            />
          </EventContent>
          {standing === 'pending' && <EventEffect statement={statement} />}
        </Column>
        <EventActions situation={situation} event={event} />
      </Column>
      {sequels.length > 0 && (
        <ListGroup title={t('events.answeredBy')}>
          {sequels.map((sequel) => (
            <EventRow key={sequel.id} state={state} event={sequel} />
          ))}
        </ListGroup>
      )}
      {(hasReplies || !obstacleTo.comment(situation)) && (
        <Section title={t('events.replies')} icon="chatbubbles-outline">
          <CommentThreads situation={situation} subject={subjectOf(statement)} />
        </Section>
      )}
      <Deliveries state={state} event={event} />
      <SignaturesSection state={state} signatures={signaturesOn(state, id)} />
      {anchor && (
        <ListGroup>
          <ProofRow anchor={anchor} />
        </ListGroup>
      )}
    </>
  );
}
