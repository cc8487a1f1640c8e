import { isUnderWay } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { useOpenedVersion } from '@/store/contracts-content';
import { SentContractGate } from './SentContractGate';
import { Reading } from './Reading';
import { Unopened } from './Unopened';
import { useVersionOnScreen } from './use-version-on-screen';
import { VersionBar } from './VersionBar';

function Negotiation({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state, actor } = situation;
  const { contract } = state;
  const [versionId, setVersionId] = useVersionOnScreen(state);
  const [place, setPlace] = useState<string | null>(null);
  const opened = useOpenedVersion(state, versionId);

  const onVersion = (chosen: string): void => {
    setVersionId(chosen);
    setPlace(null);
  };
  const choice = { situation, versionId, onVersion };
  const subject =
    actor.role === 'court' ? 'readOnly' : isUnderWay(contract) ? 'title' : 'contractText';
  const heading = {
    title: t(`negotiation.${subject}`),
    subtitle: contract.title,
    backTo: `/contracts/${contract.id}`,
  } as const;
  if (opened.data)
    return (
      <Reading
        {...choice}
        heading={heading}
        version={opened.data}
        place={place}
        onPlace={setPlace}
      />
    );
  return (
    <Screen
      {...heading}
      width="wide"
      pinned={!!opened.error && state.versions.length > 1 && <VersionBar {...choice} />}
    >
      <Unopened situation={situation} query={opened} />
    </Screen>
  );
}

export function NegotiationScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SentContractGate title={t('negotiation.title')}>
      {(situation) => {
        const ownLatest = situation.state.versions.findLast(
          ({ authorId }) => authorId === situation.actor.id,
        );
        return <Negotiation key={ownLatest?.id} situation={situation} />;
      }}
    </SentContractGate>
  );
}
