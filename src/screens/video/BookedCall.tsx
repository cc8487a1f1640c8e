import type { KycStanding } from '@giaplai/core/identity/endpoints';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Verdict } from '@/components/Verdict';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

interface BookedCallProps {
  booking: NonNullable<KycStanding['booking']>;
  onMove(): void;
  refetch(): Promise<unknown>;
}

export function BookedCall({
  booking: { slot, room },
  onMove,
  refetch,
}: BookedCallProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const { api } = useDevice();
  const cancel = useAction(async () => {
    const answers = { confirmLabel: t('video.cancel'), cancelLabel: t('video.keep') };
    if (!(await confirm({ title: t('video.cancelTitle'), destructive: true, ...answers }))) return;
    await api.call(videoEndpoints.cancel, {});
    await refetch();
    router.dismissTo('/identity');
  });
  const isOver = room === 'closed';
  const join = (
    <Button
      icon="videocam"
      label={t('video.join')}
      disabled={room === 'early'}
      hint={room === 'early' ? format.error('call_not_open') : null}
      onPress={() => router.push('/identity/call')}
    />
  );
  return (
    <Screen title={t('video.title')} backTo="/identity" width="narrow" footer={!isOver && join}>
      <Verdict
        title={t(isOver ? 'video.missed' : 'video.booked')}
        tone={isOver ? 'warning' : 'primary'}
        icon="calendar"
        subject={`${format.dateTime(slot.startsAt)}\n(${t('common.vietnamTime')})`}
      />
      <Text tone="secondary" centered>
        {t('video.intro')}
      </Text>
      <ListGroup>
        <ListRow icon="time-outline" label={t('video.move')} onPress={onMove} />
        <ListRow
          icon="close-circle-outline"
          label={t('video.cancel')}
          destructive
          disabled={cancel.busy}
          onPress={cancel.run}
        />
      </ListGroup>
      <ActionError action={cancel} />
    </Screen>
  );
}
