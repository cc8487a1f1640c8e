import sharp from 'sharp';
import type { Submission } from '../identity-service';
import { loadExaminer } from './examine';

// The other cores are for requests, and no picture should stay in memory after its check.
sharp.concurrency(1);
sharp.cache(false);

const examiner = loadExaminer();

// A fault is left to end the process, which fails that one check. The next starts afresh.
process.on('message', async (submission: Submission) => {
  const examine = await examiner;
  process.send?.(await examine(submission));
});
process.on('disconnect', () => process.exit());
