import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { usePalette } from '@/hooks/use-palette';
import { ContractAbsent } from '@/screens/contract/ContractAbsent';
import { ContractDetails } from '@/screens/contract/ContractDetails';
import { useVisitedContract } from '@/screens/contract/use-visited-contract';
import { space } from '@/theme';

/** The contract beside the list, on a wide screen. */
export function ContractPane({ contractId }: { contractId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const borderColor = usePalette().border;
  const query = useVisitedContract(contractId);
  return (
    <ScrollView
      role="region"
      aria-label={t('contract.title')}
      style={[styles.pane, { borderColor }]}
      contentContainerStyle={styles.content}
    >
      {query.situation ? (
        <ContractDetails situation={query.situation} />
      ) : contractId ? (
        <ContractAbsent query={query} />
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
