import { hash, randomInt, randomUUID } from 'node:crypto';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { challengeRules, type Challenge, type Pose } from '@giaplai/core/identity/capture';
import { instant, SECOND } from '../clock';
import { keyedHash } from '../secrets';
import { storeCapture } from './captures';
import { updateSession, type Locked } from './sessions';

function drawPoses(): Pose[] {
  const turns: Pose[] = ['left', 'right', 'up', 'down'];
  const drawn = Array.from({ length: challengeRules.turns }, () =>
    turns.splice(randomInt(turns.length), 1),
  );
  return ['ahead', ...drawn.flat()];
}

/** Never the user's last sequence, so that a recording of their last answer cannot fit. */
export async function drawChallenge(locked: Locked): Promise<Challenge> {
  const { services, trx, user, session } = locked;
  const last = await trx
    .selectFrom('kycSessions')
    .select('challenge')
    .where('userId', '=', user.id)
    .where('challenge', 'is not', null)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  let poses = drawPoses();
  while (poses.join() === last?.challenge?.poses.join()) poses = drawPoses();

  const expiresAt = instant(services.clock, challengeRules.validSeconds * SECOND);
  const challenge = { id: randomUUID(), poses, expiresAt };
  await trx
    .deleteFrom('kycCaptures')
    .where('sessionId', '=', session.id)
    .where('kind', 'not in', ['front', 'back'])
    .execute();
  await updateSession(locked, { challenge });
  return challenge;
}

export async function storeSelfie(
  { services, trx, user, session }: Locked,
  { challengeId, pose }: { challengeId: string; pose: Pose },
  bytes: Uint8Array,
): Promise<void> {
  const { challenge, id: sessionId } = session;
  refuseUnless(
    challenge?.id === challengeId && challenge.expiresAt > instant(services.clock),
    'challenge_expired',
  );
  refuseUnless(challenge.poses.includes(pose), 'invalid_input');

  const seen = keyedHash(services.secret, 'selfie', user.id, hash('sha256', bytes));
  const firstUse = await trx
    .insertInto('kycSelfieHashes')
    .values({ hash: seen, sessionId, challengeId, pose })
    .onConflict((conflict) => conflict.column('hash').doUpdateSet({ hash: seen }))
    .returning(['challengeId', 'pose'])
    .executeTakeFirstOrThrow();
  refuseUnless(firstUse.challengeId === challengeId && firstUse.pose === pose, 'picture_reused');
  await storeCapture(services, trx, { sessionId, kind: pose }, bytes);
}
