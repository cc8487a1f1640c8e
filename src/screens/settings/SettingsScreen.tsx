import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSession } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/use-sign-out';
import { InfoGroup } from '../info/InfoGroup';
import { ThisPhoneGroup } from '../lock/ThisPhoneGroup';
import { OrganisationsGroup } from '../organisation/OrganisationsGroup';
import { PrivacyGroup } from '../privacy/PrivacyGroup';
import { AccountGroup } from './AccountGroup';
import { AppearanceGroup } from './AppearanceGroup';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();
  return (
    <Screen title={t('common.settings')} header="tab" grouped>
      <AccountGroup />
      {user.role === 'party' && <OrganisationsGroup />}
      <ListGroup title={t('settings.security')}>
        <ListRow
          icon="finger-print-outline"
          label={t('settings.fingerprint')}
          onPress={() => router.push('/account/fingerprint')}
        />
        <ListRow
          icon="lock-closed-outline"
          label={t('settings.changePassword')}
          onPress={() => router.push('/account/password')}
        />
        <ListRow
          icon="key-outline"
          label={t('settings.newRecoveryCode')}
          onPress={() => router.push('/account/recovery-code')}
        />
        <ListRow
          icon="phone-portrait-outline"
          label={t('settings.devices')}
          onPress={() => router.push('/account/devices')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          label={t('common.verifyContract')}
          onPress={() => router.push('/verify')}
        />
      </ListGroup>
      <ThisPhoneGroup />
      <AppearanceGroup />
      {user.role === 'party' && <PrivacyGroup />}
      <InfoGroup />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          destructive
          onPress={signOut}
        />
      </ListGroup>
      <Text variant="small" tone="secondary" centered>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
