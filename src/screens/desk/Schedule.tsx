import type { DeskSlot } from '@giaplai/core/identity/desk';
import { deskEndpoints } from '@giaplai/core/identity/desk-endpoints';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useFormat } from '@/hooks/use-format';
import { useDeskPolling, useOwnSlotsQuery } from '@/store/desk';
import { signalChange, useLive } from '@/store/feed-signals';
import { byDay } from '../video/by-day';
import { HoursSheet } from './HoursSheet';

export function Schedule(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOffering, setOffering] = useState(false);
  const { data, error, refetch } = useLive('desk', useOwnSlotsQuery(undefined, useDeskPolling()));
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  const offer = {
    icon: 'add',
    label: t('desk.offerTimes'),
    onPress: () => setOffering(true),
  } as const;
  return (
    <>
      {data.length > 0 ? (
        <Button variant="secondary" {...offer} />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('desk.noSlots')}
          message={t('desk.noSlotsHint')}
          action={offer}
        />
      )}
      {byDay(data).map(({ date, slots }) => (
        <ListGroup key={date} title={format.date(date)}>
          {slots.map((slot) => (
            <SlotRow key={slot.id} {...slot} />
          ))}
        </ListGroup>
      ))}
      <HoursSheet visible={isOffering} onClose={() => setOffering(false)} />
    </>
  );
}

function SlotRow({ id: slotId, startsAt, endsAt, sessionId, fullName }: DeskSlot): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { api } = useDevice();
  async function remove(): Promise<void> {
    const question = {
      title: t('desk.callOffTitle', { name: fullName }),
      message: t('desk.callOffMessage'),
      confirmLabel: t('video.cancel'),
      cancelLabel: t('video.keep'),
      destructive: true,
    };
    if (sessionId && !(await confirm(question))) return;
    await api.call(deskEndpoints.removeSlot, { slotId }).catch(toast.error);
    signalChange('desk');
  }
  return (
    <ListRow
      icon={sessionId ? 'videocam' : 'time-outline'}
      label={`${format.time(startsAt)}–${format.time(endsAt)}`}
      value={fullName ?? t('desk.free')}
      onPress={sessionId ? () => router.push(`/desk/${sessionId}`) : undefined}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="plain"
          tone="secondary"
          label={t('desk.removeSlot', { time: format.dateTime(startsAt) })}
          onPress={remove}
        />
      }
    />
  );
}
