import { refuseUnless } from '@giaplai/core/errors/refusal';
import { connectionClaim, integrationEndpoints } from '@giaplai/core/integrations/endpoints';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import type { Device } from '../device';
import { attest, keysFromSeed } from '../keys/account-keys';
import { fetchOrganisations } from '../organisations/organisations';
import { withAppointedOnly } from '../organisations/stewards';

interface Connection extends Omit<Device, 'user' | 'keys'> {
  apiKey: string;
  /** 32 random bytes that the holder makes once and keeps. They never leave it. */
  seed: Uint8Array;
}

/** The first call ties the API key to the seed's keys. Later ones must bring the same seed. */
export async function connectIntegration({
  api,
  seed,
  apiKey: pasted,
  ...tools
}: Connection): Promise<Device> {
  const apiKey = pasted.trim();
  const keys = keysFromSeed(seed);
  const user = await api.call(integrationEndpoints.connect, {
    apiKey,
    publicKey: keys.publicKey,
    signingKey: keys.signingKey,
    attestation: attest(keys, connectionClaim(apiKey, keys)),
  });
  return { ...tools, api: api.withToken(apiKey), user, keys };
}

/** What an integration passes to `proposeVersion`. Fetch it again after `readers_changed`. */
export async function ownOrganisation(integration: Device): Promise<Organisation> {
  const [organisation] = await fetchOrganisations(integration);
  refuseUnless(organisation, 'unauthenticated');
  return withAppointedOnly(organisation);
}
