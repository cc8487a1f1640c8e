import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant, SECOND } from '../clock';
import { decryptAtRest, encryptAtRest, keyedHash } from '../secrets';
import type { OpenCall, RouteOptions } from './route';

const RENEW_MS = 5 * SECOND;
/** A claim not renewed for this long belonged to a server that died. */
const ABANDONED_MS = 30 * SECOND;
const POLL_MS = 50;

interface Attempt<C, Output> extends Pick<RouteOptions<C, Output>, 'onRepeat'> {
  endpoint: Endpoint;
  call: C;
  callerId: string;
  handler(call: C): Promise<Output>;
}

/** Resolves with the first request's answer, or with null once this request is the one to run. */
async function claimOrWait(
  call: OpenCall,
  id: Buffer,
  requestHash: Buffer,
): Promise<Buffer | null> {
  const { db, clock } = call.services;
  for (;;) {
    const claim = { requestHash, claimedAt: instant(clock) };
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('idempotencyKeys')
      .values({ id, ...claim })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(claim)
          .where('idempotencyKeys.answer', 'is', null)
          .where('idempotencyKeys.claimedAt', '<', instant(clock, -ABANDONED_MS)),
      )
      .executeTakeFirst();
    if (numInsertedOrUpdatedRows) return null;

    const first = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    refuseUnless(!first || first.requestHash.equals(requestHash), 'idempotency_key_reused');
    if (first?.answer) return first.answer;
    await sleep(POLL_MS, undefined, { signal: call.signal });
  }
}

function holdingClaim<Output>(
  { services: { db, clock, log } }: OpenCall,
  id: Buffer,
  work: Promise<Output>,
): Promise<Output> {
  const renew = (): Promise<unknown> =>
    db
      .updateTable('idempotencyKeys')
      .set({ claimedAt: instant(clock) })
      .where('id', '=', id)
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'idempotency key not renewed'));
  const renewing = setInterval(renew, RENEW_MS);
  return work.finally(() => clearInterval(renewing));
}

/** Runs a write once for each idempotency key. One that fails frees its key for another try. */
export async function answerOnce<C extends OpenCall, Output>(
  attempt: Attempt<C, Output>,
): Promise<Output> {
  const { endpoint, call, callerId, handler, onRepeat } = attempt;
  const key = call.idempotencyKey;
  if (!key || endpoint.method === 'get' || onRepeat === 'run') return handler(call);

  const { db, secret } = call.services;
  const request = createHash('sha256')
    .update(JSON.stringify(call.input))
    .update(call.bytes)
    .digest('hex');
  const id = keyedHash(secret, 'idempotency-key', callerId, endpoint.name, key);
  // Neither the key nor the request is stored, so only whoever repeats them can open the answer.
  const purpose = `answer ${request} ${key}`;

  const kept = await claimOrWait(call, id, keyedHash(secret, 'request', key, request));
  if (kept) return onRepeat?.(call) ?? JSON.parse(decryptAtRest(secret, purpose, kept).toString());

  const output = await holdingClaim(call, id, handler(call)).catch(async (error: unknown) => {
    await db.deleteFrom('idempotencyKeys').where('id', '=', id).execute();
    throw error;
  });
  const answer = encryptAtRest(
    secret,
    purpose,
    Buffer.from(onRepeat ? '' : JSON.stringify(output)),
  );
  await db.updateTable('idempotencyKeys').set({ answer }).where('id', '=', id).execute();
  return output;
}
