import { randomId } from '@giaplai/core/crypto/ids';
import {
  integrationAddress,
  integrationEndpoints,
  type Scope,
} from '@giaplai/core/integrations/endpoints';
import { appointmentClaim } from '@giaplai/core/organisations/appointments';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';

export async function createApiKey(
  { api, crypto, keys }: Device,
  organisationId: string,
  fields: { name: string; scopes: Scope[] },
): Promise<string> {
  const integrationId = randomId(crypto);
  const act = attest(
    keys,
    appointmentClaim(organisationId, {
      email: integrationAddress(integrationId),
      signingKey: null,
    }),
  );
  const { apiKey } = await api.call(integrationEndpoints.create, {
    ...fields,
    organisationId,
    integrationId,
    act,
  });
  return apiKey;
}
