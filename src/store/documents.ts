import { loadBody, type Body } from '@giaplai/client/contracts/content';
import type { LoadedBody } from '@giaplai/client/device';
import type { TransferOptions } from '@giaplai/client/files/stored-file';
import { serverApi } from './server-api';

export const { useLoadedBodyQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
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
