import type { ContractSummary } from '@giaplai/core/contracts/summary';
import { standingOf } from '@giaplai/core/contracts/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/StatusBadge';
import { standingLooks, type Look } from './standing';

export function useStatusLook(contract: ContractSummary): Look & { label: string } {
  const { t } = useTranslation();
  const standing = standingOf(contract);
  const tally = standing === 'signing' ? ` (${contract.signedCount}/${contract.signerCount})` : '';
  return { ...standingLooks[standing], label: t(`status.${standing}`) + tally };
}

/** One badge, or two during a dispute. They belong in a row that wraps. */
export function ContractStatus({ contract }: { contract: ContractSummary }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {contract.status === 'disputed' && (
        <StatusBadge {...standingLooks.disputed} label={t('status.disputed')} />
      )}
      <StatusBadge {...useStatusLook(contract)} />
    </>
  );
}
