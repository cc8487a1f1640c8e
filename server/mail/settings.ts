import { z } from 'zod';

export const mailSettings = {
  SMTP_URL: z.url({
    protocol: /^(smtps|smtp|smtp\+plain)$/,
    hostname: /./,
    error: 'must start with smtps://, smtp:// or smtp+plain:// and name a host',
  }),
  MAIL_FROM: z.email('must be an e-mail address'),
};
