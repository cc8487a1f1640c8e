import type { Visitor } from '@giaplai/client/accounts/session';
import type { Device } from '@giaplai/client/device';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { otherTabs } from '@/platform/other-tabs';
import { SessionKeeper, type OpenSession, type SessionState } from '@/session/session-keeper';

type Access = SessionState & { keeper: SessionKeeper };

const SessionContext = createContext<Access | null>(null);

export function SessionProvider({
  visitor,
  children,
}: PropsWithChildren<{ visitor: Visitor }>): ReactNode {
  const [keeper] = useState(() => new SessionKeeper(visitor));
  const state = useSyncExternalStore(keeper.subscribe, keeper.getState);
  const access = useMemo(() => state && { ...state, keeper }, [state, keeper]);
  useEffect(() => {
    keeper.restore().catch(console.warn);
    return otherTabs.onSignOut((userId) => void keeper.leave(userId).catch(console.warn));
  }, [keeper]);
  return access && <SessionContext value={access}>{children}</SessionContext>;
}

/** Around each screen and not the whole app, so that signing in does not remount the navigator. */
export function SessionStore({ children }: PropsWithChildren): ReactNode {
  const { current } = useAccess();
  return current ? <StoreProvider store={current.store}>{children}</StoreProvider> : children;
}

/** For screens that also show when nobody is signed in. */
export function useAccess(): Access {
  const access = use(SessionContext);
  if (!access) throw new Error('useAccess needs a SessionProvider');
  return access;
}

/** The server without a token, and this device's crypto. */
export function useVisitor(): Visitor {
  return useAccess().keeper.visitor;
}

export function useSession(): Pick<OpenSession, 'token' | 'user' | 'seed' | 'device'> &
  Pick<SessionKeeper, 'setUser' | 'refreshUser' | 'signOut'> {
  const { current, keeper } = useAccess();
  if (!current) throw new Error('Nobody is signed in');
  const { setUser, refreshUser, signOut } = keeper;
  return { ...current, setUser, refreshUser, signOut };
}

export function useDevice(): Device {
  return useSession().device;
}
