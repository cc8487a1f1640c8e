import { createInviteLink } from '@giaplai/client/contracts/invite-links';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { personOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import type { Party } from '@giaplai/core/contracts/records/contract';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { CodeGroups } from '@/components/CodeGroups';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { inGroups } from '@/lang/format';
import { serverUrl } from '@/platform/server-url';
import { useSeatRows } from '../organisation/seats/use-seat-rows';
import { InviteLinkSheet } from './InviteLinkSheet';
import { PartySummary } from './PartySummary';
import type { LineUpChanges } from './use-line-up';

interface PartyCardProps {
  situation: Situation;
  party: Party;
  lineUp: LineUpChanges;
  onEdit(): void;
}

/** One party, and what the user can do about them. */
export function PartyCard({ situation, party, lineUp, onEdit }: PartyCardProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const toast = useToast();
  const online = useOnline();
  const [link, setLink] = useState<string | null>(null);
  const [comparing, setComparing] = useState(false);
  const acting = useAction((act: () => Promise<unknown>) => act());
  const seatRows = useSeatRows(situation, party);
  const { state, actor } = situation;
  const { id: partyId, contractId, inviteEmail: email, userId } = party;
  const person = personOf(state, userId);

  const makeLink = async (): Promise<void> =>
    setLink(`${serverUrl()}/invite/${contractId}#${await createInviteLink(device, state, email)}`);
  const inviteAgain = async (): Promise<void> => {
    await device.api.call(commandEndpoints.remind, { contractId, partyId });
    toast.show(t('parties.invitedAgain'));
  };

  const mayInvite = !obstacleTo.invite(situation) && !state.contract.abandonedBecause;
  const mayEdit = party.role === 'signer' && lineUp.mayChangeSigners;
  const mayRemove = mayEdit
    ? userId !== state.contract.ownerId && userId !== actor.id
    : !obstacleTo.removeViewer(situation, party);
  const disabled = !online || acting.busy;
  return (
    <Column gap="sm" role="group" aria-label={email}>
      <ListGroup>
        <PartySummary situation={situation} party={party} />
        {mayInvite && accessOf(state, userId) === 'waiting' && (
          <ListRow
            icon="link-outline"
            label={t('parties.shareLink')}
            disabled={disabled}
            onPress={() => acting.run(makeLink)}
          />
        )}
        {mayInvite && !userId && (
          <ListRow
            icon="mail-outline"
            label={t('parties.inviteAgain')}
            disabled={disabled}
            onPress={() => acting.run(inviteAgain)}
          />
        )}
        {person && userId !== actor.id && (
          <ListRow
            icon="key-outline"
            label={t('parties.compareKeys')}
            onPress={() => setComparing(true)}
          />
        )}
        {mayEdit && (
          <ListRow
            icon="create-outline"
            label={t('parties.edit')}
            disabled={disabled}
            onPress={onEdit}
          />
        )}
        {seatRows}
        {mayRemove && (
          <ListRow
            icon="person-remove-outline"
            label={t('parties.remove')}
            destructive
            disabled={disabled}
            onPress={() => acting.run(() => lineUp.remove(party))}
          />
        )}
      </ListGroup>
      <ActionError action={acting} />
      {!!link && <InviteLinkSheet email={email} link={link} onClose={() => setLink(null)} />}
      {person && comparing && (
        <Sheet visible title={person.fullName} onClose={() => setComparing(false)}>
          <Text tone="secondary">{t('parties.fingerprintHint', { name: person.fullName })}</Text>
          <CodeGroups label={t('party.fingerprint')} code={inGroups(fingerprintOf(person))} />
        </Sheet>
      )}
    </Column>
  );
}
