import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

/** Answers whether the app has to draw a cover itself. */
export function useSwitcherCover(): boolean {
  const [isCovered, setCovered] = useState(false);
  useEffect(() => {
    // Android takes its picture before the app hears that it has left, so pictures are forbidden.
    if (Platform.OS === 'android') return void preventScreenCaptureAsync().catch(console.warn);
    // The blur is there even while JavaScript is busy.
    enableAppSwitcherProtectionAsync(1).catch(console.warn);
    const subscription = AppState.addEventListener('change', (state) =>
      setCovered(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isCovered;
}
