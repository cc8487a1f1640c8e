import { composeEvent, type OpenedEvent } from '@giaplai/client/contracts/events';
import { faultInEvent } from '@giaplai/core/contracts/event-faults';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { refuseIf } from '@giaplai/core/errors/refusal';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionError } from '@/components/ActionError';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useDevice } from '@/contexts/SessionContext';
import { useStepAway } from '@/documents/use-uploader';
import { useOnline } from '@/hooks/use-online';
import { useSubmit } from '@/hooks/use-submit';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { ObstacleBanner } from '@/screens/contract/ObstacleBanner';
import { eventFormOf, fieldOfFault, type Proposal } from './event-form';
import { EventContent } from './EventContent';
import { EventEffect } from './EventEffect';
import { EventFields } from './EventFields';
import { useEventDraft } from './use-event-draft';

interface EventStepsProps {
  situation: Situation;
  proposal: Proposal;
  onBack?(): void;
}

/** The form, then a review of what it will do, then on to the Sign screen. */
export function EventSteps({ situation, proposal, onBack }: EventStepsProps): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const device = useDevice();
  const online = useOnline();
  const { form, keep } = useEventDraft(situation, proposal);
  const [isUploading, setUploading] = useState(false);
  const stepBack = useStepAway(isUploading, onBack);
  const [composed, setComposed] = useState<OpenedEvent | null>(null);
  const { state } = situation;
  const { id, title } = state.contract;
  const { type } = proposal;

  const review = useSubmit(
    form,
    (values) => {
      const event = composeEvent(device, state, eventFormOf(proposal, values));
      refuseIf(faultInEvent({ ...situation, now: new Date() }, event.statement));
      setComposed(event);
    },
    fieldOfFault,
  );

  if (!composed) {
    return (
      <Screen
        title={t(`eventAction.${type}`)}
        subtitle={title}
        backTo={`/contracts/${id}`}
        onBack={onBack && stepBack}
        footer={
          <>
            <ActionError action={review} />
            <Button label={t('events.review')} disabled={isUploading} onPress={review.run} />
          </>
        }
      >
        <ObstacleBanner obstacle={obstacleTo.proposeEvent(situation, type)} />
        <EventFields state={state} control={form.control} type={type} onUploading={setUploading} />
      </Screen>
    );
  }

  const { statement } = composed;
  if (state.events.some((event) => event.id === statement.eventId))
    return <Redirect href={`/contracts/${id}/events/${statement.eventId}`} />;
  const goToSign = (): void => {
    keep(composed);
    router.push(`/contracts/${id}/sign?event=${statement.eventId}`);
  };
  return (
    <Screen
      key={statement.eventId}
      title={vocabulary.eventType(type)}
      subtitle={title}
      onBack={() => setComposed(null)}
      footer={<Button label={t('events.toSign')} disabled={!online} onPress={goToSign} />}
    >
      <EventEffect statement={statement} />
      <EventContent state={state} statement={statement} opened={composed} />
    </Screen>
  );
}
