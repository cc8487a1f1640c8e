import { Refusal } from '@giaplai/core/errors/refusal';
import { SECOND, type Clock } from '../clock';
import type { Services } from '../services';

export interface SigningLock {
  lockedUntil: string | null;
  secondsLeft: number;
}

export function lockEndingAt(clock: Clock, end: string | null | undefined): SigningLock {
  const secondsLeft = end ? Math.ceil((Date.parse(end) - clock.now().getTime()) / SECOND) : 0;
  return end && secondsLeft > 0
    ? { lockedUntil: end, secondsLeft }
    : { lockedUntil: null, secondsLeft: 0 };
}

export async function signingLockOf({ db, clock }: Services, userId: string): Promise<SigningLock> {
  const attempts = await db
    .selectFrom('signingAttempts')
    .select('lockedUntil')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return lockEndingAt(clock, attempts?.lockedUntil);
}

export function refuseIfLocked({ secondsLeft }: SigningLock): void {
  if (secondsLeft > 0) throw new Refusal('signing_locked', { secondsLeft });
}
