import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { emailSchema, failsAs, oneTimeCodeSchema } from '../fields';

/** A Vietnamese mobile number in any usual spelling. 084… is a network's prefix, so length decides. */
export const phoneSchema = z
  .string(failsAs('phone_invalid'))
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/[\s.()\p{Pd}\p{Cf}]/gu, '')
      .replace(/^(?:(?:\+|00)?84)?0?(\d{9})$/, '+84$1'),
  )
  .regex(/^\+84[35789]\d{8}$/, failsAs('phone_invalid'));

/** As it is written at home: 0912 345 678. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+84(\d{3})(\d{3})/, '0$1 $2 ');
}

export const smsCodeMinutes = 5;

export const phoneEndpoints = {
  offer: defineEndpoint({
    name: 'getSmsOffer',
    method: 'get',
    path: '/sms',
    summary: 'See whether this server can send SMS',
    access: 'public',
    input: z.object({}),
    output: z.object({ isOffered: z.boolean() }),
  }),
  sendCode: defineEndpoint({
    name: 'sendPhoneCode',
    method: 'post',
    path: '/account/phone/code',
    summary: 'Send a code to a mobile number, to prove that it is yours',
    access: ['party'],
    input: z.object({ phone: phoneSchema }),
    output: z.object({}),
  }),
  confirm: defineEndpoint({
    name: 'confirmPhone',
    method: 'put',
    path: '/account/phone',
    summary: 'Make a number yours with the code that was sent to it',
    access: ['party'],
    input: z.object({ phone: phoneSchema, code: oneTimeCodeSchema }),
    output: userSchema,
  }),
  remove: defineEndpoint({
    name: 'removePhone',
    method: 'delete',
    path: '/account/phone',
    summary: 'Remove your mobile number',
    access: ['party'],
    input: z.object({}),
    output: userSchema,
  }),
  sendSignInCode: defineEndpoint({
    name: 'sendSignInCodeBySms',
    method: 'post',
    path: '/auth/send-code/sms',
    summary: 'Send a sign-in code to the account’s verified number, if there is one',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: z.object({}),
  }),
};
