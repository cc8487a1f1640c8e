import { callPageEndpoints, videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { HOUR } from '../clock';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import { openRoute, route } from '../http/route';
import { defineSchedule } from '../jobs/job';
import type { Subject } from '../subject';
import { bookCall, cancelCall } from './booking';
import { serveCallPage } from './call-page';
import { exchangePresence, joinCall, keepStill, seatOf } from './room';
import { forgetPastCalls, listFreeSlots } from './slots';
import { iceServersFor } from './turn';

/** Each booking mails an operator. */
const bookingLimit: RateLimit = { name: 'kyc-booking', attempts: 10, windowMs: HOUR };

export const video: Subject = {
  routes: [
    route(videoEndpoints.slots, async ({ services }) => ({ slots: await listFreeSlots(services) })),
    route(videoEndpoints.book, async ({ services, user, input }) => {
      await spendAttempt(services, bookingLimit, user.id);
      return bookCall(services, user.id, input);
    }),
    route(videoEndpoints.cancel, async ({ services, user }) => {
      await cancelCall(services, user.id);
      return {};
    }),
    route(videoEndpoints.join, joinCall),
    openRoute(callPageEndpoints.seat, async (call) => {
      const { sessionId, side } = await seatOf(call);
      return { side, iceServers: iceServersFor(call.services, sessionId) };
    }),
    openRoute(callPageEndpoints.exchange, exchangePresence, { onRepeat: 'run' }),
    openRoute(callPageEndpoints.uploadStill, (call) => keepStill(call).then(() => ({})), {
      onRepeat: 'run',
    }),
  ],
  jobs: [defineSchedule('forget-past-calls', HOUR, forgetPastCalls)],
  pages: serveCallPage,
};
