import { nameOf, personOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { PartyBadges } from '../contract/PartyBadges';

export function PartySummary({
  situation: { state, actor },
  party,
}: {
  situation: Situation;
  party: Party;
}): ReactNode {
  const { t } = useTranslation();
  const name = nameOf(state, party);
  const standing = [
    t('role.side', { side: party.side }),
    t(`role.${party.role}`),
    party.organisation,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="sm" style={{ padding: space.lg }}>
      <Row gap="md" align="flex-start">
        <Avatar name={name} />
        <Column grow gap="xxs">
          <Text variant="value" heading={2}>
            {party.userId === actor.id ? t('party.you', { name }) : name}
          </Text>
          <Text variant="note" tone="secondary">
            {standing}
          </Text>
          {name !== party.inviteEmail && personOf(state, party.userId)?.role !== 'integration' && (
            <Text variant="note" tone="secondary" selectable>
              {party.inviteEmail}
            </Text>
          )}
        </Column>
      </Row>
      <PartyBadges state={state} party={party} />
    </Column>
  );
}
