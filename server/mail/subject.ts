import { emailSchema } from '@giaplai/core/fields';
import { z } from 'zod';
import { defineAdminCommand } from '../admin/command';
import { SetupError } from '../setup-error';
import type { Subject } from '../subject';
import { sendLetter, sendLetterJob } from './send';

const sendTestMail = defineAdminCommand({
  name: 'send-test-mail',
  summary: 'Try the mail settings.',
  options: z.object({ to: emailSchema }),
  async run(services, { to }) {
    const paragraphs = [`Máy chủ ${services.publicUrl} đã gửi được thư.`];
    await sendLetter(services, { to, language: 'vi', subject: 'Thư thử', paragraphs }).catch(
      (error: Error) => {
        throw new SetupError(`The mail was not sent. ${error.message}`);
      },
    );
    return `The mail server took a message for ${to}.`;
  },
});

export const mail: Subject = { jobs: [sendLetterJob], adminCommands: [sendTestMail] };
