import type { NewKeysSession } from '@giaplai/client/accounts/session';
import { replaceKeys } from '@giaplai/client/accounts/sign-up';
import type { LockedSession } from '@giaplai/core/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StepScreen } from '@/components/StepScreen';
import { useAccess } from '@/contexts/SessionContext';
import { useAction } from '@/hooks/use-action';
import { RecoveryCodeSteps } from '@/screens/recovery-code/RecoveryCodeSteps';
import { NewPasswordStep } from './NewPasswordStep';

interface BothLostStepsProps {
  locked: LockedSession;
  onBack(): void;
}

export function BothLostSteps({ locked, onBack }: BothLostStepsProps): ReactNode {
  const { t } = useTranslation();
  const { keeper } = useAccess();
  const [understood, setUnderstood] = useState(false);
  const [session, setSession] = useState<NewKeysSession | null>(null);
  const accept = useAction(async () => setUnderstood(true));

  if (session)
    return (
      <RecoveryCodeSteps
        code={session.recoveryCode}
        email={session.user.email}
        onSaved={() => keeper.begin(session)}
      />
    );
  if (understood) {
    return (
      <NewPasswordStep
        intro={t('account.newKeysIntro')}
        submitLabel={t('account.makeKeys')}
        onBack={() => setUnderstood(false)}
        onChosen={async (password) =>
          setSession(await replaceKeys(keeper.visitor, locked, password))
        }
      />
    );
  }
  return (
    <StepScreen
      title={t('account.bothLostTitle')}
      intro={t('account.bothLostIntro')}
      onBack={onBack}
      submitLabel={t('account.understood')}
      submit={accept}
    >
      <ListGroup>
        <ListRow icon="checkmark-circle-outline" label={t('account.lostSignatures')} />
        <ListRow icon="id-card-outline" label={t('account.lostIdentity')} />
        <ListRow icon="people-outline" label={t('account.lostContracts')} />
        <ListRow icon="trash-outline" label={t('account.lostDrafts')} destructive />
      </ListGroup>
      <Banner tone="primary" icon="phone-portrait-outline" message={t('account.stillSignedIn')} />
    </StepScreen>
  );
}
