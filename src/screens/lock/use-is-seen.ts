import { useIsFocused } from 'expo-router';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { LockContext } from './lock-context';

/** False in the background, and under the lock's cover or another screen. */
export function useIsSeen(): boolean {
  const isFocused = useIsFocused();
  const lock = use(LockContext);
  const [appState, setAppState] = useState(() => AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return isFocused && appState !== 'background' && !lock?.isHidden;
}
