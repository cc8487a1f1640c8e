import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ChangedKeys } from '@/screens/contract/ChangedKeys';
import { ContractGate } from '@/screens/contract/ContractGate';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { signalChange } from '@/store/feed-signals';
import { GrantCard } from './GrantCard';
import { NewGrant } from './NewGrant';
import { ReadLog } from './ReadLog';

function CourtAccess({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state } = situation;
  const { id, title } = state.contract;
  const obstacle = obstacleTo.grantCourtAccess(situation);
  const hasGrants = state.grants.length > 0;
  return (
    <Screen
      title={t('court.title')}
      subtitle={title}
      backTo={`/contracts/${id}`}
      onRefresh={() => signalChange(id)}
    >
      <Text tone="secondary">{t('court.intro')}</Text>
      <ChangedKeys state={state} />
      {hasGrants ? (
        <Section title={t('court.grants')} icon="library-outline">
          {[...state.grants].reverse().map((grant) => (
            <GrantCard key={grant.id} situation={situation} grant={grant} />
          ))}
        </Section>
      ) : (
        <ObstacleBanner obstacle={obstacle} />
      )}
      {!obstacle && <NewGrant state={state} />}
      {hasGrants && <ReadLog contractId={id} />}
    </Screen>
  );
}

export function CourtScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('court.title')}>
      {(situation) => <CourtAccess situation={situation} />}
    </ContractGate>
  );
}
