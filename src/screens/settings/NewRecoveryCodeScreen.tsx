import { replaceRecoveryCode } from '@giaplai/client/accounts/credentials';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { goBack } from '@/components/ScreenHeader';
import { StepScreen } from '@/components/StepScreen';
import { useSession, useVisitor } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/use-action';
import { RecoveryCodeSteps } from '@/screens/recovery-code/RecoveryCodeSteps';

export function NewRecoveryCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const visitor = useVisitor();
  const session = useSession();
  const [code, setCode] = useState<string | null>(null);
  const replace = useAction(async () => setCode(await replaceRecoveryCode(visitor, session)));
  const finish = (): void => {
    toast.show(t('settings.recoveryCodeReplaced'));
    goBack('/settings');
  };

  if (code) return <RecoveryCodeSteps code={code} email={session.user.email} onSaved={finish} />;
  return (
    <StepScreen
      title={t('settings.newRecoveryCode')}
      intro={t('settings.newRecoveryCodeIntro')}
      backTo="/settings"
      submitLabel={t('settings.makeRecoveryCode')}
      submit={replace}
    >
      <Banner tone="warning" message={t('settings.oldCodeStops')} />
    </StepScreen>
  );
}
