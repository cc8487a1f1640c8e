import { formatPhone } from '@giaplai/core/identity/phone';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useSession } from '@/contexts/SessionContext';
import { KycBadge } from './KycBadge';
import { useSmsOffer } from './use-sms-offer';

/** A party's rows in Settings. */
export function IdentityGroup(): ReactNode {
  const { t } = useTranslation();
  const { kycStatus, phone } = useSession().user;
  const hasPhoneRow = useSmsOffer() || !!phone;
  return (
    <ListGroup>
      <ListRow
        icon="id-card-outline"
        label={t('settings.identity')}
        value={<KycBadge status={kycStatus} />}
        onPress={() => router.push('/identity')}
      />
      {hasPhoneRow && (
        <ListRow
          icon="call-outline"
          label={t('phone.title')}
          value={phone ? formatPhone(phone) : t('phone.none')}
          onPress={() => router.push('/identity/phone')}
        />
      )}
    </ListGroup>
  );
}
