import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { signatureInputSchema } from '../contracts/commands';
import { contractStateSchema } from '../contracts/state';
import { statementSchema } from '../contracts/statements';
import { idSchema, instantSchema, oneTimeCodeSchema } from '../fields';

export const signingCodeRules = { validMinutes: 5, attempts: 3, lockMinutes: 15 } as const;

export const signingEndpoints = {
  lock: defineEndpoint({
    name: 'getSigningLock',
    method: 'get',
    path: '/signing-lock',
    summary: 'See whether wrong codes have locked signing',
    access: ['party'],
    input: z.object({}),
    output: z.object({ lockedUntil: instantSchema.nullable(), secondsLeft: z.int() }),
  }),
  sendCode: defineEndpoint({
    name: 'sendSigningCode',
    method: 'post',
    path: '/contracts/{contractId}/signing-code',
    summary: 'Send a code that signs this statement and no other',
    access: ['party'],
    input: z.object({
      contractId: idSchema,
      statement: statementSchema,
      channel: z.enum(['email', 'sms']).default('email'),
    }),
    output: z.object({ sentTo: z.string(), expiresAt: instantSchema }),
  }),
  signElectronically: defineEndpoint({
    name: 'signElectronically',
    method: 'post',
    path: '/contracts/{contractId}/sign',
    summary: 'Sign a version or an event with a drawing and a code',
    access: ['party'],
    input: signatureInputSchema.extend({
      contractId: idSchema,
      drawingRef: idSchema,
      code: oneTimeCodeSchema,
    }),
    output: contractStateSchema,
  }),
};
