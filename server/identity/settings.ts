import { z } from 'zod';

export const identitySettings = {
  IDENTITY_AUTO_APPROVE: z.stringbool('must be true or false').default(false),
  IDENTITY_RETENTION_DAYS: z.coerce
    .number('must be a number of days from 1 to 3660')
    .int()
    .min(1)
    .max(3660)
    .default(14),
  OPERATOR_NAME: z.string().max(200).optional(),
  OPERATOR_CONTACT: z.string().max(300).optional(),
};
