import { timingSafeEqual } from 'node:crypto';
import type { Statement } from '@giaplai/core/contracts/statements';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { signingCodeRules } from '@giaplai/core/signing/endpoints';
import { HOUR, instant, MINUTE, SECOND } from '../clock';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';
import type { RateLimit } from '../http/rate-limit';
import { defineSchedule } from '../jobs/job';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { lockEndingAt, refuseIfLocked } from './lock';

export interface SigningCode {
  userId: string;
  statement: Statement;
  code: string;
}

/** A code that signs is not counted, so this never slows someone with a pile to sign. */
export const unusedCodes: RateLimit = { name: 'signing-code', attempts: 60, windowMs: 15 * MINUTE };

export const expiredCodesJob = defineSchedule(
  'forget-signing-codes',
  HOUR,
  async ({ db, clock }) => {
    await db.deleteFrom('signingCodes').where('expiresAt', '<=', instant(clock)).execute();
  },
);

function hashed(secret: string, { userId, statement, code }: SigningCode) {
  const statementHash = canonicalHash(statement);
  return {
    userId,
    statementHash,
    codeHash: keyedHash(secret, 'signing-code', userId, statementHash, code),
  };
}

/** Replaces the user's earlier code for the same statement. Returns when it expires. */
export async function storeCode(
  { db, clock, secret }: Services,
  sent: SigningCode,
): Promise<string> {
  const expiresAt = instant(clock, signingCodeRules.validMinutes * MINUTE);
  const row = { ...hashed(secret, sent), expiresAt };
  await db
    .insertInto('signingCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'statementHash']).doUpdateSet(row))
    .execute();
  return expiresAt;
}

// Locks the user's row, so that parallel guesses are judged one after another.
const lockAttempts = prepared<{ wrongCodes: number; lockedUntil: string | null }>(`
  insert into signing_attempts (user_id, wrong_codes) values ($1, 0)
  on conflict (user_id) do update set user_id = $1
  returning wrong_codes as "wrongCodes", locked_until as "lockedUntil"`);

const findCode = prepared<{ codeHash: Buffer }>(`
  select code_hash as "codeHash" from signing_codes
  where user_id = $1 and statement_hash = $2 and expires_at > $3`);

const deleteCode = prepared('delete from signing_codes where user_id = $1 and statement_hash = $2');

/**
 * Uses up a right code. The refusal of a wrong one is returned and not thrown, because the
 * transaction must commit for it to count.
 */
export async function spendCode(
  { clock, secret }: Services,
  trx: Database,
  typed: SigningCode,
): Promise<Refusal | null> {
  const { userId, statementHash, codeHash } = hashed(secret, typed);
  const [{ wrongCodes = 0, lockedUntil } = {}] = await lockAttempts(trx, [userId]);
  refuseIfLocked(lockEndingAt(clock, lockedUntil));

  const [sent] = await findCode(trx, [userId, statementHash, instant(clock)]);
  refuseUnless(sent, 'signing_code_expired');

  const attempts = trx.updateTable('signingAttempts').where('userId', '=', userId);
  if (timingSafeEqual(sent.codeHash, codeHash)) {
    await deleteCode(trx, [userId, statementHash]);
    if (wrongCodes > 0) await attempts.set({ wrongCodes: 0 }).execute();
    return null;
  }

  const attemptsLeft = signingCodeRules.attempts - wrongCodes - 1;
  if (attemptsLeft > 0) {
    await attempts.set({ wrongCodes: wrongCodes + 1 }).execute();
    return new Refusal('signing_code_wrong', { attemptsLeft });
  }
  const lockMs = signingCodeRules.lockMinutes * MINUTE;
  await attempts.set({ wrongCodes: 0, lockedUntil: instant(clock, lockMs) }).execute();
  await trx.deleteFrom('signingCodes').where('userId', '=', userId).execute();
  return new Refusal('signing_locked', { secondsLeft: lockMs / SECOND });
}
