import { ok } from 'node:assert';
import { isRefusal } from '@giaplai/core/errors/refusal';
import fc from 'fast-check';
import { targets, type Target } from './targets';

// Processor time, not the clock's, so that a busy machine changes nothing.
const MOST_SECONDS = 4;
const MOST_MEGABYTES = 768;

async function fuzz({ runs, sound, damaged, extremes = [], check }: Target) {
  await check(sound);
  const property = fc.asyncProperty(damaged, async (input) => {
    const before = process.cpuUsage();
    try {
      await check(input);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    const seconds = process.cpuUsage(before).user / 1e6;
    const megabytes = process.memoryUsage.rss() / 2 ** 20;
    ok(
      seconds < MOST_SECONDS && megabytes < MOST_MEGABYTES,
      `It took ${seconds} s and ${megabytes} MB.`,
    );
  });
  const examples = extremes.map((input) => [input]);
  const seed = Number(process.env.FAULT_SEED ?? 1);
  const run = await fc.check(property, { seed, examples, numRuns: runs, endOnFailure: true });
  if (!run.failed) return 'sound';
  return `Input ${run.numRuns}: ${run.errorInstance.stack}\n${fc.stringify(run.counterexample).slice(0, 300)}`;
}

process.on('message', async (name: string) =>
  process.send!(await fuzz(targets[name]).catch(String)),
);
process.send!(Object.keys(targets));
