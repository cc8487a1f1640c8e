import { draftRefOf } from '@giaplai/client/contracts/drafts';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useOpenedVersion } from '@/store/contracts-content';
import { useOpenedDraftQuery } from '@/store/documents';
import { ContractGate } from '../contract/ContractGate';
import { ObstacleBanner } from '../contract/ObstacleBanner';
import { DraftComposer } from './DraftComposer';
import { LostDraft } from './LostDraft';
import { RevisionComposer } from './RevisionComposer';
import { baseOf, workOn, type Work } from './work';

function Opening({
  title,
  error,
  refetch,
}: {
  title: string;
  error: unknown;
  refetch(): unknown;
}): ReactNode {
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

function EditDraft({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  // Opened once: from then on, saving keeps it in step with the server.
  const [state] = useState(situation.state);
  const { data, error, refetch } = useOpenedDraftQuery(state);
  const [fresh, setFresh] = useState<Work>();
  const draft = draftRefOf(state);
  if (data && !fresh) setFresh(workOn(draft, baseOf(draft.saveId, data), language));
  if (state.contract.founderKey !== situation.actor.signingKey)
    return <LostDraft contract={state.contract} />;
  return fresh ? (
    <DraftComposer fresh={fresh} />
  ) : (
    <Opening title={t('status.draft')} error={error} refetch={refetch} />
  );
}

function Revise({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { state } = situation;
  const { data, error, refetch } = useOpenedVersion(state, state.contract.currentVersionId);
  const [fresh, setFresh] = useState<Work>();
  const obstacle = obstacleTo.revise(situation);
  const title = t('compose.proposeRevision');
  if (data && !obstacle && data.statement.versionId !== fresh?.base.id) {
    // Viewers come and go without a version, on the Parties screen.
    const parties = data.parties.filter(({ role }) => role === 'signer');
    setFresh(
      workOn(draftRefOf(state), baseOf(data.statement.versionId, { ...data, parties }), language),
    );
  }
  if (fresh) return <RevisionComposer situation={situation} fresh={fresh} />;
  if (obstacle)
    return (
      <Screen title={title}>
        <ObstacleBanner obstacle={obstacle} />
      </Screen>
    );
  return <Opening title={title} error={error} refetch={refetch} />;
}

export function EditScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('common.edit')}>
      {(situation) =>
        situation.state.contract.status === 'draft' ? (
          <EditDraft situation={situation} />
        ) : (
          <Revise situation={situation} />
        )
      }
    </ContractGate>
  );
}
