import { activeParties, capacityOf, partyOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { Invitee } from '@giaplai/core/contracts/terms';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { UploadStatus } from '@/documents/UploadStatus';
import { useOnline } from '@/hooks/use-online';
import { ChangedKeys } from '../contract/ChangedKeys';
import { SentContractGate } from '../negotiation/SentContractGate';
import { newParty } from './line-up';
import { PartyCard } from './PartyCard';
import { PartyFormSheet } from './PartyFormSheet';
import { useLineUp } from './use-line-up';

const inviteeOf = (party: Party): Invitee => ({ ...capacityOf(party), role: party.role });

function Parties({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const lineUp = useLineUp(situation);
  const [form, setForm] = useState<{ edited?: Party } | null>(null);
  const { state, actor } = situation;
  const { id, title, ownerId } = state.contract;
  const parties = activeParties(state).sort((one, other) =>
    (one.side + one.role).localeCompare(other.side + other.role),
  );
  const ownSide = partyOf(state, actor.id)?.side ?? 'A';
  const edited = form?.edited;
  const { uploader } = lineUp;
  return (
    <Screen
      title={t('party.section')}
      subtitle={title}
      backTo={`/contracts/${id}`}
      pinned={!form && uploader.underWay.length > 0 && <UploadStatus uploader={uploader} />}
      footer={
        !obstacleTo.manageViewers(situation, ownSide) && (
          <Button
            label={t('parties.add')}
            icon="person-add-outline"
            disabled={!online}
            onPress={() => setForm({})}
          />
        )
      }
    >
      <ChangedKeys state={state} />
      <Column gap="lg">
        {parties.map((party) => (
          <PartyCard
            key={party.id}
            situation={situation}
            party={party}
            lineUp={lineUp}
            onEdit={() => setForm({ edited: party })}
          />
        ))}
      </Column>
      {form && (
        <PartyFormSheet
          contractId={id}
          party={edited ? inviteeOf(edited) : { ...newParty([]), role: 'viewer', side: ownSide }}
          others={parties.filter((party) => party.id !== edited?.id).map(inviteeOf)}
          attachments={lineUp.attachments}
          roles={lineUp.mayChangeSigners ? undefined : ['viewer']}
          mayJoin={(role, side) => role === 'signer' || !obstacleTo.manageViewers(situation, side)}
          keepsAddress={edited?.userId === ownerId || edited?.userId === actor.id}
          uploader={uploader}
          onSave={(party, proof) => lineUp.save(edited, party, proof)}
          onClose={() => setForm(null)}
        />
      )}
    </Screen>
  );
}

export function PartiesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SentContractGate title={t('party.section')}>
      {(situation) => <Parties situation={situation} />}
    </SentContractGate>
  );
}
