import { byId } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { useComparisonQuery } from '@/store/comparison';
import { SentContractGate } from '../negotiation/SentContractGate';
import { Decision } from '../negotiation/Decision';
import { NewerVersion } from '../negotiation/NewerVersion';
import { Unopened } from '../negotiation/Unopened';
import { useVersionOnScreen } from '../negotiation/use-version-on-screen';
import { VersionPicker } from '../negotiation/VersionPicker';
import { baselineFor, versionsApprovedBy } from '../negotiation/versions';
import { Differences } from './Differences';

function Compare({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state } = situation;
  const { to } = useLocalSearchParams<{ to?: string }>();
  const [toId, setToId] = useVersionOnScreen(state, state.versions[Number(to) - 1]?.id);
  const [chosenFromId, setFromId] = useState<string>();
  const fromId = chosenFromId ?? baselineFor(situation, byId(state.versions, toId))?.id ?? toId;
  const query = useComparisonQuery(
    { state, fromId, toId },
    { refetchOnMountOrArgChange: false, refetchOnReconnect: false },
  );
  const comparison = query.currentData;

  const isSinceApproval = versionsApprovedBy(situation).at(-1) === byId(state.versions, fromId);
  const mayDecide =
    comparison &&
    fromId !== toId &&
    toId === state.contract.currentVersionId &&
    !obstacleTo.revise(situation);
  return (
    <Screen
      title={t('compare.title')}
      subtitle={isSinceApproval ? t('compare.sinceApproval') : state.contract.title}
      backTo={`/contracts/${state.contract.id}/negotiate`}
      scroll={false}
      width="wide"
      footer={mayDecide && <Decision situation={situation} />}
    >
      <NewerVersion situation={situation} versionId={toId} onVersion={setToId} />
      <Row wrap>
        <VersionPicker
          situation={situation}
          label={t('compare.from')}
          value={fromId}
          onChange={setFromId}
        />
        <Icon name="arrow-forward" size={16} tone="secondary" />
        <VersionPicker
          situation={situation}
          label={t('compare.to')}
          value={toId}
          onChange={setToId}
        />
      </Row>
      {comparison ? (
        <Differences key={fromId + toId} comparison={comparison} />
      ) : (
        <Unopened situation={situation} query={query} />
      )}
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SentContractGate title={t('compare.title')}>
      {(situation) => <Compare situation={situation} />}
    </SentContractGate>
  );
}
