import { activeParties, partyOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { PartyRow } from './PartyRow';

function SideCard({ situation, side }: { situation: Situation; side: string }): ReactNode {
  const { t } = useTranslation();
  const members = activeParties(situation.state).filter((party) => party.side === side);
  const signers = members.filter(({ role }) => role === 'signer');
  const organisations = new Set(signers.flatMap(({ organisation }) => organisation ?? []));
  return (
    <Card>
      <Text variant="label" tone="secondary" heading={3}>
        {[t('role.side', { side }), ...organisations].join(' · ')}
      </Text>
      {[...new Set([...signers, ...members])].map((party) => (
        <PartyRow key={party.id} situation={situation} party={party} />
      ))}
    </Card>
  );
}

export function PartiesSection({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state, actor } = situation;
  const sides = [...new Set(activeParties(state).map(({ side }) => side))].sort();
  return (
    <Section
      title={t('party.section')}
      icon="people-outline"
      action={
        partyOf(state, actor.id) && (
          <Button
            compact
            variant="plain"
            label={t('party.manage')}
            onPress={() => router.push(`/contracts/${state.contract.id}/parties`)}
          />
        )
      }
    >
      {sides.map((side) => (
        <SideCard key={side} situation={situation} side={side} />
      ))}
    </Section>
  );
}
