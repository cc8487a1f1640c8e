import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { useOnline } from '@/hooks/use-online';
import { ContractGate } from '@/screens/contract/ContractGate';
import { signalChange } from '@/store/feed-signals';
import { EventDetails } from './EventDetails';

function OneEvent({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { id, title } = situation.state.contract;
  const event = situation.state.events.find((candidate) => candidate.id === eventId);
  const refresh = (): void => signalChange(id);
  const awaitsAnswer = event && !obstacleTo.declineEvent(situation, event);
  return (
    <Screen
      title={t('events.one')}
      subtitle={title}
      backTo={`/contracts/${id}`}
      onRefresh={refresh}
      footer={
        awaitsAnswer && (
          <Button
            icon="pencil"
            label={t('events.counterSign')}
            disabled={!online}
            onPress={() => router.push(`/contracts/${id}/sign?event=${eventId}`)}
          />
        )
      }
    >
      {event ? (
        <EventDetails situation={situation} event={event} />
      ) : (
        <ErrorState error="not_found" onRetry={refresh} />
      )}
    </Screen>
  );
}

export function EventScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('events.one')}>
      {(situation) => <OneEvent situation={situation} />}
    </ContractGate>
  );
}
