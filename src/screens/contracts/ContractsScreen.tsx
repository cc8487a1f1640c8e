import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { useSession } from '@/contexts/SessionContext';
import { useWide } from '@/hooks/use-wide';
import { ContractList } from './ContractList';
import { ContractPane } from './ContractPane';
import { useBrowsing } from './use-browsing';

export function ContractsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const browsing = useBrowsing();
  const hasPane = useWide() && browsing.overview?.latest !== null;
  const params = useLocalSearchParams<{ contract?: string }>();
  const openId = hasPane ? params.contract : undefined;

  const open = useCallback(
    ({ id, status }: ContractSummary) => {
      if (status === 'draft') router.push(`/contracts/${id}/edit`);
      else if (hasPane) router.setParams({ contract: id });
      else router.push(`/contracts/${id}`);
    },
    [hasPane],
  );

  return (
    <Screen
      header="tab"
      title={t('common.contracts')}
      subtitle={user.courtName}
      scroll={false}
      width={hasPane ? 'wide' : 'column'}
      actions={
        user.role === 'court' ? (
          <StatusBadge tone="neutral" icon="eye" label={t('contract.readOnly')} />
        ) : (
          <Button
            compact
            icon="add"
            label={t('contracts.create')}
            disabled={!!obstacleTo.draft(user)}
            onPress={() => router.push('/contracts/new')}
          />
        )
      }
    >
      <Row grow gap="lg" align="stretch">
        <View style={styles.list}>
          <ContractList browsing={browsing} openId={openId} onOpen={open} />
        </View>
        {hasPane && (
          <View style={styles.pane}>
            <ContractPane key={openId} contractId={openId} />
          </View>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 5 }, pane: { flex: 6 } });
