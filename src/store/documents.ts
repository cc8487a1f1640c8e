import { loadBody, type Body, type ContractContent } from '@giaplai/client/contracts/content';
import { draftRefOf, openDraft } from '@giaplai/client/contracts/drafts';
import type { LoadedBody } from '@giaplai/client/device';
import type { TransferOptions } from '@giaplai/client/files/stored-file';
import type { ContractState } from '@giaplai/core/contracts/state';
import { serverApi } from './server-api';

export const { useLoadedBodyQuery, useOpenedDraftQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    openedDraft: build.query<ContractContent, ContractState>({
      query: (state) => (device) => openDraft(device, state),
      serializeQueryArgs: ({ queryArgs }) => ({ ...draftRefOf(queryArgs) }),
      keepUnusedDataFor: 0,
    }),
    loadedBody: build.query<
      LoadedBody,
      { contractId: string; body: Body; name: string } & TransferOptions
    >({
      query:
        ({ contractId, body, onProgress }) =>
        (device, signal) =>
          loadBody(device, contractId, body, { onProgress, signal }),
      // A body can be megabytes long, so its reader names it.
      serializeQueryArgs: ({ queryArgs: { contractId, name } }) => ({ contractId, name }),
      keepUnusedDataFor: 0,
    }),
  }),
});
