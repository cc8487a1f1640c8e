import { fork } from 'node:child_process';
import { once } from 'node:events';
import { MINUTE } from '@giaplai/server/clock';
import { afterAll, expect, onTestFailed, test } from 'vitest';

/** In a process of its own, so that an input that loops or fills the heap fails only its test. */
async function startFuzzer() {
  const child = fork(new URL('fuzz/fuzz-process.ts', import.meta.url), {
    execArgv: ['--max-old-space-size=384', '--import', 'tsx'],
  });
  const died = once(child, 'exit').then((cause) => [`The process ended: ${cause}`]);
  const answer = async () => (await Promise.race([once(child, 'message'), died]))[0];
  return {
    parsers: await answer(),
    fuzz: (parser: string) => (child.send(parser), answer()),
    stop: () => void child.kill('SIGKILL'),
  };
}

let fuzzer = await startFuzzer();
afterAll(() => fuzzer.stop());

test.each(fuzzer.parsers)(
  '%s: damaged input is refused or read rightly, within the caps on time and memory',
  async (parser: string) => {
    onTestFailed(async () => {
      fuzzer.stop();
      fuzzer = await startFuzzer();
    });
    expect(await fuzzer.fuzz(parser)).toBe('sound');
  },
  5 * MINUTE,
);
