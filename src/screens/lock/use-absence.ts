import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

/** Long enough to fetch a code from the mail, or to pick a file. */
const GRACE_MS = 60_000;

type Absence = 'none' | 'underWay' | 'long';

/** A start with a stored session counts as a long absence, and a sign-in ends one. */
export function useAbsence(userId: string | undefined): { absence: Absence; welcomeBack(): void } {
  const [absence, setAbsence] = useState<Absence>('long');
  const [lastUserId, setLastUserId] = useState(userId);
  if (userId !== lastUserId) {
    setLastUserId(userId);
    setAbsence('none');
  }

  const leftAt = useRef<number | null>(null);
  useEffect(() => {
    const become = (next: Absence): void => setAbsence((now) => (now === 'long' ? now : next));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') {
        leftAt.current ??= Date.now();
        become('underWay');
      } else if (state === 'active' && leftAt.current !== null) {
        const awayMs = Date.now() - leftAt.current;
        leftAt.current = null;
        become(awayMs >= 0 && awayMs < GRACE_MS ? 'none' : 'long');
      }
    });
    return () => subscription.remove();
  }, []);

  const welcomeBack = useCallback(() => {
    // Android's passcode screen itself sends the app to the background.
    leftAt.current = null;
    setAbsence('none');
  }, []);
  return { absence, welcomeBack };
}
