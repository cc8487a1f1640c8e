import type { Reporter, TestModule } from 'vitest/node';

/** Ends the run with one line that a script can read. A file that broke outside its tests counts as a failure. */
export default class Tally implements Reporter {
  onTestRunEnd(files: readonly TestModule[], unhandled: readonly unknown[]) {
    const tests = files.flatMap((file) => [...file.children.allTests()]);
    const count = (state: string) => tests.filter((test) => test.result().state === state).length;
    const broken = files.filter((file) => file.errors().length > 0).length + unhandled.length;
    console.log(`${count('passed')} passed, ${count('failed') + broken} failed`);
  }
}
