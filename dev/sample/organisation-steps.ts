import { openDraft } from '@giaplai/client/contracts/drafts';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import type { Device } from '@giaplai/client/device';
import { createApiKey } from '@giaplai/client/integrations/api-keys';
import { connectIntegration } from '@giaplai/client/integrations/connect';
import {
  createOrganisation,
  fetchOrganisations,
} from '@giaplai/client/organisations/organisations';
import { byId } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Scope } from '@giaplai/core/integrations/endpoints';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { draftContract } from './steps';

export const sampleCompany = {
  name: 'Công ty TNHH Nông sản Cao Nguyên Xanh',
  taxCode: '6009990017',
};

export async function organisationOf(member: Device, id: string): Promise<Organisation> {
  return byId(await fetchOrganisations(member), id);
}

export async function enrol(
  administrator: Device,
  organisationId: string,
  { api, user }: Device,
): Promise<void> {
  await administrator.api.call(organisationEndpoints.invite, { organisationId, email: user.email });
  for (const { id } of (await api.call(organisationEndpoints.list, {})).invitations)
    await api.call(organisationEndpoints.answerInvitation, { invitationId: id, accept: true });
}

/** Returns its id. */
export async function foundOrganisation(
  founder: Device,
  members: Device[] = [],
  fields = sampleCompany,
): Promise<string> {
  const { id } = await createOrganisation(founder, fields);
  for (const member of members) await enrol(founder, id, member);
  return id;
}

export async function sendForOrganisation(
  organisationId: string,
  ...[signers, sketch]: Parameters<typeof draftContract>
): Promise<ContractState> {
  const [owner] = signers;
  const draft = await draftContract(signers, sketch);
  return proposeVersion(owner, {
    contractId: draft.contract.id,
    basedOn: null,
    content: await openDraft(owner, draft),
    organisation: await organisationOf(owner, organisationId),
  });
}

export async function addIntegration(
  administrator: Device,
  organisationId: string,
  scopes: Scope[],
  name = 'Phần mềm bán hàng',
): Promise<Device & { apiKey: string }> {
  const { api, crypto } = administrator;
  const apiKey = await createApiKey(administrator, organisationId, { name, scopes });
  const seed = crypto.randomBytes(32);
  return {
    ...(await connectIntegration({ api, apiKey, crypto, seed, knownKeys: new Map() })),
    apiKey,
  };
}
