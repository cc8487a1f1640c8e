import type { User } from '@giaplai/core/accounts/user';
import { router, useIsFocused, useNavigation, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAccess } from '@/contexts/SessionContext';
import { returnLink } from '@/platform/return-link';
import type { SessionState } from '@/session/session-keeper';

type Audience = 'anyone' | 'signedOut' | 'locked' | 'signedIn';

/** By a route's first segment. Any route not named here needs a signed-in user. */
const audiences: Partial<Record<string, Audience>> = {
  'sign-in': 'signedOut',
  'sign-up': 'signedOut',
  unlock: 'locked',
  verify: 'anyone',
  check: 'anyone',
  info: 'anyone',
  '+not-found': 'anyone',
};

function standingOf({ current, locked }: SessionState): Audience {
  if (current) return 'signedIn';
  return locked ? 'locked' : 'signedOut';
}

function landingFor({ role, kycStatus }: User): string {
  return role === 'party' && kycStatus !== 'verified' ? '/identity' : '/';
}

export function RouteGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const access = useAccess();
  const standing = standingOf(access);
  const [openedAs] = useState(standing);
  const focused = useIsFocused();
  const audience = audiences[name.replace(/\/.*/, '')] ?? 'signedIn';
  if (audience === 'anyone' || audience === standing) return children;
  // The next user must not be led to the screen from which the last one signed out.
  const wasLeft = openedAs === 'signedIn' && access.ending === 'signedOut';
  return focused && <Detour comeBack={audience === 'signedIn' && !wasLeft} />;
}

function Detour({ comeBack }: { comeBack: boolean }): ReactNode {
  const { current, locked } = useAccess();
  const navigation = useNavigation();
  const href = useUnstableGlobalHref();
  const leave = useEffectEvent(() => {
    // The screens beneath are dropped, not returned to: each would start a detour of its own.
    navigation.dispatch((stack) => ({
      type: 'RESET',
      payload: { ...stack, index: 0, routes: stack.routes.slice(-1) },
    }));
    if (current) {
      router.replace(returnLink.get() ?? landingFor(current.user));
      returnLink.set(null);
    } else {
      if (comeBack && href !== '/') returnLink.set(href);
      router.replace(locked ? '/unlock' : '/sign-in');
    }
  });
  useEffect(() => {
    // The router reports the new address only after this effect.
    const timer = setTimeout(() => leave());
    return () => clearTimeout(timer);
  }, []);
  return null;
}
