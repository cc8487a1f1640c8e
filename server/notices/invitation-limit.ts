import type { Actor } from '@giaplai/core/contracts/obstacles';
import type { Decision } from '@giaplai/core/rules/decide';
import { DAY } from '../clock';
import type { Database } from '../database/connect';
import { spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Services } from '../services';

const aDay = (name: string, attempts: number): RateLimit => ({
  name,
  attempts,
  windowMs: DAY,
  code: 'invitation_limit_reached',
});

/** An invitation carries the sender's own title, so it could be used to mail anything to anyone. */
export const invitationLimits = {
  inAll: aDay('invitations', 10_000),
  newcomersByPerson: aDay('newcomers', 200),
  newcomersByIntegration: aDay('newcomers', 5000),
};

/**
 * Counted in the transaction, so that only what is really sent counts. Call it last: the sender's
 * other requests wait from here until the commit.
 */
export async function countInvitations(
  services: Services,
  trx: Database,
  sender: Actor,
  { announcements }: Decision,
): Promise<void> {
  const invited = announcements.flatMap(({ kind, recipients }) =>
    kind === 'invited' ? recipients : [],
  );
  if (invited.length === 0) return;
  const { inAll, newcomersByPerson, newcomersByIntegration } = invitationLimits;
  const inTransaction = { ...services, db: trx };
  await spendAttempt(inTransaction, inAll, sender.id, invited.length);

  const newcomers = invited.filter(({ userId }) => !userId).length;
  const limit = sender.role === 'integration' ? newcomersByIntegration : newcomersByPerson;
  if (newcomers > 0) await spendAttempt(inTransaction, limit, sender.id, newcomers);
}
