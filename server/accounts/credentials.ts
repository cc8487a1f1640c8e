import { accountClaims } from '@giaplai/core/accounts/credentials';
import type { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import { changeAccount } from './change-account';
import { requireKeyProof } from './key-proof';
import { alertLetter } from './letters';
import { checkPassword, passwordColumns } from './passwords';
import { endOtherSessions } from './sessions';

export async function setPassword(call: Call<typeof accountEndpoints.setPassword>): Promise<void> {
  const { password, attestation, currentSignInSecret } = call.input;
  requireKeyProof(call.user, accountClaims.setPassword(call.user.id, password), attestation);
  if (currentSignInSecret) {
    refuseUnless(await checkPassword(call, call.user.email, currentSignInSecret), 'password_wrong');
  }
  const columns = await passwordColumns(password);

  await changeAccount(call, async ({ trx, user, isAddressProved }) => {
    refuseUnless(currentSignInSecret || isAddressProved, 'address_not_proved');
    await trx.updateTable('credentials').set(columns).where('userId', '=', user.id).execute();
    await endOtherSessions(trx, call);
    await queueLetter(trx, alertLetter(user, 'password'));
  });
}

export async function setRecoveryCode(
  call: Call<typeof accountEndpoints.setRecoveryCode>,
): Promise<void> {
  const { seedUnderRecoveryCode, attestation } = call.input;
  requireKeyProof(
    call.user,
    accountClaims.setRecoveryCode(call.user.id, seedUnderRecoveryCode),
    attestation,
  );

  await changeAccount(call, async ({ trx, user }) => {
    await trx
      .updateTable('credentials')
      .set({ seedUnderRecoveryCode })
      .where('userId', '=', user.id)
      .execute();
    await queueLetter(trx, alertLetter(user, 'recoveryCode'));
  });
}
