import type { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { announceAccountChange } from '../contracts/account-changes';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { changeAccount } from './change-account';

/** New keys undo the verification but not the name: only the same person may verify again. */
async function isNameLocked(db: Database, { id, kycStatus }: User): Promise<boolean> {
  if (kycStatus === 'pending' || kycStatus === 'verified') return true;
  const retired = await db
    .selectFrom('retiredKeys')
    .select('wasVerified')
    .where('userId', '=', id)
    .execute();
  return retired.some(({ wasVerified }) => wasVerified);
}

export function updateProfile(call: Call<typeof accountEndpoints.updateProfile>): Promise<User> {
  return changeAccount(call, async ({ trx, user }) => {
    const { fullName = user.fullName, language = user.language } = call.input;
    refuseUnless(fullName === user.fullName || !(await isNameLocked(trx, user)), 'name_locked');
    await trx.updateTable('users').set({ fullName, language }).where('id', '=', user.id).execute();
    if (fullName !== user.fullName) await announceAccountChange(trx, user.id);
    return { ...user, fullName, language };
  });
}
