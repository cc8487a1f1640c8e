import { refuseUnless } from '@giaplai/core/errors/refusal';
import { identityEndpoints as endpoints } from '@giaplai/core/identity/endpoints';
import { DAY, HOUR } from '../clock';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import { route, type Call, type Route } from '../http/route';
import { storeCapture } from './captures';
import { drawChallenge, storeSelfie } from './challenge';
import { beginEkyc, submitEkyc, withdrawEkyc } from './ekyc';
import { requireUsablePicture } from './pictures';
import { changeSession, type Locked } from './sessions';
import { readStanding } from './standing';

const sessionLimit: RateLimit = { name: 'kyc-session', attempts: 10, windowMs: HOUR };
const challengeLimit: RateLimit = { name: 'kyc-challenge', attempts: 10, windowMs: HOUR };
const pictureLimit: RateLimit = { name: 'kyc-picture', attempts: 500, windowMs: DAY };

type SessionCall = Pick<Call, 'services' | 'user' | 'bytes'> & { input: { sessionId: string } };

function whileCapturing<Result>(
  { services, user, input: { sessionId } }: SessionCall,
  change: (locked: Locked) => Promise<Result>,
): Promise<Result> {
  return changeSession(services, { sessionId, ownerId: user.id }, (locked) => {
    refuseUnless(locked.session.stage === 'capturing', 'kyc_session_closed');
    return change(locked);
  });
}

async function takePicture(
  call: SessionCall,
  store: (locked: Locked) => Promise<void>,
): Promise<Record<string, never>> {
  await spendAttempt(call.services, pictureLimit, call.user.id);
  await requireUsablePicture(call.bytes);
  await whileCapturing(call, store);
  return {};
}

export const identityRoutes: Route[] = [
  route(endpoints.standing, ({ services, user }) => readStanding(services, user.id)),
  route(endpoints.begin, async ({ services, user, input }) => {
    await spendAttempt(services, sessionLimit, user.id);
    return beginEkyc(services, user.id, input.consent);
  }),
  route(
    endpoints.uploadCard,
    (call) => {
      const { sessionId, side } = call.input;
      return takePicture(call, ({ services, trx }) =>
        storeCapture(services, trx, { sessionId, kind: side }, call.bytes),
      );
    },
    { onRepeat: 'run' },
  ),
  route(endpoints.challenge, async (call) => {
    await spendAttempt(call.services, challengeLimit, call.user.id);
    return whileCapturing(call, drawChallenge);
  }),
  route(
    endpoints.uploadPose,
    (call) => takePicture(call, (locked) => storeSelfie(locked, call.input, call.bytes)),
    { onRepeat: 'run' },
  ),
  route(endpoints.submit, (call) => whileCapturing(call, submitEkyc)),
  route(endpoints.withdraw, async ({ services, user, input }) => {
    await changeSession(services, { ...input, ownerId: user.id }, withdrawEkyc);
    return {};
  }),
];
