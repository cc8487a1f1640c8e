import { registerGroupSchema } from '@giaplai/core/organisations/register';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useRegister } from '@/store/organisations';
import { ExportRegisterButton } from './ExportRegisterButton';
import { RegisterRow } from './RegisterRow';
import { useGroupName } from './use-group-name';

export function RegisterListScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, group } = useLocalSearchParams<{ id: string; group?: string }>();
  const filter = { organisationId: id, group: registerGroupSchema.safeParse(group).data };
  const list = useRegister(filter);
  const title = useGroupName(filter.group);
  return (
    <Screen
      title={title}
      subtitle={t('register.title')}
      backTo={`/organisations/${id}/register`}
      scroll={false}
      actions={<ExportRegisterButton {...filter} />}
    >
      <PagedList
        list={list}
        renderItem={(entry) => <RegisterRow entry={entry} />}
        empty={<EmptyState icon="book-outline" title={t('register.none')} />}
      />
    </Screen>
  );
}
