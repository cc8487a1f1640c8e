import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

/** Unlike a redirect, it returns to the Identity screen that is open already. */
export function BackToIdentity(): ReactNode {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) router.dismissTo('/identity');
  }, [focused]);
  return null;
}
