import type { ErrorCode } from '@giaplai/core/errors/catalogue';
import { Refusal } from '@giaplai/core/errors/refusal';
import { sql } from 'kysely';
import { instant, SECOND } from '../clock';
import { prepared } from '../database/prepared';
import { keyedHash } from '../secrets';
import type { Services } from '../services';

export interface RateLimit {
  name: string;
  attempts: number;
  windowMs: number;
  code?: ErrorCode;
}

const idOf = ({ secret }: Services, limit: RateLimit, who: string): Buffer =>
  keyedHash(secret, 'rate-limit', limit.name, who);

/**
 * Counts attempts, or refuses. One statement, so parallel requests and other servers share the
 * count. Count guesses outside a transaction: a refusal must not undo the counting.
 */
export async function spendAttempt(
  services: Services,
  limit: RateLimit,
  who: string,
  count = 1,
): Promise<void> {
  const { db, clock } = services;
  const isOver = sql`rate_limits.resets_at <= ${instant(clock)}`;
  const { used, resetsAt } = await db
    .insertInto('rateLimits')
    .values({
      id: idOf(services, limit, who),
      used: count,
      resetsAt: instant(clock, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        used: sql`case when ${isOver} then 0 else rate_limits.used end + excluded.used`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used <= limit.attempts) return;
  const retryAfter = Math.ceil((Date.parse(resetsAt) - clock.now().getTime()) / SECOND);
  throw new Refusal(limit.code ?? 'rate_limited', { retryAfter });
}

const refund = prepared('update rate_limits set used = greatest(used - 1, 0) where id = $1');

/** Takes back an attempt that turned out to be right. */
export async function refundAttempt(
  services: Services,
  limit: RateLimit,
  who: string,
): Promise<void> {
  await refund(services.db, [idOf(services, limit, who)]);
}
