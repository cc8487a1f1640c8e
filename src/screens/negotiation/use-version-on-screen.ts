import { fetchContract } from '@giaplai/client/contracts/sharing';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { useEffect, useState } from 'react';
import { useContractChange } from '@/store/contracts';

/**
 * The version that is current on arrival, which the cache may not know yet. A later one is
 * announced and never swapped in, or it could be approved unread.
 */
export function useVersionOnScreen(
  state: ContractState,
  asked?: string,
): [string, (versionId: string) => void] {
  const changeContract = useContractChange();
  const [chosen, choose] = useState(asked);
  const [onArrival, setOnArrival] = useState(currentVersion(state).id);
  const contractId = state.contract.id;
  useEffect(() => {
    changeContract((device) => fetchContract(device, contractId)).then(
      (fresh) => setOnArrival(currentVersion(fresh).id),
      () => undefined,
    );
  }, [changeContract, contractId]);
  return [
    chosen ?? (state.versions.find(({ id }) => id === onArrival) ?? currentVersion(state)).id,
    choose,
  ];
}
