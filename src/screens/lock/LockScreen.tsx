import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAccess } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { layout, space } from '@/theme';
import { askForOwner } from './ask-for-owner';

export function LockScreen({ onUnlocked }: { onUnlocked(): void }): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAccess().keeper;
  // Asked in place: on iOS an alert would open beneath the cover.
  const [isLeaving, setLeaving] = useState(false);
  const unlock = useAction(async () => {
    if (await askForOwner()) onUnlocked();
  });
  const { run } = unlock;
  useEffect(() => {
    Keyboard.dismiss();
    void run();
  }, [run]);

  return (
    <Column style={styles.column}>
      <Text tone="secondary" centered style={styles.reason}>
        {t(isLeaving ? 'settings.signOutEffect' : 'lock.locked')}
      </Text>
      {isLeaving ? (
        <>
          <Button label={t('settings.signOut')} variant="destructive" onPress={signOut} />
          <Button label={t('common.back')} variant="plain" onPress={() => setLeaving(false)} />
        </>
      ) : (
        <>
          <ActionError action={unlock} />
          <Button
            label={t('lock.unlock')}
            icon="lock-open-outline"
            busy={unlock.busy}
            onPress={run}
          />
          <Button label={t('lock.usePassword')} variant="plain" onPress={() => setLeaving(true)} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: layout.dialog },
  reason: { marginBottom: space.md },
});
