import { z } from 'zod';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import type { SmsGateway } from './gateway';
import { smppGateway } from './smpp-gateway';

export const smsSettings = {
  SMPP_URL: z
    .url({
      protocol: /^s?smpp$/,
      hostname: /./,
      error: 'must start with ssmpp:// or smpp:// and name a host',
    })
    .optional(),
  SMS_FROM: z
    .string()
    .regex(/^[A-Za-z\d .-]{1,11}$/, 'must be up to 11 letters or digits')
    .optional(),
};

export function smsGateway({ SMPP_URL, SMS_FROM }: Settings): SmsGateway | undefined {
  if (!SMPP_URL) return undefined;
  if (!SMS_FROM) throw new SetupError('SMS_FROM: must be set together with SMPP_URL.');
  return smppGateway({ url: SMPP_URL, from: SMS_FROM });
}
