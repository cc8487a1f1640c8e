import { useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Platform } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen, type ScreenProps } from '@/components/Screen';

interface CameraGateProps extends Partial<Pick<ScreenProps, 'title' | 'backTo' | 'children'>> {
  reason?: string;
}

/** Asks for the camera, and explains what to do for as long as it is refused. */
export function CameraGate({ children, reason, ...heading }: CameraGateProps): ReactNode {
  const { t } = useTranslation();
  const why = reason ?? t('identity.cameraWhy');
  const [permission, ask, recheck] = useCameraPermissions({ get: false, request: true });
  const isRefused = permission?.granted === false;
  useEffect(() => {
    if (!isRefused) return undefined;
    const returning = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void recheck(),
    );
    return () => returning.remove();
  }, [isRefused, recheck]);
  if (permission?.granted) return children;

  // A page can neither open the browser's settings nor tell whether it may ask again.
  const remedy =
    Platform.OS === 'web'
      ? { advice: t('identity.cameraInBrowser'), label: t('common.retry'), onPress: ask }
      : permission?.canAskAgain
        ? { advice: '', label: t('identity.allowCamera'), onPress: ask }
        : {
            advice: t('identity.cameraInSettings'),
            label: t('identity.openSettings'),
            onPress: openSettings,
          };
  const { advice, ...action } = remedy;
  return (
    <Screen title={t('identity.title')} backTo="/identity" width="narrow" {...heading}>
      {isRefused ? (
        <EmptyState
          icon="camera-outline"
          title={t('identity.cameraTitle')}
          message={`${why} ${advice}`}
          action={action}
        />
      ) : (
        <LoadingState label={why} />
      )}
    </Screen>
  );
}
