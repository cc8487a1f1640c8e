import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { PROOF_MS } from './sessions';

interface HeldAccount {
  trx: Database;
  user: User;
  /** Whether this session has only just begun, with a mailed code. A swapped SIM must not do. */
  isAddressProved: boolean;
}

/** One change to an account at a time, and none from a session that the one before has ended. */
export function changeAccount<Result>(
  { services, user: { id }, sessionId }: Pick<Call, 'services' | 'user' | 'sessionId'>,
  change: (account: HeldAccount) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    const session = await trx
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', sessionId)
      .executeTakeFirst();
    refuseUnless(user && session, 'unauthenticated');
    const isAddressProved =
      session.begunWith === 'mail' && session.createdAt > instant(services.clock, -PROOF_MS);
    return change({ trx, user, isAddressProved });
  });
}
