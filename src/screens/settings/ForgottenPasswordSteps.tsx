import { resetPassword } from '@giaplai/client/accounts/credentials';
import { unlockWithSeed } from '@giaplai/client/accounts/sign-in';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { useState, type ReactNode } from 'react';
import { useAccess, useSession } from '@/contexts/SessionContext';
import { CodeStep } from '@/screens/mailed-code/CodeStep';
import { NewPasswordStep } from '@/screens/unlock/NewPasswordStep';

interface ForgottenPasswordStepsProps {
  onDone(): void;
  onBack(): void;
}

/** This device still holds the account key, so a mailed code is all that a reset needs. */
export function ForgottenPasswordSteps({ onDone, onBack }: ForgottenPasswordStepsProps): ReactNode {
  const { visitor, begin } = useAccess().keeper;
  const session = useSession();
  const [proved, setProved] = useState(false);
  return proved ? (
    <NewPasswordStep
      onBack={onBack}
      onChosen={(password) => resetPassword(visitor, session, password).then(onDone)}
    />
  ) : (
    <CodeStep
      email={session.user.email}
      onBack={onBack}
      onProved={async (proof) => {
        refuseUnless(proof.kind === 'locked', 'unauthenticated');
        await begin(await unlockWithSeed(visitor, proof, session.seed));
        setProved(true);
      }}
    />
  );
}
