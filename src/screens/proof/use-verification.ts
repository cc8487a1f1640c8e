import { verifyContract } from '@giaplai/client/verification/verify-contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Verification } from '@giaplai/core/verification/verify';
import { useState } from 'react';
import { useDevice } from '@/contexts/SessionContext';
import { useAction, type Action } from '@/hooks/use-action';

/** A result is never cached, and is withdrawn when a record is added or its anchor changes. */
export function useVerification(state: ContractState): {
  verify: Action;
  verification: Verification | null;
} {
  const device = useDevice();
  const [last, setLast] = useState<{ covers: string; verification: Verification }>();
  const covers = state.anchors.map(({ subjectHash, status }) => subjectHash + status).join();
  const verify = useAction(async () => {
    setLast(undefined);
    setLast({ covers, verification: await verifyContract(device, state) });
  });
  return { verify, verification: last?.covers === covers ? last.verification : null };
}
