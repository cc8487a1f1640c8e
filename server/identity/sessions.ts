import { randomUUID } from 'node:crypto';
import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { CaptureKind } from '@giaplai/core/identity/capture';
import type { KycConsent, KycSession } from '@giaplai/core/identity/session';
import type { Updateable } from 'kysely';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Services } from '../services';
import { listCaptures } from './captures';
import { pendingStages, type IdentityTables, type SessionRow, type Stage } from './tables';

/** Every change to a user's verification holds this lock, so that they happen one at a time. */
export function lockUser(trx: Database, userId: string): Promise<User> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function findSession(db: Database, sessionId: string): Promise<SessionRow> {
  const session = await db
    .selectFrom('kycSessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirst();
  refuseUnless(session, 'not_found');
  return session;
}

export interface Locked {
  services: Services;
  trx: Database;
  user: User;
  session: SessionRow;
}

/** Runs in a transaction, under the lock of the session's user. With an owner, only their own. */
export async function changeSession<Result>(
  services: Services,
  { sessionId, ownerId }: { sessionId: string; ownerId?: string },
  change: (locked: Locked) => Promise<Result>,
): Promise<Result> {
  const { userId } = await findSession(services.db, sessionId);
  refuseUnless(userId === (ownerId ?? userId), 'not_found');
  return services.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, userId);
    return change({ services, trx, user, session: await findSession(trx, sessionId) });
  });
}

export function sessionsAt(
  db: Database,
  userId: string,
  stages: readonly Stage[],
): Promise<SessionRow[]> {
  return db
    .selectFrom('kycSessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('stage', 'in', stages)
    .orderBy('position', 'desc')
    .execute();
}

export function insertSession(
  { services, trx, user }: Omit<Locked, 'session'>,
  consent: KycConsent,
  start: Pick<SessionRow, 'method' | 'stage' | 'providerRef' | 'eraseAt'>,
): Promise<SessionRow> {
  return trx
    .insertInto('kycSessions')
    .values({
      ...start,
      id: randomUUID(),
      userId: user.id,
      fullName: user.fullName,
      consentVersion: consent.version,
      consentLanguage: consent.language,
      createdAt: instant(services.clock),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateSession(
  { trx, session }: Pick<Locked, 'trx' | 'session'>,
  changes: Updateable<IdentityTables['kycSessions']>,
): Promise<SessionRow> {
  return trx
    .updateTable('kycSessions')
    .set(changes)
    .where('id', '=', session.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function statusOf(stage: Stage): KycSession['status'] {
  if (stage === 'withdrawn') return 'rejected';
  return stage === 'verified' || stage === 'rejected' ? stage : 'pending';
}

export async function asKycSession(db: Database, row: SessionRow): Promise<KycSession> {
  const { id, userId, method, providerRef, stage, reason, note, createdAt, decidedAt } = row;
  const captures = await listCaptures(db, id);
  const refOf = (wanted: CaptureKind): string | null =>
    captures.find(({ kind }) => kind === wanted)?.id ?? null;
  return {
    id,
    userId,
    method,
    docFrontRef: refOf('front'),
    docBackRef: refOf('back'),
    selfieRef: refOf('ahead'),
    providerRef,
    status: statusOf(stage),
    awaiting: pendingStages.find((pending) => pending === stage) ?? null,
    reason,
    note,
    createdAt,
    decidedAt,
  };
}
