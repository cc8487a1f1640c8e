import { formatPhone } from '@giaplai/core/identity/phone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useSession } from '@/contexts/SessionContext';
import { KycBadge } from '@/screens/identity/KycBadge';
import { radius, space } from '@/theme';
import { useSmsOffer } from '../identity/use-sms-offer';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const hasPhoneRow = (useSmsOffer() && user.role === 'party') || user.phone !== null;
  return (
    <ListGroup>
      <Touchable
        accessibilityHint={t('settings.profile')}
        onPress={() => router.push('/account/profile')}
        style={styles.profile}
      >
        <Avatar name={user.fullName} size={52} />
        <Column gap="xxs" grow>
          <Text variant="section">{user.fullName}</Text>
          <Text variant="note" tone="secondary">
            {user.email}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Touchable>
      {user.role === 'party' && (
        <ListRow
          icon="id-card-outline"
          label={t('settings.identity')}
          value={<KycBadge status={user.kycStatus} />}
          onPress={() => router.push('/identity')}
        />
      )}
      {hasPhoneRow && (
        <ListRow
          icon="call-outline"
          label={t('phone.title')}
          value={user.phone ? formatPhone(user.phone) : t('phone.none')}
          onPress={() => router.push('/identity/phone')}
        />
      )}
      {user.role === 'court' && (
        <ListRow icon="business-outline" label={t('settings.court')} detail={user.courtName} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.group,
  },
});
