import Ionicons from '@expo/vector-icons/Ionicons';
import type { Visitor } from '@giaplai/client/accounts/session';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { ConfirmProvider } from '@/contexts/ConfirmContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { SessionProvider } from '@/contexts/SessionContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { DocumentEngineHost } from '@/documents/engine/DocumentEngineHost';
import { connection } from '@/platform/connection';
import { AppLock } from '@/screens/lock/AppLock';
import { GestureRoot } from './GestureRoot';
import { RootStack } from './RootStack';

export function AppRoot(visitor: Visitor): ReactNode {
  useFonts(Ionicons.font);
  useEffect(() => connection.watch(), []);
  return (
    <GestureRoot>
      <PreferencesProvider>
        <SessionProvider visitor={visitor}>
          <ToastProvider>
            <ConfirmProvider>
              <AppLock>
                <RootStack />
              </AppLock>
            </ConfirmProvider>
          </ToastProvider>
        </SessionProvider>
      </PreferencesProvider>
      <DocumentEngineHost />
    </GestureRoot>
  );
}
