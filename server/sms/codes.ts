import type { User } from '@giaplai/core/accounts/user';
import { smsCodeMinutes } from '@giaplai/core/identity/phone';
import { instant, MINUTE } from '../clock';
import { randomCode } from '../codes';
import { keyedHash } from '../secrets';
import type { Services } from '../services';
import { smsLineTo } from './sms-line';
import type { SmsTables } from './tables';

type Purpose = SmsTables['smsCodes']['purpose'];
type Recipient = Pick<User, 'id' | 'phone' | 'language'>;

/** Covers the number, so that a code proves the phone that it was sent to and no other. */
const hashCode = ({ secret }: Services, { id, phone }: Recipient, code: string): Buffer =>
  keyedHash(secret, 'sms-code', id, phone ?? '', code);

/** False if the gateway did not take it. The earlier code then still works. */
export async function issueCode(
  services: Services,
  user: Recipient,
  purpose: Purpose,
): Promise<boolean> {
  const line = smsLineTo(services, user);
  const code = randomCode();
  try {
    await line.sendCode(purpose, code);
  } catch (err) {
    services.log.error({ err }, 'SMS not sent');
    return false;
  }
  const issued = {
    codeHash: hashCode(services, user, code),
    expiresAt: instant(services.clock, smsCodeMinutes * MINUTE),
  };
  await services.db
    .insertInto('smsCodes')
    .values({ userId: user.id, purpose, ...issued })
    .onConflict((conflict) => conflict.columns(['userId', 'purpose']).doUpdateSet(issued))
    .execute();
  return true;
}

export async function spendCode(
  services: Services,
  user: Recipient,
  purpose: Purpose,
  code: string,
): Promise<boolean> {
  const { numDeletedRows } = await services.db
    .deleteFrom('smsCodes')
    .where(({ and }) => and({ userId: user.id, purpose, codeHash: hashCode(services, user, code) }))
    .where('expiresAt', '>', instant(services.clock))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
