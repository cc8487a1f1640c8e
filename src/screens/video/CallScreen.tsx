import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { space } from '@/theme';
import { CameraGate } from '../identity/camera/CameraGate';
import { WithStanding, type StandingProps } from '../identity/WithStanding';
import { BackToIdentity } from './BackToIdentity';
import { CallRoom } from './CallRoom';

export function CallScreen(): ReactNode {
  return <WithStanding screen={Call} />;
}

function Call({ standing: { booking } }: StandingProps): ReactNode {
  const { t } = useTranslation();
  if (!booking) return <BackToIdentity />;
  const leave = (
    <Button
      variant="destructive"
      label={t('video.leave')}
      onPress={() => goBack('/identity/video')}
    />
  );
  return (
    <CameraGate>
      <Screen title={t('video.title')} backTo="/identity/video" scroll={false} footer={leave}>
        <CallRoom sessionId={booking.sessionId} style={{ flex: 1, marginBottom: space.md }} />
      </Screen>
    </CameraGate>
  );
}
