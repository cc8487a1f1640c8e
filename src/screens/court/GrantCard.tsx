import { dateInVietnam, daysAfter } from '@giaplai/core/calendar';
import { defaultGrantDays } from '@giaplai/core/contracts/commands';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { personOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { accessOf } from '@giaplai/core/contracts/readers';
import type { CourtGrant } from '@giaplai/core/contracts/records/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/use-format';
import { ConfirmedButton } from '@/screens/contract/ConfirmedButton';

export function GrantCard({
  situation,
  grant,
}: {
  situation: Situation;
  grant: CourtGrant;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, now } = situation;
  const which = { contractId: grant.contractId, grantId: grant.id };
  const isActive = grant.state === 'active';
  const access = accessOf(state, grant.courtUserId);
  const renewedUntil = dateInVietnam(daysAfter(now, defaultGrantDays));
  const granter = [
    personOf(state, grant.grantedBy)?.fullName,
    t('role.side', { side: grant.side }),
    format.date(grant.createdAt),
  ];
  return (
    <Card>
      <Text variant="listTitle" heading={3}>
        {grant.courtName}
      </Text>
      <Row wrap gap="xs">
        <StatusBadge
          tone={isActive ? 'success' : 'neutral'}
          icon={isActive ? 'eye' : 'eye-off'}
          label={t(`court.${grant.state}`, { date: format.date(grant.expiresAt) })}
        />
        {isActive && access !== 'ready' && (
          <StatusBadge tone="warning" label={t(`party.${access}`)} />
        )}
      </Row>
      <CardRow label={t('court.caseNumber')} value={grant.caseNumber} />
      <CardRow label={t('role.reviewer')} value={personOf(state, grant.courtUserId)?.fullName}>
        <Text variant="note" tone="secondary">
          {grant.reviewerEmail}
        </Text>
      </CardRow>
      <CardRow label={t('court.grantedBy')} value={granter.join(' · ')} />
      {!obstacleTo.changeGrant(situation, grant) && (
        <Column gap="sm">
          {renewedUntil > dateInVietnam(grant.expiresAt) && (
            <ConfirmedButton
              variant="secondary"
              label={t('court.renew')}
              question={t('court.renewQuestion')}
              consequence={t('court.grantConsequence', { date: format.date(renewedUntil) })}
              task={({ api }) => api.call(commandEndpoints.renewCourtAccess, which)}
            />
          )}
          <ConfirmedButton
            label={t('court.revoke')}
            question={t('court.revokeQuestion')}
            consequence={t('court.revokeConsequence')}
            task={({ api }) => api.call(commandEndpoints.revokeCourtAccess, which)}
          />
        </Column>
      )}
    </Card>
  );
}
