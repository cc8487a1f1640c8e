import type { User } from '@giaplai/core/accounts/user';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { formatPhone } from '@giaplai/core/identity/phone';
import type { Services } from '../services';

/** Without accents, as is usual for codes: one accent cuts a message from 160 characters to 70. */
const wording = {
  vi: {
    phone: 'ma xac minh so dien thoai',
    signIn: 'ma dang nhap',
    signing: 'ma OTP de KY hop dong hoac van ban',
    message: (code: string, what: string) =>
      `${code} la ${what} tren Giap Lai. Khong cung cap ma nay cho bat ky ai.`,
  },
  en: {
    phone: 'verify this number',
    signIn: 'sign in',
    signing: 'SIGN a contract or notice',
    message: (code: string, what: string) =>
      `${code} is your Giap Lai code to ${what}. Never tell it to anyone.`,
  },
};

export interface SmsLine {
  /** As people write it. */
  number: string;
  sendCode(purpose: 'phone' | 'signIn' | 'signing', code: string): Promise<void>;
}

/** Refuses unless there is both a gateway and a number. */
export function smsLineTo(
  { sms }: Services,
  { phone, language }: Pick<User, 'phone' | 'language'>,
): SmsLine {
  refuseUnless(sms, 'sms_not_offered');
  refuseUnless(phone, 'phone_required');
  const words = wording[language];
  return {
    number: formatPhone(phone),
    sendCode: (purpose, code) => sms.send({ to: phone, text: words.message(code, words[purpose]) }),
  };
}
