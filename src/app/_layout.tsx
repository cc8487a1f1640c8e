import { createHttpApi } from '@giaplai/client/api/http-api';
import { SplashScreen } from 'expo-router';
import type { ReactNode } from 'react';
import { currentLanguage } from '@/lang/i18n';
import { AppRoot } from '@/navigation/AppRoot';
import { deviceName } from '@/platform/device-name';
import { primitives } from '@/platform/primitives';
import { serverUrl } from '@/platform/server-url';

// It stays until the stored session has been read.
void SplashScreen.preventAutoHideAsync();

const api = createHttpApi({ baseUrl: serverUrl(), crypto: primitives, language: currentLanguage });

export default function RootLayout(): ReactNode {
  return <AppRoot api={api} crypto={primitives} deviceName={deviceName()} />;
}
