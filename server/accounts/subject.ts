import { accountClaims } from '@giaplai/core/accounts/credentials';
import { accountEndpoints, signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { HOUR, instant } from '../clock';
import { done, openRoute, route, type Route } from '../http/route';
import { defineSchedule } from '../jobs/job';
import type { Subject } from '../subject';
import { setPassword, setRecoveryCode } from './credentials';
import { requireKeyProof } from './key-proof';
import { sendCode, verifyCode } from './mailed-codes';
import { saltFor, signIn } from './passwords';
import { updateProfile } from './profile';
import { replaceKeys } from './replace-keys';
import { endSession, keepAlive, listSessions, markUnlocked } from './sessions';
import { signUp } from './sign-up';

const signInRoutes = (subjects: Subject[]): Route[] => [
  openRoute(signInEndpoints.sendCode, (call) => sendCode(call).then(done)),
  openRoute(signInEndpoints.verifyCode, verifyCode),
  openRoute(signInEndpoints.signUp, (call) => signUp(call, subjects)),
  openRoute(
    signInEndpoints.getSalt,
    async ({ services, input }) => ({ passwordSalt: await saltFor(services, input.email) }),
    { onRepeat: 'run' },
  ),
  openRoute(signInEndpoints.signIn, signIn),
  route(signInEndpoints.unlock, async (call) => {
    requireKeyProof(call.user, accountClaims.unlock(call.sessionId), call.input.attestation);
    await markUnlocked(call.services.db, call);
    return call.user;
  }),
  route(signInEndpoints.replaceKeys, (call) => replaceKeys(call, subjects)),
  route(signInEndpoints.signOut, (call) => endSession(call, call.sessionId).then(done)),
];

const accountRoutes = [
  route(accountEndpoints.get, async (call) => {
    await keepAlive(call.services.db, call);
    return call.user;
  }),
  route(accountEndpoints.updateProfile, updateProfile),
  route(accountEndpoints.setPassword, (call) => setPassword(call).then(done)),
  route(accountEndpoints.setRecoveryCode, (call) => setRecoveryCode(call).then(done)),
  route(accountEndpoints.listSessions, async (call) => ({ items: await listSessions(call) })),
  route(accountEndpoints.endSession, (call) => endSession(call, call.input.sessionId).then(done)),
];

const forgetExpired = defineSchedule('forget-expired-sign-ins', HOUR, async ({ db, clock }) => {
  for (const table of ['sessions', 'mailedCodes', 'signUpTickets'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', instant(clock)).execute();
  }
});

/** Takes the subjects whose hooks it runs. */
export function accounts(subjects: Subject[]): Subject {
  return { routes: [...signInRoutes(subjects), ...accountRoutes], jobs: [forgetExpired] };
}
