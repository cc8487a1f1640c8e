import { randomHex } from '@giaplai/core/crypto/hex';
import { appointmentClaim, organisationIdFor } from '@giaplai/core/organisations/appointments';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import type { Member, Organisation } from '@giaplai/core/organisations/organisation';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';

export async function fetchOrganisations({ api }: Device): Promise<Organisation[]> {
  return (await api.call(organisationEndpoints.list, {})).organisations;
}

export function createOrganisation(
  { api, crypto, keys, user }: Device,
  fields: { name: string; taxCode: string },
): Promise<Organisation> {
  const { signingKey } = keys;
  const nonce = randomHex(crypto);
  const claim = appointmentClaim(organisationIdFor(signingKey, nonce), {
    email: user.email,
    signingKey,
  });
  return api.call(organisationEndpoints.create, { ...fields, nonce, act: attest(keys, claim) });
}

export async function appointAdministrator(
  { api, keys }: Device,
  organisationId: string,
  member: Member,
): Promise<void> {
  const act = attest(keys, appointmentClaim(organisationId, member));
  await api.call(organisationEndpoints.appoint, { organisationId, userId: member.userId, act });
}
