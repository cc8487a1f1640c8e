import type { Slot } from '@giaplai/core/identity/video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useLive } from '@/store/feed-signals';
import { useFreeSlotsQuery } from '@/store/identity';
import { byDay } from './by-day';
import { TimeGrid } from './TimeGrid';

interface SlotPickerProps {
  isMoving?: boolean;
  onPick(slot: Slot): Promise<void>;
  onBack?(): void;
}

export function SlotPicker({ isMoving, onPick, onBack }: SlotPickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, error, refetch, isFetching } = useLive('slots', useFreeSlotsQuery(undefined));
  const [date, setDate] = useState('');
  const [startsAt, setStartsAt] = useState('');
  const pick = useAction(onPick);
  const days = byDay(data ?? []);
  const day = days.find((candidate) => candidate.date === date) ?? days[0];
  const frame = { title: t('video.title'), backTo: '/identity', width: 'narrow', onBack } as const;

  if (!data)
    return (
      <Screen {...frame}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  if (!day) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="calendar-outline"
          title={t('video.noSlots')}
          message={t('video.noSlotsHint')}
          action={{
            variant: 'secondary',
            label: t('video.lookAgain'),
            busy: isFetching,
            onPress: refetch,
          }}
        />
      </Screen>
    );
  }

  const chosen = day.slots.find((slot) => slot.startsAt === startsAt);
  const footer = (
    <>
      <ActionError action={pick} />
      <Button
        label={
          isMoving && chosen
            ? t('video.moveTo', { time: format.dateTime(startsAt) })
            : t('common.continue')
        }
        hint={chosen ? null : t('video.chooseFirst')}
        disabled={!chosen}
        busy={pick.busy}
        onPress={() => chosen && pick.run(chosen)}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer} onRefresh={refetch}>
      <Text tone="secondary">{t('video.intro')}</Text>
      <Segments
        label={t('video.day')}
        options={days.map(({ date: value }) => ({ value, label: format.date(value) }))}
        value={day.date}
        onChange={setDate}
      />
      <TimeGrid
        times={day.slots.map((slot) => slot.startsAt)}
        value={startsAt}
        onChange={setStartsAt}
      />
    </Screen>
  );
}
