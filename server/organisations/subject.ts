import { organisationEndpoints as endpoints } from '@giaplai/core/organisations/endpoints';
import { DAY, instant } from '../clock';
import { done, route } from '../http/route';
import { defineSchedule } from '../jobs/job';
import type { Subject } from '../subject';
import { administeredOrganisation } from './administer';
import { demoteAdministrator, removeMember } from './departure';
import { deleteOrganisation } from './dissolve';
import { answerInvitation, inviteMember, openInvitations, withdrawInvitation } from './invitations';
import { appointAdministrator, createOrganisation } from './members';
import { organisationsOf } from './membership';
import { listRegister, registerTotals } from './register';
import { releaseSeatsJob } from './release-seats';
import { listUnattended } from './unattended';

const forgetExpired = defineSchedule('forget-member-invitations', DAY, async ({ db, clock }) => {
  await db.deleteFrom('memberInvitations').where('expiresAt', '<', instant(clock)).execute();
});

export const organisations: Subject = {
  routes: [
    route(endpoints.list, async ({ services, user }) => ({
      organisations: await organisationsOf(services.db, user.id),
      invitations: await openInvitations(services, 'email', user.email),
    })),
    route(endpoints.create, createOrganisation),
    route(endpoints.delete, (call) => deleteOrganisation(call).then(done)),
    route(endpoints.invite, (call) => inviteMember(call).then(done)),
    route(endpoints.invitations, async (call) => {
      const { id } = await administeredOrganisation(call);
      return { items: await openInvitations(call.services, 'organisationId', id) };
    }),
    route(endpoints.withdrawInvitation, (call) => withdrawInvitation(call).then(done)),
    route(endpoints.answerInvitation, (call) => answerInvitation(call).then(done)),
    route(endpoints.appoint, (call) => appointAdministrator(call).then(done)),
    route(endpoints.demote, (call) => demoteAdministrator(call).then(done)),
    route(endpoints.removeMember, (call) => removeMember(call).then(done)),
    route(endpoints.unattended, listUnattended),
    route(endpoints.register, listRegister),
    route(endpoints.totals, registerTotals),
  ],
  jobs: [releaseSeatsJob, forgetExpired],
};
