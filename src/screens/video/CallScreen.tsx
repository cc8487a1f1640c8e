import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { useFormat } from '@/hooks/use-format';
import { space } from '@/theme';
import { CameraGate } from '../identity/camera/CameraGate';
import { WithStanding, type StandingProps } from '../identity/WithStanding';
import { BackToIdentity } from './BackToIdentity';
import { CallRoom } from './CallRoom';

const toBooking = (): void => goBack('/identity/video');

export function CallScreen(): ReactNode {
  return <WithStanding screen={Call} />;
}

function Call({ standing: { booking } }: StandingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!booking) return <BackToIdentity />;
  if (booking.room === 'early')
    return (
      <Screen title={t('video.title')} backTo="/identity/video">
        <EmptyState
          icon="time-outline"
          title={t('video.notYet')}
          message={format.error('call_not_open')}
          action={{ label: t('video.seeBooking'), variant: 'secondary', onPress: toBooking }}
        />
      </Screen>
    );
  const leave = <Button variant="destructive" label={t('video.leave')} onPress={toBooking} />;
  return (
    <CameraGate>
      <Screen title={t('video.title')} backTo="/identity/video" scroll={false} footer={leave}>
        <CallRoom sessionId={booking.sessionId} style={{ flex: 1, marginBottom: space.md }} />
      </Screen>
    </CameraGate>
  );
}
