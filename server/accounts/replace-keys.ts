import { accountClaims } from '@giaplai/core/accounts/credentials';
import type { signInEndpoints } from '@giaplai/core/accounts/endpoints';
import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import type { Database } from '../database/connect';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import type { Subject } from '../subject';
import { changeAccount } from './change-account';
import { requireKeyProof } from './key-proof';
import { alertLetter } from './letters';
import { passwordColumns } from './passwords';
import { endOtherSessions, markUnlocked } from './sessions';
import { takeStaffInvitation } from './staff';

/** Whoever holds only the mailbox must not be able to destroy the owner's sealed seeds. */
async function retireKeys(trx: Database, user: User, retiredAt: string): Promise<void> {
  const { publicKey, signingKey, kycStatus } = user;
  const seeds = await trx
    .selectFrom('credentials')
    .select(['userId', 'passwordSalt', 'seedUnderPassword', 'seedUnderRecoveryCode'])
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('retiredKeys')
    .values({ ...seeds, publicKey, signingKey, wasVerified: kycStatus === 'verified', retiredAt })
    .execute();
}

export async function replaceKeys(
  call: Call<typeof signInEndpoints.replaceKeys>,
  subjects: Subject[],
): Promise<User> {
  const {
    services,
    input: { keys },
  } = call;
  const { publicKey, signingKey, seedUnderRecoveryCode } = keys;
  requireKeyProof(keys, accountClaims.ownKeys(call.user.email, keys), keys.attestation);
  const password = await passwordColumns(keys.password);

  return changeAccount(call, async ({ trx, user, isAddressProved }) => {
    refuseUnless(isAddressProved, 'address_not_proved');
    // Staff pass no identity check, so without this a mailbox alone would give their role.
    if (user.role !== 'party') {
      const invitation = await takeStaffInvitation(trx, user.email);
      refuseUnless(invitation?.role === user.role, 'staff_invitation_needed');
    }

    await retireKeys(trx, user, instant(services.clock));
    await trx
      .updateTable('credentials')
      .set({ ...password, seedUnderRecoveryCode })
      .where('userId', '=', user.id)
      .execute();
    const renewed = await trx
      .updateTable('users')
      .set({ publicKey, signingKey, kycStatus: 'none', kycMethod: null, kycVerifiedAt: null })
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await endOtherSessions(trx, call);
    await markUnlocked(trx, call);
    for (const subject of subjects) await subject.onKeysReplaced?.(services, trx, renewed);
    await queueLetter(trx, alertLetter(renewed, 'keys'));
    return renewed;
  });
}
