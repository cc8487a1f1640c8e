import type { Situation } from '@giaplai/core/contracts/obstacles';
import { summaryFor } from '@giaplai/core/contracts/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Verdict } from '@/components/Verdict';
import { useStatusLook } from './ContractStatus';
import { standingLooks } from './standing';

export function ContractVerdict({
  situation: { state, actor },
}: {
  situation: Situation;
}): ReactNode {
  const { t } = useTranslation();
  const { status, title } = state.contract;
  const { label, ...look } = useStatusLook(summaryFor(state, actor));
  if (status !== 'disputed') return <Verdict {...look} title={label} subject={title} />;
  return (
    <Column gap="sm" align="center">
      <Verdict {...standingLooks.disputed} title={t('status.disputed')} subject={title} />
      <StatusBadge {...look} label={label} />
    </Column>
  );
}
