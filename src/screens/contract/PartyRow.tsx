import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { nameOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import { actionAwaitedFrom } from '@giaplai/core/contracts/summary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useContractChange } from '@/store/contracts';
import { radius, space } from '@/theme';
import { PartyBadges } from './PartyBadges';
import { PartySheet } from './PartySheet';

function RemindButton({
  party: { id: partyId, contractId },
  name,
}: {
  party: Party;
  name: string;
}): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const online = useOnline();
  const change = useContractChange();
  const remind = useAction(() =>
    change(({ api }) => api.call(commandEndpoints.remind, { contractId, partyId })).then(
      () => toast.show(t('party.reminded', { name })),
      toast.error,
    ),
  );
  return (
    <IconButton
      icon="notifications-outline"
      label={t('party.remind', { name })}
      busy={remind.busy}
      disabled={!online}
      onPress={remind.run}
    />
  );
}

export function PartyRow({ situation, party }: { situation: Situation; party: Party }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { state, actor } = situation;
  const name = nameOf(state, party);
  const isOwn = party.userId === actor.id;
  const isAwaited = party.userId
    ? actionAwaitedFrom(state, party)
    : !state.contract.abandonedBecause;
  return (
    <Row align="flex-start">
      <Touchable onPress={() => setOpen(true)} style={styles.person}>
        <Row gap="md">
          <Avatar name={name} />
          <Column grow gap="xxs">
            <Text variant="value">{isOwn ? t('party.you', { name }) : name}</Text>
            <Text variant="note" tone="secondary">
              {[party.jobTitle, t(`role.${party.role}`)].filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <PartyBadges state={state} party={party} />
      </Touchable>
      {isAwaited && !isOwn && !obstacleTo.invite(situation) && (
        <RemindButton party={party} name={name} />
      )}
      {isOpen && <PartySheet state={state} party={party} onClose={() => setOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: { flex: 1, gap: space.sm, borderRadius: radius.image },
});
