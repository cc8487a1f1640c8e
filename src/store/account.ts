import { accountEndpoints, type SignedInDevice } from '@giaplai/core/accounts/endpoints';
import { serverApi } from './server-api';

export const { useSignedInDevicesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    signedInDevices: build.query<SignedInDevice[], undefined>({
      query:
        () =>
        async ({ api }) =>
          (await api.call(accountEndpoints.listSessions, {})).items,
    }),
  }),
});
