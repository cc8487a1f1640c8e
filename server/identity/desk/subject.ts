import { deskEndpoints as endpoints } from '@giaplai/core/identity/desk-endpoints';
import { addCourt } from '../../court/courts';
import { inviteReviewer } from '../../court/invite-reviewer';
import { done, route } from '../../http/route';
import type { Subject } from '../../subject';
import { listOwnSlots, publishSlots, removeSlot } from '../../video/schedule';
import { deskCommands } from './admin-commands';
import { listCases, readCase } from './cases';
import { listCourtAccounts, withdrawInvitation } from './court-accounts';
import { approveCase, rejectCase } from './decisions';
import { viewCapture } from './views';

export const desk: Subject = {
  routes: [
    route(endpoints.cases, listCases),
    route(endpoints.case, readCase),
    route(endpoints.capture, viewCapture),
    route(endpoints.approve, (call) => approveCase(call).then(done)),
    route(endpoints.reject, (call) => rejectCase(call).then(done)),
    route(endpoints.slots, async ({ services, user }) => ({
      slots: await listOwnSlots(services, user.id),
    })),
    route(endpoints.publishSlots, ({ services, user, input }) =>
      publishSlots(services, user.id, input).then(done),
    ),
    route(endpoints.removeSlot, ({ services, user, input }) =>
      removeSlot(services, user.id, input.slotId).then(done),
    ),
    route(endpoints.courts, async ({ services }) => ({
      courts: await listCourtAccounts(services.db),
    })),
    route(endpoints.addCourt, ({ services, input }) => addCourt(services, input.name).then(done)),
    route(endpoints.inviteReviewer, ({ services, input }) =>
      inviteReviewer(services, input).then(done),
    ),
    route(endpoints.withdrawInvitation, ({ services, input }) =>
      withdrawInvitation(services.db, input.email).then(done),
    ),
  ],
  adminCommands: deskCommands,
};
