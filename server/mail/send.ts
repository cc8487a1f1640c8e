import type { Database } from '../database/connect';
import { defineJob, enqueue } from '../jobs/job';
import type { Services } from '../services';
import { layOut, type Letter } from './letter';

/** Sends at once and rejects on failure: for codes, which someone waits for and no queue may hold. */
export async function sendLetter({ mail }: Services, letter: Letter): Promise<void> {
  await mail.send(layOut(letter));
}

export const sendLetterJob = defineJob<Letter>('send-letter', sendLetter);

/** Sends once the transaction commits, and keeps trying while the mail server is down. */
export async function queueLetter(db: Database, letter: Omit<Letter, 'code'>): Promise<void> {
  await enqueue(db, sendLetterJob, letter);
}
