import type { CaseSummary } from '@giaplai/core/identity/desk';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormat } from '@/hooks/use-format';
import { useCases, type CaseView } from '@/store/desk';
import { KycBadge } from '../identity/KycBadge';

export function CaseList({ view }: { view: CaseView }): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useCases(view)}
      renderItem={(item) => <CaseRow {...item} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t(`desk.empty_${view}`)}
          message={t('desk.emptyHint')}
        />
      }
    />
  );
}

function CaseRow({
  id,
  fullName,
  email,
  method,
  status,
  checks,
  createdAt,
}: CaseSummary): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const findings = checks.every(({ outcome }) => outcome === 'passed') ? (
    <StatusBadge tone="success" label={t('desk.clean')} />
  ) : (
    <StatusBadge tone="warning" label={t('desk.doubts')} />
  );
  return (
    <ListGroup>
      <ListRow
        label={fullName}
        detail={`${email}\n${t(`kyc.${method}`)} · ${format.recent(createdAt)}`}
        value={status === 'pending' ? findings : <KycBadge status={status} />}
        onPress={() => router.push(`/desk/${id}`)}
      />
    </ListGroup>
  );
}
