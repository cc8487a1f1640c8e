import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { FormText } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { LoadingState } from '@/components/LoadingState';
import { useDevice } from '@/contexts/SessionContext';
import { useSubmit } from '@/hooks/use-submit';
import { useCourtAccountsQuery } from '@/store/desk';
import { CourtGroup } from './CourtGroup';

export function Courts(): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const { data: courts, error, refetch } = useCourtAccountsQuery(undefined);
  const [isAdding, setAdding] = useState(false);
  const form = useForm({
    resolver: zodResolver(deskEndpoints.addCourt.input),
    defaultValues: { name: '' },
  });
  const submit = useSubmit(form, async (court) => {
    await api.call(deskEndpoints.addCourt, court);
    await refetch();
    setAdding(false);
    form.reset();
  });
  if (!courts) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const add = { icon: 'add', label: t('desk.addCourt'), onPress: () => setAdding(true) } as const;
  return (
    <>
      {courts.length > 0 ? (
        <Button variant="secondary" {...add} />
      ) : (
        <EmptyState
          icon="business-outline"
          title={t('desk.noCourts')}
          message={t('desk.noCourtsHint')}
          action={add}
        />
      )}
      {courts.map((court) => (
        <CourtGroup key={court.id} court={court} refetch={refetch} />
      ))}
      <FormSheet
        title={add.label}
        submitLabel={t('common.save')}
        submit={submit}
        visible={isAdding}
        onClose={() => setAdding(false)}
      >
        <FormText
          control={form.control}
          name="name"
          label={t('desk.courtName')}
          onSubmitEditing={submit.run}
        />
      </FormSheet>
    </>
  );
}
