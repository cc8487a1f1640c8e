import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccess } from '@/contexts/SessionContext';
import { keyStorage } from '@/platform/key-storage';
import { Cover } from './Cover';
import { LockContext } from './lock-context';
import { LockScreen } from './LockScreen';
import { useAbsence } from './use-absence';
import { useSwitcherCover } from './use-switcher-cover';

// Beside the session, because on iOS the keychain outlives a reinstall and preferences do not.
const LOCKED_FOR = 'giaplai.locked-for';

/** Hides the app from the app switcher and, if its user wishes, from whoever picks up the phone. */
export function AppLock({ children }: PropsWithChildren): ReactNode {
  const userId = useAccess().current?.user.id;
  const [lockedFor, setLockedFor] = useState<string | null>();
  useEffect(() => {
    void keyStorage.read(LOCKED_FOR).then(setLockedFor, () => setLockedFor(null));
  }, []);
  const isOn = !!userId && userId === lockedFor;
  const { absence, welcomeBack } = useAbsence(userId);
  const isInSwitcher = useSwitcherCover();
  const isHidden = isOn && absence !== 'none';

  const setting = useMemo(
    () => ({
      isOn,
      isHidden,
      async turn(on: boolean) {
        const owner = (on && userId) || null;
        await (owner ? keyStorage.write(LOCKED_FOR, owner) : keyStorage.remove(LOCKED_FOR));
        welcomeBack();
        setLockedFor(owner);
      },
    }),
    [isOn, isHidden, userId, welcomeBack],
  );

  if (lockedFor === undefined) return null;
  const isLocked = isOn && absence === 'long';
  return (
    <LockContext value={setting}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.fill, isHidden && styles.unseen]}
      >
        {children}
      </View>
      {(isHidden || isInSwitcher) && (
        <Cover>{isLocked && <LockScreen onUnlocked={welcomeBack} />}</Cover>
      )}
    </LockContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: { opacity: 0 } });
