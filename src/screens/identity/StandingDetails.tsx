import { identityEndpoints, type KycStanding } from '@giaplai/core/identity/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { LoadingState } from '@/components/LoadingState';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useDevice } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { signalChange } from '@/store/feed-signals';
import { RejectionBanner } from './RejectionBanner';

export function StandingDetails({ standing }: { standing: KycStanding }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kycMethod, kycVerifiedAt, session, controller } = standing;
  if (kycMethod) {
    return (
      <Column>
        <Card>
          <CardRow label={t('identity.method')} value={t(`kyc.${kycMethod}`)} />
          <CardRow label={t('identity.checkedBy')} value={controller} />
          <CardRow
            label={t('identity.checkedOn')}
            value={kycVerifiedAt && format.date(kycVerifiedAt)}
          />
        </Card>
        <Text variant="note" tone="secondary">
          {t('identity.whoSees')}
        </Text>
        {session?.method === 'video' && (
          <RejectionBanner session={session} title={t('kyc.video')} />
        )}
      </Column>
    );
  }
  if (session?.awaiting === 'checks') return <LoadingState label={t('identity.awaiting_checks')} />;
  if (session?.awaiting === 'operator') return <UnderReview sessionId={session.id} />;
  if (session?.awaiting === 'call') return <Banner message={t('identity.awaiting_call')} />;
  if (session?.status === 'rejected') return <RejectionBanner session={session} />;
  return (
    <Column gap="lg">
      <Text tone="secondary" centered>
        {t('identity.why')}
      </Text>
      <ListGroup>
        <ListRow
          icon="id-card-outline"
          label={t('identity.stepCard')}
          detail={t('identity.stepCardDetail')}
        />
        <ListRow
          icon="happy-outline"
          label={t('identity.liveness')}
          detail={t('identity.stepLivenessDetail')}
        />
      </ListGroup>
    </Column>
  );
}

function UnderReview({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const confirm = useConfirm();
  const label = t('identity.withdraw');
  const withdraw = useAction(async () => {
    const question = { title: t('identity.withdrawTitle'), message: t('identity.withdrawMessage') };
    if (!(await confirm({ ...question, confirmLabel: label, destructive: true }))) return;
    await api.call(identityEndpoints.withdraw, { sessionId });
    signalChange('identity');
  });
  return (
    <Column>
      <Banner
        message={t('identity.awaiting_operator')}
        action={{ label, busy: withdraw.busy, onPress: withdraw.run }}
      />
      <ActionError action={withdraw} />
    </Column>
  );
}
