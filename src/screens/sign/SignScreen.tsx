import { partyOf, signaturesOn } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Verdict } from '@/components/Verdict';
import { ContractGate } from '@/screens/contract/ContractGate';
import { EventSigning } from './EventSigning';
import { SignFrame } from './SignFrame';
import { SignResult } from './SignResult';
import { VersionSigning } from './VersionSigning';

function Signing({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state, actor } = situation;
  const { contract } = state;
  const { event: eventId } = useLocalSearchParams<{ event?: string }>();
  // A version that arrives while this screen is open must never slip under the pen.
  const [versionId] = useState(contract.currentVersionId);
  const partyId = partyOf(state, actor.id)?.id;
  const own = signaturesOn(state, eventId ?? versionId).find(
    (signature) => signature.partyId === partyId && !signature.replacedAt,
  );

  if (!versionId) return <Redirect href={`/contracts/${contract.id}/edit`} />;
  if (own) return <SignResult situation={situation} signature={own} />;
  if (eventId) return <EventSigning situation={situation} eventId={eventId} />;
  if (versionId === contract.currentVersionId)
    return <VersionSigning situation={situation} versionId={versionId} />;
  return (
    <SignFrame
      contract={contract}
      width="narrow"
      footer={
        <Button
          label={t('sign.seeChanges')}
          onPress={() => router.replace(`/contracts/${contract.id}/negotiate`)}
        />
      }
    >
      <Verdict tone="warning" title={t('sign.changed')} subject={t('sign.changedHint')} />
    </SignFrame>
  );
}

/** Signs the current version, or with `?event=` an event. */
export function SignScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('sign.title')} header="close">
      {(situation) => <Signing situation={situation} />}
    </ContractGate>
  );
}
