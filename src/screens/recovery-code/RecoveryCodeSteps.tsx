import { useState, type ReactNode } from 'react';
import { CheckCopyStep } from './CheckCopyStep';
import { ShowCodeStep } from './ShowCodeStep';

interface RecoveryCodeStepsProps {
  code: string;
  email: string;
  onSaved(): unknown;
}

export function RecoveryCodeSteps({ code, email, onSaved }: RecoveryCodeStepsProps): ReactNode {
  const [checking, setChecking] = useState(false);
  return checking ? (
    <CheckCopyStep code={code} onMatch={onSaved} onBack={() => setChecking(false)} />
  ) : (
    <ShowCodeStep code={code} email={email} onContinue={() => setChecking(true)} />
  );
}
