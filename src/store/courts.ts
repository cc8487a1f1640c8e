import { courtEndpoints, type Court } from '@giaplai/core/court/endpoints';
import { serverApi } from './server-api';

export const { useCourtsQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    /** Only those with someone to grant access to. */
    courts: build.query<Court[], string>({
      keepUnusedDataFor: 0,
      query:
        (contractId) =>
        async ({ api }) => {
          const { courts } = await api.call(courtEndpoints.list, { contractId });
          return courts.filter(({ reviewers }) => reviewers.length > 0);
        },
    }),
  }),
});
