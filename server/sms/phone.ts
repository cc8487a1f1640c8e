import type { User } from '@giaplai/core/accounts/user';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { formatPhone, type phoneEndpoints } from '@giaplai/core/identity/phone';
import { DAY, HOUR } from '../clock';
import { publish } from '../feed/publish';
import { refundAttempt, spendAttempt, type RateLimit } from '../http/rate-limit';
import type { Call } from '../http/route';
import { queueLetter } from '../mail/send';
import type { Services } from '../services';
import { issueCode, spendCode } from './codes';

/** Messages cost the operator money, and a stranger's phone must not be flooded. */
const sends: RateLimit = { name: 'phone-code', attempts: 6, windowMs: DAY };
const guesses: RateLimit = { name: 'phone-guess', attempts: 5, windowMs: HOUR };

const alerts = {
  vi: {
    subject: 'Tài khoản của bạn có số điện thoại mới',
    body: 'Mã đăng nhập và mã ký có thể được gửi đến số {number}. Nếu không phải bạn thêm số này, hãy gỡ nó trong Cài đặt và đổi mật khẩu ngay.',
  },
  en: {
    subject: 'A phone number was added to your account',
    body: 'Sign-in and signing codes can now be sent to {number}. If you did not add it, remove it in Settings and change your password now.',
  },
};

export async function sendPhoneCode({
  services,
  user,
  input: { phone },
}: Call<typeof phoneEndpoints.sendCode>): Promise<void> {
  for (const who of [user.id, phone]) await spendAttempt(services, sends, who);
  if (await issueCode(services, { ...user, phone }, 'phone')) return;
  for (const who of [user.id, phone]) await refundAttempt(services, sends, who);
  throw new Refusal('code_not_sent');
}

export function setPhone({ db }: Services, userId: string, phone: string | null): Promise<User> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set({ phone })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await publish(trx, [{ userId, topic: 'account' }]);
    if (phone) {
      const { subject, body } = alerts[user.language];
      const paragraphs = [body.replace('{number}', formatPhone(phone))];
      await queueLetter(trx, { to: user.email, language: user.language, subject, paragraphs });
    }
    return user;
  });
}

export async function confirmPhone({
  services,
  user,
  input: { phone, code },
}: Call<typeof phoneEndpoints.confirm>): Promise<User> {
  await spendAttempt(services, guesses, user.id);
  refuseUnless(await spendCode(services, { ...user, phone }, 'phone', code), 'sms_code_wrong');
  return setPhone(services, user.id, phone);
}
