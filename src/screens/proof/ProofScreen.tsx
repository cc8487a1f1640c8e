import type { Situation } from '@giaplai/core/contracts/obstacles';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { ContractGate } from '@/screens/contract/ContractGate';
import { AnchorVerdict } from './AnchorVerdict';
import { RecordChain } from './RecordChain';
import { RecordData } from './RecordData';
import { RecordDetails } from './RecordDetails';
import { RetryAnchors } from './RetryAnchors';
import { useRecordName } from './use-record-name';
import { useVerification } from './use-verification';
import { VerificationResult } from './VerificationResult';

const views = ['data', 'details'] as const;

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
  const [view, setView] = useState<(typeof views)[number]>('data');
  const recordName = useRecordName(state);
  const { verify, verification } = useVerification(state);
  const linkedId = useLocalSearchParams<{ anchor?: string }>().anchor;
  // The alert about a failed anchor leads here.
  const [chosenId, setChosenId] = useState(
    linkedId ?? anchors.find(({ status }) => status === 'failed')?.id,
  );
  const anchor =
    anchors.find(({ id }) => id === chosenId) ??
    anchors.find(({ eventId }) => !eventId) ??
    anchors[0];
  const heading = { title: t('proof.title'), backTo: `/contracts/${contract.id}` } as const;
  const showVerdict = (): void => scroller.current?.scrollTo({ y: 0, animated });

  if (!anchor) {
    return (
      <Screen {...heading}>
        <EmptyState icon="cube-outline" title={t('proof.none')} message={t('proof.noneHint')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ActionError action={verify} />
      <Button
        icon="shield-checkmark-outline"
        label={t('proof.verify')}
        busy={verify.busy}
        onPress={() => verify.run().then(showVerdict)}
      />
    </>
  );

  return (
    <Screen {...heading} scrollRef={scroller} footer={footer}>
      <View aria-live="polite">
        {verification ? (
          <VerificationResult
            verification={verification}
            subject={contract.title}
            recordNames={anchors.map(recordName)}
          />
        ) : (
          <AnchorVerdict
            anchor={anchor}
            subject={anchor.eventId ? recordName(anchor) : contract.title}
          />
        )}
      </View>
      <RetryAnchors situation={situation} />
      <View style={styles.segments}>
        <Segments<typeof view>
          label={t('proof.view')}
          options={views.map((value) => ({ value, label: t(`proof.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'data' ? (
        <RecordData state={state} anchor={anchor} />
      ) : (
        <RecordDetails state={state} anchor={anchor} />
      )}
      {anchors.length > 1 && (
        <RecordChain
          state={state}
          shown={anchor}
          verification={verification}
          onChoose={({ id }) => {
            setChosenId(id);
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

const styles = StyleSheet.create({
  segments: { width: '100%', maxWidth: 360, alignSelf: 'center' },
});
