import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { CameraGate } from '@/screens/identity/camera/CameraGate';
import { Scanner } from './Scanner';

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const heading = { title: t('verify.scan'), backTo: '/verify' } as const;
  return (
    <CameraGate {...heading} reason={t('verify.cameraWhy')}>
      <Screen {...heading} width="narrow">
        <Scanner />
      </Screen>
    </CameraGate>
  );
}
