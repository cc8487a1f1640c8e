import { checkAhead } from '@giaplai/client/contracts/approve';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '@/contexts/SessionContext';
import { useOpenedVersion } from '@/store/contracts-content';

/** Checks the current version's base PDF while someone who may approve it is still reading. */
export function useCheckAhead(situation: Situation): void {
  const device = useDevice();
  const { state } = situation;
  // Android runs all of an app's web views on one thread, so there the reader would stall.
  const isWanted = Platform.OS !== 'android' && !obstacleTo.approve(situation);
  const version = useOpenedVersion(state, isWanted ? state.contract.currentVersionId : null).data;
  useEffect(() => {
    if (version) checkAhead(device, version);
  }, [device, version]);
}
