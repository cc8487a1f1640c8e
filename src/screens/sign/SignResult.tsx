import { nameOf, signersOf } from '@giaplai/core/contracts/lookups';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import { summaryFor } from '@giaplai/core/contracts/summary';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CardRow } from '@/components/CardRow';
import { ListGroup } from '@/components/ListGroup';
import { goBack } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { Verdict } from '@/components/Verdict';
import { useVocabulary } from '@/hooks/use-vocabulary';
import { ContractStatus } from '@/screens/contract/ContractStatus';
import { ProofRow } from '@/screens/contract/ProofRow';
import { SignatureRows } from '@/screens/contract/SignatureRows';
import { yetToSign } from '@/screens/events/event-facts';
import { EventStatus } from '@/screens/events/EventRow';
import { hasSignedPdf } from '@/screens/export/save-signed-pdf';
import { eventDraftsSlice } from '@/store/event-drafts';
import { useAppDispatch } from '@/store/hooks';
import { SignedPdfButton } from './SignedPdfButton';
import { SignFrame } from './SignFrame';

export function SignResult({
  situation: { state, actor },
  signature,
}: {
  situation: Situation;
  signature: Signature;
}): ReactNode {
  const { t } = useTranslation();
  const vocabulary = useVocabulary();
  const dispatch = useAppDispatch();
  const { contract } = state;
  const { eventId } = signature;
  useEffect(() => {
    if (eventId) dispatch(eventDraftsSlice.actions.signed(eventId));
  }, [dispatch, eventId]);

  const event = state.events.find(({ id }) => id === eventId);
  const anchor = state.anchors.find((candidate) => candidate.eventId === eventId);
  const awaited = event
    ? yetToSign(state, event)
    : signersOf(state).filter(({ signedAt }) => !signedAt && contract.baseStatus === 'signing');
  // Signing ends the negotiation, so its screens are not the place to return to.
  const path = `/contracts/${contract.id}` as const;
  const leave = (): void => (event ? goBack(path) : router.dismissTo(path));
  return (
    <SignFrame
      contract={contract}
      subtitle={event && contract.title}
      width="narrow"
      footer={
        <>
          {!event && hasSignedPdf(state) && <SignedPdfButton state={state} />}
          <Button label={t('common.done')} onPress={leave} />
        </>
      }
    >
      <Verdict
        tone="success"
        title={t(signature.certificate ? 'certificate.signed' : 'sign.signed')}
        subject={event ? vocabulary.eventType(event.type) : contract.title}
      />
      <Column gap="sm">
        <Card>
          <CardRow label={t('sign.outcome')}>
            <Row wrap gap="xs">
              {event ? (
                <EventStatus state={state} event={event} />
              ) : (
                <ContractStatus contract={summaryFor(state, actor)} />
              )}
            </Row>
          </CardRow>
          <CardRow
            label={t('events.waitingFor')}
            value={awaited.map((signer) => nameOf(state, signer)).join(', ')}
          />
        </Card>
        {anchor && (
          <ListGroup>
            <ProofRow anchor={anchor} />
          </ListGroup>
        )}
        <Card>
          <SignatureRows state={state} signature={signature} />
        </Card>
      </Column>
    </SignFrame>
  );
}
