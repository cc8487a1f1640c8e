import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Boundary } from '@/components/Boundary';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { usePalette } from '@/hooks/use-palette';
import { ContractAbsent } from '@/screens/contract/ContractAbsent';
import { ContractDetails } from '@/screens/contract/ContractDetails';
import { useVisitedContract } from '@/screens/contract/use-visited-contract';
import { space } from '@/theme';

function OpenContract({ contractId }: { contractId: string }): ReactNode {
  const query = useVisitedContract(contractId);
  if (!query.situation) return <ContractAbsent query={query} />;
  return (
    <Boundary
      shown={query.situation}
      fallback={(drawAgain) => (
        <ErrorState
          error="server_error"
          onRetry={async () => {
            await query.refetch();
            drawAgain();
          }}
        />
      )}
    >
      <ContractDetails situation={query.situation} />
    </Boundary>
  );
}

/** The contract beside the list, on a wide screen. */
export function ContractPane({ contractId }: { contractId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const borderColor = usePalette().border;
  return (
    <ScrollView
      role="region"
      aria-label={t('contract.title')}
      style={[styles.pane, { borderColor }]}
      contentContainerStyle={styles.content}
    >
      {contractId ? (
        <OpenContract contractId={contractId} />
      ) : (
        <EmptyState
          icon="document-text-outline"
          title={t('contracts.choose')}
          message={t('contracts.chooseHint')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { borderLeftWidth: StyleSheet.hairlineWidth },
  content: { flexGrow: 1, gap: space.xl, paddingLeft: space.lg, paddingVertical: space.lg },
});
