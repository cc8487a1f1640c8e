import type { PackageCheck } from '@giaplai/client/evidence/report/proof-report';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { RecordChain } from '@/screens/proof/RecordChain';
import { RecordData } from '@/screens/proof/RecordData';
import { RecordDetails } from '@/screens/proof/RecordDetails';
import { RecordViews } from '@/screens/proof/RecordViews';
import { VerificationResult } from '@/screens/proof/VerificationResult';
import { PackageFacts } from './PackageFacts';
import { ShareResult } from './ShareResult';
import { SignedTerms } from './SignedTerms';

interface PackageResultProps {
  check: PackageCheck;
  onClose(): void;
  onAnother(): void;
}

export function PackageResult({ check, onClose, onAnother }: PackageResultProps): ReactNode {
  const { t } = useTranslation();
  const { verification, contract, records, file } = check;
  const [place, setPlace] = useState(0);
  const shown = records[place];
  return (
    <Screen
      title={t('proof.result')}
      header="close"
      onBack={onClose}
      actions={<ShareResult check={check} />}
      footer={<Button variant="secondary" label={t('verify.another')} onPress={onAnother} />}
    >
      <VerificationResult
        verification={verification}
        records={records}
        subject={contract?.terms.title ?? file.name}
        validTitle={t('verify.valid')}
      />
      {contract && verification.verdict !== 'differs' ? (
        <Banner
          title={t('verify.recordCount', { number: records.length })}
          message={t('proof.laterEvents')}
          action={{
            label: t('verify.laterRecords'),
            onPress: () => router.push(`/check/${lookUpCode(contract)}`),
          }}
        />
      ) : (
        <Banner message={t('verify.unproven')} />
      )}
      {records.length > 1 && (
        <RecordChain
          records={records}
          shown={place}
          verification={verification}
          onChoose={setPlace}
        />
      )}
      {shown && (
        <RecordViews
          data={
            <>
              {shown.record.statement === contract && <SignedTerms terms={contract.terms} />}
              <RecordData {...shown} />
            </>
          }
          details={
            <>
              <PackageFacts check={check} />
              <RecordDetails {...shown} />
            </>
          }
        />
      )}
      <Text variant="note" tone="secondary">
        {t('verify.exportersWord')} {t('proof.limits')}
      </Text>
    </Screen>
  );
}
