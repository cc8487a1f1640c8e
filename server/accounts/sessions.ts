import { randomUUID } from 'node:crypto';
import type { SignedInDevice } from '@giaplai/core/accounts/endpoints';
import { sql } from 'kysely';
import { DAY, HOUR, instant } from '../clock';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { randomToken } from '../secrets';
import type { Services } from '../services';
import { hashToken } from './authenticate';
import type { WayIn } from './tables';

/** How long a mailed code goes on counting as proof of the address. */
export const PROOF_MS = HOUR;
const IDLE_MS = 30 * DAY;
const LONGEST_DAYS = 90;

type Caller = Pick<Call, 'services' | 'user' | 'sessionId'>;

/** A session begun with a code is locked, and short-lived until it is unlocked. */
export async function beginSession(
  { clock }: Services,
  db: Database,
  session: { userId: string; deviceName: string; begunWith: WayIn },
): Promise<{ token: string; sessionId: string }> {
  const token = randomToken();
  const sessionId = randomUUID();
  const unlocked = session.begunWith === 'password';
  await db
    .insertInto('sessions')
    .values({
      ...session,
      id: sessionId,
      tokenHash: hashToken(token),
      unlocked,
      createdAt: instant(clock),
      lastSeenAt: instant(clock),
      expiresAt: instant(clock, unlocked ? IDLE_MS : PROOF_MS),
    })
    .execute();
  return { token, sessionId };
}

export async function markUnlocked(db: Database, caller: Caller): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ unlocked: true })
    .where('id', '=', caller.sessionId)
    .execute();
  await keepAlive(db, caller);
}

export async function keepAlive(
  db: Database,
  { services: { clock }, sessionId }: Caller,
): Promise<void> {
  const latest = sql`created_at + make_interval(days => ${LONGEST_DAYS})`;
  await db
    .updateTable('sessions')
    .set({
      lastSeenAt: instant(clock),
      expiresAt: sql`greatest(expires_at, least(${instant(clock, IDLE_MS)}, ${latest}))`,
    })
    .where('id', '=', sessionId)
    .execute();
}

export async function listSessions({
  services,
  user,
  sessionId,
}: Caller): Promise<SignedInDevice[]> {
  const sessions = await services.db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', user.id)
    .where('unlocked', '=', true)
    .where('expiresAt', '>', instant(services.clock))
    .orderBy('lastSeenAt', 'desc')
    .execute();
  return sessions.map((session) => ({ ...session, isCurrent: session.id === sessionId }));
}

export async function endSession({ services, user }: Caller, id: string): Promise<void> {
  await services.db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '=', id)
    .execute();
}

export async function endOtherSessions(db: Database, { user, sessionId }: Caller): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '<>', sessionId)
    .execute();
}
