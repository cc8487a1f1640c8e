import { signersOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { useEffect } from 'react';
import { documentEngine } from '@/documents/engine/document-engine';

/** Loads what makes the signed PDF while the last signer is still reading. */
export function usePdfRehearsal(situation: Situation): void {
  const { state, actor } = situation;
  const awaited = signersOf(state).filter(({ signedAt }) => !signedAt);
  const isLast = awaited.length === 1 && !obstacleTo.sign(situation);
  useEffect(() => {
    // A failure shows when the PDF is asked for.
    if (isLast) documentEngine.run('rehearseRecord', actor.fullName).catch(() => {});
  }, [isLast, actor.fullName]);
}
