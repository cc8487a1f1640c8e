import type { ChainAnchor } from '@giaplai/core/contracts/records/anchor';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { anchorLooks } from '@/screens/proof/looks';

export function ProofRow({
  anchor: { id, contractId, status },
}: {
  anchor: ChainAnchor;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="cube-outline"
      label={t('contract.proof')}
      value={<StatusBadge {...anchorLooks[status]} label={t(`anchorStatus.${status}`)} />}
      onPress={() => router.push(`/contracts/${contractId}/proof?anchor=${id}`)}
    />
  );
}
