import { resetPassword } from '@giaplai/client/accounts/credentials';
import type { Session } from '@giaplai/client/accounts/session';
import { unlockWithPassword, unlockWithRecoveryCode } from '@giaplai/client/accounts/sign-in';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useAccess } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { BothLostSteps } from './BothLostSteps';
import { NewPasswordStep } from './NewPasswordStep';
import { SecretStep } from './SecretStep';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { keeper, locked } = useAccess();
  const [way, setWay] = useState<'password' | 'recoveryCode' | 'bothLost'>(
    locked?.errand === 'reset' ? 'recoveryCode' : 'password',
  );
  const [recovered, setRecovered] = useState<Session | null>(null);
  if (!locked) return null;
  const { visitor, begin } = keeper;
  const { email } = locked.user;

  if (recovered) {
    return (
      <NewPasswordStep
        onBack={() => keeper.startOver(email)}
        onChosen={async (password) => {
          await resetPassword(visitor, recovered, password);
          await begin(recovered);
          toast.show(t('account.passwordChanged'));
        }}
      >
        <Button
          label={t('account.keepPassword')}
          variant="plain"
          compact
          onPress={() => begin(recovered).catch(toast.error)}
        />
      </NewPasswordStep>
    );
  }
  if (way === 'bothLost')
    return <BothLostSteps locked={locked} onBack={() => setWay('recoveryCode')} />;

  const unlock = async (secret: string): Promise<void> =>
    way === 'password'
      ? begin(await unlockWithPassword(visitor, locked, secret))
      : setRecovered(await unlockWithRecoveryCode(visitor, locked, secret));
  return (
    <SecretStep
      key={way}
      kind={way}
      email={email}
      onSubmit={unlock}
      onBack={() => keeper.startOver(email)}
    >
      {locked.errand === 'signUp' && <Banner message={t('account.alreadyRegistered')} />}
      <ListGroup>
        {way === 'password' ? (
          <ListRow
            icon="key-outline"
            label={t('account.useRecoveryCode')}
            onPress={() => setWay('recoveryCode')}
          />
        ) : (
          <ListRow
            icon="lock-closed-outline"
            label={t('account.usePassword')}
            onPress={() => setWay('password')}
          />
        )}
        <ListRow
          icon="help-buoy-outline"
          label={t('account.bothLost')}
          onPress={() => setWay('bothLost')}
        />
      </ListGroup>
    </SecretStep>
  );
}
