import type { KycStanding } from '@giaplai/core/identity/endpoints';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { Verdict } from '@/components/Verdict';
import { useSession } from '@/contexts/SessionContext';
import { useFormat } from '@/hooks/use-format';
import { kycLooks } from './KycBadge';
import { StandingDetails } from './StandingDetails';
import { useLeaveOnceVerified } from './use-leave-once-verified';
import { WithStanding, type StandingProps } from './WithStanding';

function mayStartEkyc({ kycStatus, session }: KycStanding): boolean {
  return kycStatus !== 'verified' && (session?.awaiting ?? 'call') === 'call';
}

export function IdentityScreen(): ReactNode {
  return <WithStanding screen={Status} />;
}

function Status({ standing, refetch }: StandingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { user } = useSession();
  useLeaveOnceVerified();
  const { kycStatus, kycMethod, booking } = standing;
  const footer = mayStartEkyc(standing) ? (
    <>
      <Button
        label={t(kycStatus === 'rejected' ? 'common.retry' : 'identity.start')}
        onPress={() => router.push('/identity/capture')}
      />
      <Button variant="plain" label={t('identity.later')} onPress={() => goBack()} />
    </>
  ) : (
    <Button
      variant="secondary"
      label={t('identity.toContracts')}
      onPress={() => router.dismissTo('/')}
    />
  );
  return (
    <Screen
      title={t('identity.title')}
      header="close"
      width="narrow"
      footer={footer}
      onRefresh={refetch}
    >
      <Verdict title={t(`kyc.${kycStatus}`)} subject={user.fullName} {...kycLooks[kycStatus]} />
      <StandingDetails standing={standing} />
      {kycMethod !== 'video' && (
        <ListGroup>
          <ListRow
            icon="videocam-outline"
            label={t(booking ? 'video.yourCall' : 'video.book')}
            detail={booking ? format.dateTime(booking.slot.startsAt) : t('video.bookDetail')}
            onPress={() => router.push('/identity/video')}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
