import { signingEndpoints } from '@giaplai/core/signing/endpoints';
import { useAppDispatch } from './hooks';
import { serverApi } from './server-api';

/** By this device's clock, which need not agree with the server's. */
const endAfter = (seconds: number): number | null =>
  seconds > 0 ? Date.now() + seconds * 1000 : null;

const lockApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    signingLockEnd: build.query<number | null, undefined>({
      query:
        () =>
        async ({ api }) =>
          endAfter((await api.call(signingEndpoints.lock, {})).secondsLeft),
    }),
  }),
});

export interface SigningLock {
  endsAt: number | null;
  setSecondsLeft(seconds: number): void;
}

export function useSigningLock(): SigningLock {
  const dispatch = useAppDispatch();
  const { data: endsAt = null } = lockApi.useSigningLockEndQuery(undefined);
  return {
    endsAt,
    setSecondsLeft: (seconds) =>
      dispatch(
        lockApi.util.upsertQueryEntries([
          { endpointName: 'signingLockEnd', arg: undefined, value: endAfter(seconds) },
        ]),
      ),
  };
}
