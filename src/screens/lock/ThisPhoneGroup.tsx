import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionError } from '@/components/ActionError';
import { ListGroup } from '@/components/ListGroup';
import { Column } from '@/components/Stack';
import { Switch } from '@/components/Switch';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { crashReports } from '@/platform/crash-reports';
import { space } from '@/theme';
import { askForOwner } from './ask-for-owner';
import { LockContext } from './lock-context';

export function ThisPhoneGroup(): ReactNode {
  const { t } = useTranslation();
  const lock = use(LockContext);
  const { user } = useSession();
  const { crashReportConsents, choose } = usePreferences();
  const [lacksPasscode, setLacksPasscode] = useState(false);

  const locking = useAction(async (on: boolean) => {
    const lacks = on && (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
    setLacksPasscode(lacks);
    if (!on || (!lacks && (await askForOwner()))) await lock?.turn(on);
  });
  const agreeToReports = (agreed: boolean): void => {
    const agreedAt = agreed ? new Date().toISOString() : undefined;
    choose({ crashReportConsents: { ...crashReportConsents, [user.id]: agreedAt } });
  };

  return (
    <ListGroup title={t('lock.thisPhone')}>
      <Column style={styles.row}>
        <Switch
          label={t('lock.setting')}
          hint={t('lock.settingHint')}
          error={lacksPasscode ? t('lock.noPasscode') : undefined}
          value={!!lock?.isOn}
          onChange={locking.run}
        />
        <ActionError action={locking} />
      </Column>
      {crashReports.isBuiltIn() && (
        <Column style={styles.row}>
          <Switch
            label={t('lock.crashReports')}
            hint={t('lock.crashReportsHint')}
            value={!!crashReportConsents?.[user.id]}
            onChange={agreeToReports}
          />
        </Column>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
