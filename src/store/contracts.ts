import { fetchContract, shareIfPossible } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import type { Situation } from '@giaplai/core/contracts/obstacles';
import type { ContractState } from '@giaplai/core/contracts/state';
import { skipToken, type QueryCacheKey } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';
import { useDevice, useSession } from '@/contexts/SessionContext';
import { failureOf, type Failure } from '@/lang/failure';
import { dropFromLists } from './contracts-list';
import { signalChange, useLive } from './feed-signals';
import { useAppDispatch } from './hooks';
import { useOwnOrganisations } from './organisations';
import { serverApi } from './server-api';
import type { AppThunk, RootState } from './store';
import { unsentSlice } from './unsent-slice';

const contractsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    contract: build.query<ContractState, string>({
      async queryFn(
        id,
        { getState },
        _,
        onDevice,
      ): Promise<{ data: ContractState } | { error: Failure }> {
        const { data, error } = await onDevice(async (device) => {
          const state = await fetchContract(device, id);
          // Reading does not wait for this: the change feed brings its outcome.
          shareIfPossible(device, state).catch(console.warn);
          return state;
        });
        return error
          ? { error }
          : { data: newerOf(getState() as RootState, data as ContractState) };
      },
    }),
  }),
});

export function cachedContract(root: RootState, id: string): ContractState | undefined {
  return contractsApi.endpoints.contract.select(id)(root).data;
}

/** Answers can arrive out of order. */
function newerOf(root: RootState, answer: ContractState): ContractState {
  const cached = cachedContract(root, answer.contract.id);
  return cached && cached.contract.revision > answer.contract.revision ? cached : answer;
}

export const rememberContract =
  (state: ContractState): AppThunk =>
  (dispatch, getState) => {
    const value = newerOf(getState(), state);
    dispatch(
      contractsApi.util.upsertQueryEntries([
        { endpointName: 'contract', arg: value.contract.id, value },
      ]),
    );
    signalChange('lists');
  };

/** Drops its rows, any unsent revision, and every answer whose question names it. */
export const forgetContract =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    for (const queryCacheKey of Object.keys(getState().server.queries) as QueryCacheKey[]) {
      if (queryCacheKey.includes(id))
        dispatch(serverApi.internalActions.removeQueryResult({ queryCacheKey }));
    }
    dispatch(dropFromLists(id));
    dispatch(unsentSlice.actions.forgotten(id));
  };

export interface ContractQuery {
  /** The last one known, also while a refresh fails. */
  situation: Situation | undefined;
  error: Failure | undefined;
  /** It does not exist, or this user may not read it. */
  isMissing: boolean;
  refetch(): unknown;
}

export function useContract(id: string | undefined): ContractQuery {
  const { user } = useSession();
  const query = useLive(id ?? null, contractsApi.useContractQuery(id ?? skipToken));
  const error = query.error && failureOf(query.error);
  const isMissing = !!error && ['not_found', 'forbidden', 'invalid_input'].includes(error.code);
  const state = isMissing ? undefined : query.currentData;
  const organisations = useOwnOrganisations();
  const situation = useMemo(
    () => state && { state, actor: { ...user, organisations }, now: new Date() },
    [state, user, organisations],
  );
  return {
    situation,
    error: query.isFetching ? undefined : error,
    isMissing,
    refetch: query.refetch,
  };
}

export type ContractTask = (device: Device) => Promise<ContractState>;

/** Runs a function of the client, and shows the contract that it returns on every screen. */
export function useContractChange(): (task: ContractTask) => Promise<ContractState> {
  const device = useDevice();
  const dispatch = useAppDispatch();
  return useCallback(
    async (task) => {
      const state = await task(device);
      dispatch(rememberContract(state));
      return state;
    },
    [device, dispatch],
  );
}
