import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';

/** Reads the account whenever the app or the network comes back, which also renews the session. */
export function useFreshAccount(): void {
  const { refreshUser } = useSession();
  const online = useOnline();
  useEffect(() => {
    if (!online) return undefined;
    // The stored profile serves until the server answers.
    const refresh = (): void => void refreshUser().catch(() => undefined);
    refresh();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refresh(),
    );
    return () => subscription.remove();
  }, [online, refreshUser]);
}
