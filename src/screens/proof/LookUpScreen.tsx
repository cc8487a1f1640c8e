import { lookUpContract, type CheckedLookUp } from '@giaplai/client/verification/look-up';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { useVisitor } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { LookUpResult } from './LookUpResult';

/** Where the QR code on a signature page leads. */
export function LookUpScreen(): ReactNode {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <Screen title={t('proof.lookUpTitle')} header="close">
      <LookUp key={code} code={code} />
    </Screen>
  );
}

/** Fetches by itself, because a visitor with no account has no store. */
function LookUp({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useVisitor();
  const [lookUp, setLookUp] = useState<CheckedLookUp>();
  const { run, error, retry } = useAction(async () => {
    setLookUp(await lookUpContract(api, code));
  });
  useEffect(() => void run(), [run]);

  if (error?.code === 'not_found')
    return (
      <EmptyState
        icon="search-outline"
        title={t('proof.lookUpMissing')}
        message={t('proof.lookUpMissingHint')}
      />
    );
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return lookUp ? <LookUpResult lookUp={lookUp} /> : <LoadingState />;
}
