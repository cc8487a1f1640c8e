import type { Statement } from '@giaplai/core/contracts/statements';
import type { ReactNode } from 'react';
import { CardRow } from '@/components/CardRow';
import { Text } from '@/components/Text';
import { useVocabulary } from '@/hooks/use-vocabulary';

interface CapacityRowProps {
  label: string;
  statement: Statement;
  signer: { email: string; fullName: string };
}

/** A signer, and for whom the statement says they sign. */
export function CapacityRow({ label, statement, signer }: CapacityRowProps): ReactNode {
  const vocabulary = useVocabulary();
  const capacity = statement.signers.find(({ email }) => email === signer.email);
  return (
    <CardRow label={label} value={signer.fullName}>
      {capacity && (
        <Text variant="note" tone="secondary">
          {[vocabulary.side(capacity.side), capacity.jobTitle, capacity.organisation]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      )}
    </CardRow>
  );
}
