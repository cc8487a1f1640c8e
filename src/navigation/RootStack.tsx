import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { usePreferences } from '@/contexts/PreferencesContext';
import { SessionStore, useAccess } from '@/contexts/SessionContext';
import { usePalette } from '@/hooks/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useCrashConsent } from '@/session/use-crash-consent';
import { deferred } from './deferred';
import { RouteGuard } from './RouteGuard';
import { ScreenBoundary } from './ScreenBoundary';

const Background = deferred('Background');

export function RootStack(): ReactNode {
  const dark = usePreferences().scheme === 'dark';
  const { background, tabBar, text, border } = usePalette();
  const { current } = useAccess();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const base = dark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background, card: tabBar, primary: text, text, border };
  useCrashConsent();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, children }) => (
          <RouteGuard name={route.name}>
            <ScreenBoundary>
              <SessionStore>{children}</SessionStore>
            </ScreenBoundary>
          </RouteGuard>
        )}
      />
      <SessionStore>{current && <Background key={current.token} />}</SessionStore>
    </ThemeProvider>
  );
}
