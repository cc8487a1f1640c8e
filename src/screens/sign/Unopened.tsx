import type { Contract } from '@giaplai/core/contracts/records/contract';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import type { Opened } from '@/store/contracts-content';
import { SignFrame } from './SignFrame';

/** Nobody is offered a signature on something that their device could not open. */
export function Unopened({
  contract,
  content,
}: {
  contract: Contract;
  content: Opened<unknown>;
}): ReactNode {
  return (
    <SignFrame contract={contract}>
      {content.error ? (
        <ErrorState error={content.error} onRetry={content.refetch} />
      ) : (
        <LoadingState />
      )}
    </SignFrame>
  );
}
