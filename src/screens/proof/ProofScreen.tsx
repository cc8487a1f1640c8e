import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { ContractGate } from '@/screens/contract/ContractGate';
import { ShareContract } from '@/screens/export/ShareContract';
import { useNetworkName } from '@/store/anchors';
import { AnchorVerdict } from './AnchorVerdict';
import { RecordChain } from './RecordChain';
import { RecordData } from './RecordData';
import { RecordDetails } from './RecordDetails';
import { RecordViews } from './RecordViews';
import { RetryAnchors } from './RetryAnchors';
import { useRecordName } from './use-record-name';
import { useVerification } from './use-verification';
import { VerificationResult } from './VerificationResult';

export function ProofScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContractGate title={t('proof.title')}>
      {(situation) => <Proof situation={situation} />}
    </ContractGate>
  );
}

function Proof({ situation }: { situation: Situation }): ReactNode {
  const { t } = useTranslation();
  const { state } = situation;
  const { contract, anchors } = state;
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const recordName = useRecordName();
  const { verify, verification } = useVerification(state);
  const linkedId = useLocalSearchParams<{ anchor?: string }>().anchor;
  // The alert about a failed anchor leads here.
  const [chosenId, setChosenId] = useState(
    linkedId ?? anchors.find(({ status }) => status === 'failed')?.id,
  );
  const records = anchors.map((anchor) => ({ anchor, record: anchorRecordOf(state, anchor) }));
  const shown =
    records.find(({ anchor }) => anchor.id === chosenId) ??
    records.find(({ anchor }) => !anchor.eventId) ??
    records[0];
  const network = useNetworkName(shown?.anchor.inclusion?.chainId);
  const heading = { title: t('proof.title'), backTo: `/contracts/${contract.id}` } as const;
  const showVerdict = (): void => scroller.current?.scrollTo({ y: 0, animated });

  if (!shown) {
    return (
      <Screen {...heading}>
        <EmptyState icon="cube-outline" title={t('proof.none')} message={t('proof.noneHint')} />
      </Screen>
    );
  }

  const share = (
    <ShareContract state={state} verification={verification}>
      {(open) => <IconButton icon="share-outline" label={t('exporting.share')} onPress={open} />}
    </ShareContract>
  );
  const footer = (
    <>
      <ActionError action={verify} />
      <Button
        variant={verification?.verdict === 'valid' ? 'secondary' : 'primary'}
        icon="shield-checkmark-outline"
        label={t('proof.verify')}
        busy={verify.busy}
        onPress={() => verify.run().then(showVerdict)}
      />
    </>
  );

  return (
    <Screen {...heading} scrollRef={scroller} actions={share} footer={footer}>
      <View aria-live="polite">
        {verification ? (
          <VerificationResult
            verification={verification}
            subject={contract.title}
            records={records}
          />
        ) : (
          <AnchorVerdict
            anchor={shown.anchor}
            subject={shown.anchor.eventId ? recordName(shown.record.statement) : contract.title}
          />
        )}
      </View>
      <RetryAnchors situation={situation} />
      <RecordViews
        data={<RecordData {...shown} />}
        details={<RecordDetails {...shown} network={network} />}
      />
      {anchors.length > 1 && (
        <RecordChain
          records={records}
          shown={records.indexOf(shown)}
          verification={verification}
          onChoose={(place) => {
            setChosenId(anchors[place]?.id);
            showVerdict();
          }}
        />
      )}
      <Text variant="note" tone="secondary">
        {t('proof.limits')}
      </Text>
    </Screen>
  );
}
