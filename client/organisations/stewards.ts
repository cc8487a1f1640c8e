import { acts } from '@giaplai/core/contracts/acts';
import type { CommandInputs } from '@giaplai/core/contracts/commands';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { partyOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isAttested } from '@giaplai/core/crypto/attestation';
import { appointedStewards } from '@giaplai/core/organisations/appointments';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { stewardsOf, type Organisation } from '@giaplai/core/organisations/organisation';
import { allPages } from '../api/all-pages';
import { nullIfRefused } from '../contracts/content-keys';
import { fetchContract, shareIfPossible } from '../contracts/sharing';
import { trustIn } from '../contracts/trust';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';
import { fetchOrganisations } from './organisations';

/** It admits every steward listed: show them to the user first, or use `withAppointedOnly`. */
export function declarationFor(
  { keys }: Device,
  contractId: string,
  organisation: Organisation,
): CommandInputs['actForOrganisation'] {
  return {
    organisationId: organisation.id,
    act: attest(keys, acts.actFor(contractId, organisation.id)),
    admissions: stewardsOf(organisation).map(({ email }) => ({
      email,
      admission: attest(keys, acts.admit(contractId, email)),
    })),
  };
}

/** For when nobody is looking at who gets the contract. */
export function withAppointedOnly(organisation: Organisation): Organisation {
  return { ...organisation, members: appointedStewards(organisation, isAttested) };
}

export async function actForOrganisation(
  device: Device,
  contractId: string,
  organisation: Organisation,
): Promise<ContractState> {
  const state = await device.api.call(commandEndpoints.actForOrganisation, {
    contractId,
    ...declarationFor(device, contractId, organisation),
  });
  return shareIfPossible(device, state);
}

async function attend(
  device: Device,
  contractId: string,
  organisation: Organisation,
): Promise<void> {
  const state = await fetchContract(device, contractId);
  const { affiliation } = partyOf(state, device.user.id) ?? {};
  // Whose contract it is, a party must have said: the server's word does not do.
  if (trustIn(state).isPartySigned(acts.actFor(contractId, organisation.id), affiliation))
    await actForOrganisation(device, contractId, organisation);
}

/** What a member's device does when it comes online: add the stewards appointed in the meantime. */
export async function admitNewStewards(device: Device): Promise<void> {
  for (const organisation of await fetchOrganisations(device)) {
    const contractIds = await allPages((page) =>
      device.api.call(organisationEndpoints.unattended, {
        ...page,
        organisationId: organisation.id,
      }),
    );
    if (contractIds.length === 0) continue;
    const appointed = withAppointedOnly(organisation);
    for (const contractId of contractIds)
      await attend(device, contractId, appointed).catch(nullIfRefused);
  }
}
