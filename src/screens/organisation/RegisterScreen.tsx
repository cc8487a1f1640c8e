import {
  concernSchema,
  registerStandingSchema,
  type RegisterGroup,
} from '@giaplai/core/organisations/register';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useOwnOrganisations, useRegisterTotals } from '@/store/organisations';
import { ExportRegisterButton } from './ExportRegisterButton';
import { Pending } from './Pending';
import { TotalRow } from './TotalRow';

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const name = useOwnOrganisations()?.find((own) => own.id === id)?.name;
  const totals = useRegisterTotals(id);
  const rowsOf = (groups: RegisterGroup[]): ReactNode[] =>
    groups
      .flatMap((group) => totals.data?.find((total) => total.group === group) ?? [])
      .map((total) => <TotalRow key={total.group} organisationId={id} total={total} />);
  const concerns = rowsOf(concernSchema.options);
  const standings = rowsOf(registerStandingSchema.options);
  return (
    <Screen
      title={t('register.title')}
      subtitle={name}
      backTo={`/organisations/${id}`}
      grouped
      onRefresh={totals.refetch}
      actions={standings.length > 0 && <ExportRegisterButton organisationId={id} />}
    >
      <Pending answer={totals} />
      {totals.data?.length === 0 && (
        <EmptyState
          icon="book-outline"
          title={t('register.none')}
          message={t('register.noneHint')}
        />
      )}
      {standings.length > 0 && (
        <ListGroup>
          <ListRow
            icon="list-outline"
            label={t('register.all')}
            onPress={() => router.push(`/organisations/${id}/contracts`)}
          />
        </ListGroup>
      )}
      {concerns.length > 0 && <ListGroup title={t('register.attention')}>{concerns}</ListGroup>}
      {standings.length > 0 && <ListGroup title={t('register.byStatus')}>{standings}</ListGroup>}
    </Screen>
  );
}
