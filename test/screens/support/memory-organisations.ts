import type { User } from '@giaplai/core/accounts/user';
import { organisationIdFor } from '@giaplai/core/organisations/appointments';
import { organisationEndpoints } from '@giaplai/core/organisations/endpoints';
import { memberOf, type Member } from '@giaplai/core/organisations/organisation';
import type { MemoryApi } from './memory-api';

export const asMember = (user: User, role: Member['role']): Member => ({
  ...user,
  userId: user.id,
  role,
  isSteward: role === 'administrator',
});

export const organisationsOf = (api: MemoryApi, { id }: User) =>
  api.organisations.filter((organisation) => memberOf(organisation, id));

export function answerOrganisationCalls(api: MemoryApi) {
  api.on(organisationEndpoints.list, (_, { user }) => ({
    organisations: organisationsOf(api, user),
    invitations: [],
  }));
  api.on(organisationEndpoints.create, ({ act, ...fields }, { user }) => {
    const { email, signingKey } = user;
    api.organisations.push({
      ...fields,
      id: organisationIdFor(signingKey, fields.nonce),
      founderKey: signingKey,
      taxCodeConfirmedAt: null,
      members: [asMember(user, 'administrator')],
      appointments: [{ email, signingKey, act }],
    });
    return api.organisations.at(-1)!;
  });
  for (const name of ['invitations', 'totals', 'unattended'] as const)
    api.on(organisationEndpoints[name], () => ({ items: [], next: null }));
}
