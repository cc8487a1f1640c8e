import { consentToEkyc, type EkycAttempt } from '@giaplai/client/identity/ekyc';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/ScreenHeader';
import { useDevice } from '@/contexts/SessionContext';
import { CameraGate } from './camera/CameraGate';
import { CardStep } from './CardStep';
import { ConsentStep } from './ConsentStep';
import { LivenessStep } from './LivenessStep';
import { WithStanding, type StandingProps } from './WithStanding';

export function CaptureScreen(): ReactNode {
  return <WithStanding screen={Capture} />;
}

function Capture({ standing, refetch }: StandingProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useDevice();
  const [attempt, setAttempt] = useState<EkycAttempt | null>(null);
  const [step, setStep] = useState(1);
  if (!attempt) {
    return (
      <ConsentStep
        method="ekyc"
        standing={standing}
        submitLabel={t('common.continue')}
        onConsent={async (language) => setAttempt(await consentToEkyc(api, language))}
      />
    );
  }

  const heading = {
    subtitle: t('identity.step', { step }),
    onBack: () => (step > 1 ? setStep(step - 1) : goBack('/identity')),
  };
  const finish = async (): Promise<void> => {
    await refetch();
    goBack('/identity');
  };
  return (
    <CameraGate>
      {step < 3 ? (
        <CardStep
          key={step}
          attempt={attempt}
          side={step === 1 ? 'front' : 'back'}
          onDone={() => setStep(step + 1)}
          {...heading}
        />
      ) : (
        <LivenessStep attempt={attempt} onDone={finish} {...heading} />
      )}
    </CameraGate>
  );
}
