import { signersOf } from '@giaplai/core/contracts/lookups';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ContractGate } from '@/screens/contract/ContractGate';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { obstacleToHandOver } from './hand-over';
import { HandOverForm } from './HandOverForm';

export function HandOverScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, seat } = useLocalSearchParams<{ id: string; seat?: string }>();
  return (
    <ContractGate title={t('handOver.title')}>
      {(situation) => {
        const outgoing = signersOf(situation.state).find((signer) =>
          seat ? signer.id === seat : signer.userId === situation.actor.id,
        );
        const obstacle = outgoing
          ? obstacleToHandOver(situation, outgoing)
          : 'event_target_invalid';
        if (outgoing && !obstacle)
          return <HandOverForm situation={situation} outgoing={outgoing} />;
        return (
          <Screen title={t('handOver.title')} backTo={`/contracts/${id}`}>
            <ObstacleBanner obstacle={obstacle} />
          </Screen>
        );
      }}
    </ContractGate>
  );
}
