import { DAY, HOUR, MINUTE } from '../clock';
import { refundAttempt, spendAttempt, type RateLimit } from '../http/rate-limit';
import type { OpenCall } from '../http/route';

interface SignInLimit extends RateLimit {
  per: 'network' | 'email' | 'both';
}

// The narrower limit comes first, so that one network cannot use up an address's whole allowance.
// Those for a network are generous, as a mobile carrier puts many people behind one address.
export const signInLimits = {
  codesSent: [
    { name: 'codes-by-network', per: 'network', attempts: 100, windowMs: HOUR },
    { name: 'codes-by-both', per: 'both', attempts: 5, windowMs: 15 * MINUTE },
    { name: 'codes-by-email', per: 'email', attempts: 30, windowMs: HOUR },
  ],
  codeGuesses: [
    { name: 'guesses-by-network', per: 'network', attempts: 100, windowMs: HOUR },
    { name: 'guesses-by-both', per: 'both', attempts: 5, windowMs: 15 * MINUTE },
    { name: 'guesses-by-email', per: 'email', attempts: 20, windowMs: DAY },
  ],
  passwordGuesses: [
    { name: 'passwords-by-network', per: 'network', attempts: 200, windowMs: HOUR },
    { name: 'passwords-by-both', per: 'both', attempts: 10, windowMs: 15 * MINUTE },
    { name: 'passwords-by-email', per: 'email', attempts: 60, windowMs: HOUR },
  ],
} satisfies Record<string, SignInLimit[]>;

/** Counts an attempt before it is tried, and returns the way to take it back. */
export async function countAttempt(
  { services, address }: Pick<OpenCall, 'services' | 'address'>,
  limits: SignInLimit[],
  email: string,
): Promise<() => Promise<void>> {
  const who = { network: address, email, both: `${address} ${email}` };
  for (const limit of limits) await spendAttempt(services, limit, who[limit.per]);
  return async () => {
    for (const limit of limits) await refundAttempt(services, limit, who[limit.per]);
  };
}
