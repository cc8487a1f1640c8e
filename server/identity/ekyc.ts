import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { KycConsent, KycSession } from '@giaplai/core/identity/session';
import { DAY, instant } from '../clock';
import { enqueue } from '../jobs/job';
import type { Services } from '../services';
import { hasCaptures } from './captures';
import { checkNextJob } from './check-job';
import { refreshKycStatus, withdrawSession } from './outcomes';
import {
  asKycSession,
  insertSession,
  lockUser,
  sessionsAt,
  updateSession,
  type Locked,
} from './sessions';

/** Pictures that are never handed in, or never decided on, are erased after these. */
const UNSENT_MS = DAY;
const UNDECIDED_MS = 30 * DAY;

export function beginEkyc(
  services: Services,
  userId: string,
  consent: KycConsent,
): Promise<{ sessionId: string }> {
  return services.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    refuseUnless(user.kycStatus !== 'verified', 'kyc_already_verified');
    for (const session of await sessionsAt(trx, userId, ['capturing', 'checks', 'operator'])) {
      refuseUnless(session.stage === 'capturing', 'kyc_under_way');
      await withdrawSession({ services, trx, user, session });
    }
    const { id } = await insertSession({ services, trx, user }, consent, {
      method: 'ekyc',
      stage: 'capturing',
      providerRef: services.identity.checker.name,
      eraseAt: instant(services.clock, UNSENT_MS),
    });
    return { sessionId: id };
  });
}

export async function submitEkyc(locked: Locked): Promise<KycSession> {
  const { services, trx, user, session } = locked;
  const poses = session.challenge?.poses;
  refuseUnless(
    poses && (await hasCaptures(trx, session.id, ['front', 'back', ...poses])),
    'kyc_pictures_missing',
  );
  const submitted = await updateSession(locked, {
    stage: 'checks',
    fullName: user.fullName,
    eraseAt: instant(services.clock, UNDECIDED_MS),
  });
  await refreshKycStatus(locked);
  await enqueue(trx, checkNextJob, {});
  return asKycSession(trx, submitted);
}

export async function withdrawEkyc(locked: Locked): Promise<void> {
  const { method, decidedAt } = locked.session;
  refuseUnless(method === 'ekyc' && !decidedAt, 'kyc_session_closed');
  await withdrawSession(locked);
}
