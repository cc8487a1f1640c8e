import { privacyEndpoints, type LooseEnds } from '@giaplai/core/privacy/endpoints';
import { useLive } from './feed-signals';
import type { Answer } from './organisations';
import { serverApi } from './server-api';

const privacyApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    looseEnds: build.query<LooseEnds, undefined>({
      keepUnusedDataFor: 0,
      query:
        () =>
        ({ api }) =>
          api.call(privacyEndpoints.looseEnds, {}),
    }),
  }),
});

export function useLooseEnds(): Answer<LooseEnds> {
  return useLive('organisations', useLive('lists', privacyApi.useLooseEndsQuery(undefined)));
}
