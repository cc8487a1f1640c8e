import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmedButton } from '@/screens/contract/ConfirmedButton';
import { eventStandingOf } from './event-looks';
import { ProposeButton } from './ProposeButton';

/** All that can be done about an event, other than signing it. */
export function EventActions({
  situation,
  event,
}: {
  situation: Situation;
  event: ContractEvent;
}): ReactNode {
  const { t } = useTranslation();
  const { id: eventId, contractId } = event;
  const isOpenClaim = eventStandingOf(situation.state, event) === 'open_claim';
  return (
    <>
      {(['decline', 'withdraw'] as const).map(
        (act) =>
          !obstacleTo[`${act}Event`](situation, event) && (
            <ConfirmedButton
              key={act}
              label={t(`events.${act}`)}
              question={t(`events.${act}Question`)}
              consequence={t('events.dropping')}
              task={({ api }) => api.call(commandEndpoints[`${act}Event`], { contractId, eventId })}
            />
          ),
      )}
      {event.state === 'scheduled' && !obstacleTo.proposeEvent(situation, 'call_off') && (
        <ProposeButton contractId={contractId} type="call_off" target={eventId} />
      )}
      {isOpenClaim && !obstacleTo.proposeEvent(situation, 'settlement') && (
        <ProposeButton contractId={contractId} type="settlement" target={eventId} />
      )}
      {isOpenClaim && !obstacleTo.withdrawClaim(situation, event) && (
        <ProposeButton contractId={contractId} type="claim_withdrawal" target={eventId} />
      )}
      {isOpenClaim && !obstacleTo.grantCourtAccess(situation) && (
        <Button
          variant="secondary"
          icon="library-outline"
          label={t('court.title')}
          onPress={() => router.push(`/contracts/${contractId}/court`)}
        />
      )}
    </>
  );
}
