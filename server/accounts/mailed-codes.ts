import { randomUUID } from 'node:crypto';
import {
  mailedCodeMinutes,
  type LockedSession,
  type ProvedAddress,
  type signInEndpoints,
} from '@giaplai/core/accounts/endpoints';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { instant, MINUTE } from '../clock';
import { randomCode } from '../codes';
import type { OpenCall } from '../http/route';
import { sendLetter } from '../mail/send';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { spendSmsSignInCode } from '../sms/sign-in';
import { codeLetter } from './letters';
import { countAttempt, signInLimits } from './limits';
import { beginSession } from './sessions';
import { issueTicket } from './sign-up';

const hashCode = ({ secret }: Services, email: string, code: string): Buffer =>
  keyedHash(secret, 'mailed-code', email, code);

/** Never looks at the accounts, so no answer, failure or delay can tell whether there is one. */
export async function sendCode(call: OpenCall<typeof signInEndpoints.sendCode>): Promise<void> {
  const {
    services,
    language,
    input: { email },
  } = call;
  const { db, clock, log } = services;
  const refund = await countAttempt(call, signInLimits.codesSent, email);

  const id = randomUUID();
  const code = randomCode();
  const expiresAt = instant(clock, mailedCodeMinutes * MINUTE);
  await db
    .insertInto('mailedCodes')
    .values({ id, email, codeHash: hashCode(services, email, code), expiresAt })
    .execute();
  try {
    await sendLetter(services, codeLetter(email, language, code));
  } catch (err) {
    log.error({ err }, 'sign-in code not sent');
    await db.deleteFrom('mailedCodes').where('id', '=', id).execute();
    await refund();
    throw new Refusal('code_not_sent');
  }
  // Only now, so that a resend that fails leaves the earlier code working.
  await db
    .deleteFrom('mailedCodes')
    .where('email', '=', email)
    .where('expiresAt', '<', expiresAt)
    .execute();
}

export async function verifyCode(
  call: OpenCall<typeof signInEndpoints.verifyCode>,
): Promise<LockedSession | ProvedAddress> {
  const { services } = call;
  const { email, code, deviceName } = call.input;
  const { db, clock } = services;
  const refund = await countAttempt(call, signInLimits.codeGuesses, email);
  const { numDeletedRows } = await db
    .deleteFrom('mailedCodes')
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(services, email, code))
    .where('expiresAt', '>', instant(clock))
    .executeTakeFirst();
  const isMailed = numDeletedRows > 0;
  refuseUnless(isMailed || (await spendSmsSignInCode(services, email, code)), 'mailed_code_wrong');
  await refund();

  const account = await db
    .selectFrom('users')
    .innerJoin('credentials', 'userId', 'id')
    .select(['id', 'email', 'publicKey', 'signingKey', 'seedUnderRecoveryCode'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!account) return issueTicket(services, email);

  const { seedUnderRecoveryCode, ...user } = account;
  const session = await beginSession(services, db, {
    userId: user.id,
    deviceName,
    begunWith: isMailed ? 'mail' : 'sms',
  });
  return { kind: 'locked', ...session, user, seedUnderRecoveryCode };
}
