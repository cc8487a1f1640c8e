import { isLive } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useOnline } from '@/hooks/use-online';
import { eventStandingOf } from './event-looks';
import { EventRow } from './EventRow';

const LATEST_SHOWN = 3;
const openStandings = ['pending', 'scheduled', 'open_claim'];

export function EventsSection({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [latestShown, setLatestShown] = useState(LATEST_SHOWN);
  const { state } = situation;
  const { contract, events } = state;
  // Whoever may record any event may record a claim.
  const mayRecord = !obstacleTo.proposeEvent(situation, 'breach_claim');
  if (events.length === 0 && !(mayRecord && contract.concludedAt)) return null;

  const shown = [...events]
    .reverse()
    .filter(
      (event, index) =>
        index < latestShown || openStandings.includes(eventStandingOf(state, event)),
    );
  return (
    <Section title={t('events.section')} icon="flag-outline">
      <ListGroup>
        {mayRecord && (
          <ListRow
            icon="add-circle-outline"
            label={t('events.record')}
            detail={isLive(contract) ? t('events.recordHint') : null}
            disabled={!online}
            onPress={() => router.push(`/contracts/${contract.id}/events/new`)}
          />
        )}
        {shown.map((event) => (
          <EventRow key={event.id} state={state} event={event} />
        ))}
      </ListGroup>
      {shown.length < events.length && (
        <Button
          variant="plain"
          label={t('contract.showAll', { number: events.length })}
          onPress={() => setLatestShown(Infinity)}
        />
      )}
    </Section>
  );
}
