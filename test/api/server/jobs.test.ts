import { DAY, HOUR, MINUTE } from '@giaplai/server/clock';
import { defineJob, defineSchedule, enqueue } from '@giaplai/server/jobs/job';
import { startWorker } from '@giaplai/server/jobs/worker';
import { queueLetter } from '@giaplai/server/mail/send';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../../support/api-server';

const server = await serverForTests();

test('a job runs only if its transaction commits, and not before its delay', async () => {
  const ran: string[] = [];
  const job = defineJob<{ word: string }>('note', async (_, { word }) => void ran.push(word));
  onTestFinished(await startWorker(server.services, [job]));

  const undone = await server.db.startTransaction().execute();
  await enqueue(undone, job, { word: 'undone' });
  await undone.rollback().execute();
  await enqueue(server.db, job, { word: 'replaced' }, { delayMs: HOUR, key: 'one' });
  await enqueue(server.db, job, { word: 'later' }, { delayMs: HOUR, key: 'one' });
  await enqueue(server.db, job, { word: 'now' });

  await server.advance(50 * MINUTE);
  expect(ran).toEqual(['now']);
  await server.advance(10 * MINUTE);
  expect(ran).toEqual(['now', 'later']);
});

test('a schedule runs once an interval on two servers, and outlives a failure', async () => {
  let runs = 0;
  const daily = defineSchedule('daily', DAY, async () => {
    if (++runs === 2) throw new Error('a bad day');
  });
  onTestFinished(await startWorker(server.services, [daily]));
  await server.runDueJobs();
  onTestFinished(await startWorker(server.services, [daily]));

  await server.advance(23 * HOUR);
  expect(runs).toBe(1);
  await server.advance(HOUR);
  await server.advance(DAY);
  expect(runs).toBe(3);
  expect(server.logs.join('')).toContain('a bad day');
});

test('a queued letter waits out a mail server that is down, and arrives once', async () => {
  const to = 'patient@example.test';
  server.inbox.refusing = true;
  await queueLetter(server.db, { to, language: 'en', subject: 'Hello', paragraphs: [] });
  await server.runDueJobs();
  server.inbox.refusing = false;

  await server.advance(HOUR);
  expect(server.inbox.to(to)).toMatchObject([{ subject: 'Hello' }]);
});

test('jobs go on after the queue fails to mark one as done, and that one is taken up again', async () => {
  const to = 'steady@example.test';
  const send = (subject: string) =>
    queueLetter(server.db, { to, language: 'en', subject, paragraphs: [] });
  const subjects = () => server.inbox.to(to).map(({ subject }) => subject);
  const { pool } = server.services;
  const patience = { timeout: 60_000 };

  await pool.query(`create trigger fault before delete on graphile_worker._private_jobs
    execute function refuse_change()`);
  await send('First');
  await expect.poll(() => server.logs.join(''), patience).toContain('Failed to complete jobs');
  await pool.query('drop trigger fault on graphile_worker._private_jobs');
  await send('Second');
  await expect.poll(subjects, patience).toEqual(['First', 'Second']);

  await pool.query(`update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'
    where payload ->> 'subject' = 'First'`);
  await expect.poll(subjects, patience).toEqual(['First', 'Second', 'First']);
});
