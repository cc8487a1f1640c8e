import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { phoneEndpoints } from '@giaplai/core/identity/phone';
import { countAttempt, signInLimits } from '../accounts/limits';
import type { OpenCall } from '../http/route';
import { defineJob, enqueue } from '../jobs/job';
import type { Services } from '../services';
import { issueCode, spendCode } from './codes';

function phoneOwner({ db }: Services, email: string): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('phone', 'is not', null)
    .executeTakeFirst();
}

export const signInCodeJob = defineJob<{ email: string }>(
  'send-sign-in-sms',
  async (services, { email }) => {
    const user = await phoneOwner(services, email);
    if (user && services.sms) await issueCode(services, user, 'signIn');
  },
);

/** A job looks the account up, so that no answer, failure or delay tells whether there is one. */
export async function sendSignInCode(
  call: OpenCall<typeof phoneEndpoints.sendSignInCode>,
): Promise<void> {
  refuseUnless(call.services.sms, 'sms_not_offered');
  await countAttempt(call, signInLimits.codesSent, call.input.email);
  await enqueue(call.services.db, signInCodeJob, call.input);
}

export async function spendSmsSignInCode(
  services: Services,
  email: string,
  code: string,
): Promise<boolean> {
  const user = await phoneOwner(services, email);
  return !!user && spendCode(services, user, 'signIn', code);
}
