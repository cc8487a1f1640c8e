import type { NewKeysSession } from '@giaplai/client/accounts/session';
import type { ProvedAddress } from '@giaplai/core/accounts/endpoints';
import { useState, type ReactNode } from 'react';
import { useAccess } from '@/contexts/SessionContext';
import { SmsSignInButton } from '@/screens/identity/SmsSignInButton';
import { RecoveryCodeSteps } from '@/screens/recovery-code/RecoveryCodeSteps';
import type { Errand } from '@/session/session-keeper';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';
import { NewAccountStep } from './NewAccountStep';

/**
 * Signing up, signing in by code and resetting a password begin alike. Only the owner of an
 * address may learn whether it has an account, so the way forks after the code.
 */
export function MailedCodeScreen({ errand }: { errand: Errand }): ReactNode {
  const { keeper, email = '' } = useAccess();
  const [codeSent, setCodeSent] = useState(false);
  const [proved, setProved] = useState<ProvedAddress | null>(null);
  const [session, setSession] = useState<NewKeysSession | null>(null);
  const startAgain = (): void => {
    setCodeSent(false);
    setProved(null);
  };

  if (session)
    return (
      <RecoveryCodeSteps
        code={session.recoveryCode}
        email={email}
        onSaved={() => keeper.begin(session)}
      />
    );
  if (proved) return <NewAccountStep proved={proved} onCreated={setSession} onBack={startAgain} />;
  if (codeSent) {
    return (
      <CodeStep
        email={email}
        onBack={startAgain}
        onProved={(proof) =>
          proof.kind === 'new' ? setProved(proof) : keeper.awaitUnlock(proof, errand)
        }
      >
        {errand === 'signIn' && <SmsSignInButton email={email} />}
      </CodeStep>
    );
  }
  return (
    <AddressStep
      errand={errand}
      email={email}
      onSent={(address) => {
        keeper.startOver(address);
        setCodeSent(true);
      }}
    />
  );
}
