import { listOwnTemplates, type OwnTemplate } from '@giaplai/client/templates/own-templates';
import { serverApi } from './server-api';

export const { useOwnTemplatesQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    ownTemplates: build.query<OwnTemplate[], undefined>({ query: () => listOwnTemplates }),
  }),
});
