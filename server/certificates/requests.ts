import { randomUUID } from 'node:crypto';
import type { SigningRequest } from '@giaplai/core/certificates/endpoints';
import {
  handOffAlphabet,
  handOffCodeLength,
  isUnderWay,
  signingStageSchema,
  type SigningStage,
} from '@giaplai/core/certificates/hand-off';
import { subjectIdOf, subjectOf } from '@giaplai/core/contracts/lookups';
import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { DAY, instant, SECOND } from '../clock';
import type { Database } from '../database/connect';
import { defineSchedule } from '../jobs/job';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import type { Signatory } from './examine';
import type { RequestRow } from './tables';

export const stagesUnderWay = signingStageSchema.options.filter(isUnderWay);

const failureAt: Partial<Record<SigningStage, ErrorCode>> = {
  refused: 'signing_refused',
  timed_out: 'signing_timed_out',
  cancelled: 'signing_request_over',
};

export async function replaceRequest(
  db: Database,
  { user, statement }: Signatory,
  fields: Pick<RequestRow, 'providerName' | 'stage' | 'expiresAt'> & Partial<RequestRow>,
): Promise<RequestRow> {
  const row: RequestRow = {
    id: randomUUID(),
    userId: user.id,
    contractId: statement.contractId,
    statement,
    providerId: null,
    admissionHash: null,
    key: null,
    act: null,
    transaction: null,
    failure: null,
    providerMessage: null,
    ...fields,
  };
  await db
    .insertInto('signingRequests')
    .values(row)
    .onConflict((conflict) => conflict.columns(['contractId', 'userId']).doUpdateSet(row))
    .execute();
  return row;
}

/** One that has run out of time reads as timed out, whether or not any server noticed. */
export async function findRequest(
  { db, clock }: Services,
  match: { id: string } | { contractId: string; userId: string } | { admissionHash: Buffer },
): Promise<RequestRow | undefined> {
  const row = await db
    .selectFrom('signingRequests')
    .selectAll()
    .where(({ and }) => and(match))
    .executeTakeFirst();
  const isLate = row && isUnderWay(row.stage) && row.expiresAt <= instant(clock);
  return isLate ? { ...row, stage: 'timed_out' } : row;
}

/** Gives nothing if the request has meanwhile left those stages, or run out of time. */
export function moveRequest(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  id: string,
  from: SigningStage[],
  change: Partial<RequestRow>,
): Promise<RequestRow | undefined> {
  const hasEnded = change.stage && !isUnderWay(change.stage);
  return db
    .updateTable('signingRequests')
    .set(hasEnded ? { ...change, act: null, transaction: null } : change)
    .where('id', '=', id)
    .where('stage', 'in', from)
    .where('expiresAt', '>', instant(clock))
    .returningAll()
    .executeTakeFirst();
}

/** Worked out and not stored, so that a signer who comes back sees them again, and a backup does not. */
export function codesOf(
  { secret }: Services,
  requestId: string,
): { code: string; checkCode: string } {
  const bytes = keyedHash(secret, 'signing-request-codes', requestId);
  const letters = Array.from(bytes.subarray(0, handOffCodeLength), (byte) =>
    handOffAlphabet.charAt(byte % handOffAlphabet.length),
  );
  const checkCode = String(bytes.readUInt32BE(handOffCodeLength) % 10_000).padStart(4, '0');
  return { code: letters.join(''), checkCode };
}

export function viewOf(services: Services, row: RequestRow): SigningRequest {
  const { id, stage, providerMessage } = row;
  const { code, checkCode } = codesOf(services, id);
  const msLeft = isUnderWay(stage) ? Date.parse(row.expiresAt) - services.clock.now().getTime() : 0;
  return {
    id,
    subjectId: subjectIdOf(subjectOf(row.statement)),
    mode: row.providerId === null ? 'token' : 'remote',
    provider: row.providerName,
    stage,
    secondsLeft: Math.max(0, Math.ceil(msLeft / SECOND)),
    code: stage === 'awaiting_companion' ? code : null,
    checkCode,
    certificate: row.key?.summary ?? null,
    failure: failureAt[stage] ?? row.failure,
    providerMessage,
  };
}

export const oldRequestsJob = defineSchedule(
  'delete-old-signing-requests',
  DAY,
  async ({ db, clock }) => {
    await db.deleteFrom('signingRequests').where('expiresAt', '<', instant(clock, -DAY)).execute();
  },
);

export async function titleOf({ db }: Services, { contractId }: RequestRow): Promise<string> {
  const { title } = await db
    .selectFrom('contracts')
    .select('title')
    .where('id', '=', contractId)
    .executeTakeFirstOrThrow();
  return title;
}

export async function signatoryOf(
  { db }: Services,
  { userId, statement }: RequestRow,
): Promise<Signatory> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { user, statement };
}
