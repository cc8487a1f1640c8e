import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useAccess } from '@/contexts/SessionContext';
import { usePalette } from '@/hooks/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { Background } from './Background';
import { RouteGuard } from './RouteGuard';

export function RootStack(): ReactNode {
  const dark = usePreferences().scheme === 'dark';
  const { background, tabBar, text, border } = usePalette();
  const { current } = useAccess();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const base = dark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, background, card: tabBar, primary: text, text, border };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ route, children }) => (
          <RouteGuard name={route.name}>{children}</RouteGuard>
        )}
      />
      {current && <Background key={current.token} />}
    </ThemeProvider>
  );
}
