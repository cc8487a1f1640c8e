import { createHttpApi } from '@giaplai/client/api/http-api';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { currentLanguage } from '@/lang/i18n';
import { AppRoot } from '@/navigation/AppRoot';
import { crashReports } from '@/platform/crash-reports';
import { deviceName } from '@/platform/device-name';
import { primitives } from '@/platform/primitives';
import { serverUrl } from '@/platform/server-url';

// It stays until the stored session has been read.
void SplashScreen.preventAutoHideAsync();
crashReports.start().catch(console.warn);

const api = createHttpApi({ baseUrl: serverUrl(), crypto: primitives, language: currentLanguage });

/** React reports a failed render past the global handler, so the error is concealed here. */
export function ErrorBoundary({ error }: ErrorBoundaryProps): never {
  throw crashReports.conceal(error);
}

export default function RootLayout(): ReactNode {
  return <AppRoot api={api} crypto={primitives} deviceName={deviceName()} />;
}
