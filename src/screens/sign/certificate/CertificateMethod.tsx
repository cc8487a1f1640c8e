import type { OfferedProvider } from '@giaplai/core/certificates/endpoints';
import { isUnderWay } from '@giaplai/core/certificates/hand-off';
import type { Statement } from '@giaplai/core/contracts/statements';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Sheet } from '@/components/Sheet';
import { useOnline } from '@/hooks/use-online';
import { useCertificateMethodsQuery } from '@/store/certificates';
import type { MethodProps } from '../method';
import { EndedStep } from './EndedStep';
import { ModeStep } from './ModeStep';
import { RemoteSteps } from './RemoteSteps';
import { useSigningRequest } from './use-signing-request';
import { WaitingStep } from './WaitingStep';

export function CertificateMethod({
  state,
  target,
  statement,
  isRequired,
  demandConsent,
}: MethodProps & { statement: Statement; isRequired: boolean }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { data: methods, error, refetch } = useCertificateMethodsQuery(undefined);
  const { request, onStarted, confirm, dismiss } = useSigningRequest(statement, target);
  // Until the signer says otherwise, the sheet is open exactly when a request is found.
  const [isOpen, setOpen] = useState<boolean | null>(null);
  const [provider, setProvider] = useState<OfferedProvider | null>(null);

  const isOffered = methods && (methods.usbToken || methods.providers.length > 0);
  if (!isOffered && !isRequired) return null;
  if (isOffered === false)
    return (
      <Banner
        tone="warning"
        title={t('certificate.required')}
        message={t('certificate.notSetUp')}
      />
    );

  const close = (): void => {
    setOpen(false);
    if (request && !isUnderWay(request.stage)) void dismiss.run();
  };
  const confirmWithConsent = (): void => (demandConsent() ? void confirm.run() : setOpen(false));
  const steps = { state, target, onStarted };

  function currentStep(): ReactNode {
    if (request?.stage === 'signed') return <LoadingState />;
    if (request && !isUnderWay(request.stage))
      return <EndedStep request={request} dismiss={dismiss} />;
    if (request)
      return (
        <WaitingStep
          request={request}
          confirm={confirm}
          dismiss={dismiss}
          onConfirm={confirmWithConsent}
        />
      );
    if (provider)
      return <RemoteSteps {...steps} provider={provider} onBack={() => setProvider(null)} />;
    if (methods) return <ModeStep {...steps} methods={methods} onProvider={setProvider} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }

  return (
    <>
      <Button
        icon="ribbon-outline"
        variant={isRequired ? 'primary' : 'secondary'}
        label={t(request ? 'certificate.resume' : 'certificate.start')}
        hint={isRequired ? t('certificate.required') : null}
        disabled={!online}
        onPress={() => setOpen(demandConsent())}
      />
      <Sheet
        visible={isOpen ?? !!request}
        title={request?.provider ?? provider?.name ?? t('certificate.title')}
        onClose={close}
      >
        {currentStep()}
      </Sheet>
    </>
  );
}
