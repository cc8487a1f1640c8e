import type { ApiKey } from '@giaplai/core/integrations/endpoints';

export interface IntegrationTables {
  apiKeys: Omit<ApiKey, 'fingerprint'> & {
    organisationId: string;
    /** Null for one from before this was recorded. */
    madeBy: string | null;
    keyHash: Buffer;
    /** The account made for its holder when it first connected. */
    userId: string | null;
  };
}
