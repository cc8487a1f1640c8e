import { fork, type ChildProcess } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import type { Findings } from '@giaplai/core/identity/findings';
import { MINUTE } from '../../clock';
import { ownProgram } from '../../own-files';
import type { IdentityChecker, Submission } from '../identity-service';

const LONGEST_CHECK_MS = 3 * MINUTE;

function startProcess(): ChildProcess {
  const { file, execArgv } = ownProgram('identity/checker/worker');
  // It decodes strangers' pictures, so it is given none of the server's settings.
  const child = fork(file, { execArgv, env: {}, serialization: 'advanced' });
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  child.unref();
  child.channel?.unref();
  return child;
}

function ask(child: ChildProcess, submission: Submission): Promise<Findings> {
  const overdue = setTimeout(() => child.kill('SIGKILL'), LONGEST_CHECK_MS);
  return new Promise<Findings>((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    child.once('exit', (code, signal) => reject(new Error(`The checker ended: ${signal ?? code}`)));
    child.send(submission, (error) => error && reject(error));
  }).finally(() => {
    clearTimeout(overdue);
    for (const event of ['message', 'error', 'exit']) child.removeAllListeners(event);
  });
}

/** Runs the checks in a process of their own, which holds the models only while there is work. */
export class OwnChecker implements IdentityChecker {
  readonly name = 'giaplai-ekyc';
  private child: ChildProcess | undefined;
  private idle: NodeJS.Timeout | undefined;
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly idleMs = 2 * MINUTE) {}

  /** Of the process, while there is one. */
  get pid(): number | undefined {
    return this.child?.connected ? this.child.pid : undefined;
  }

  check(submission: Submission): Promise<Findings> {
    const findings = this.turn.then(() => this.checkNow(submission));
    this.turn = findings.catch(() => undefined);
    return findings;
  }

  stop(): void {
    if (this.child?.connected) this.child.disconnect();
  }

  private checkNow(submission: Submission): Promise<Findings> {
    clearTimeout(this.idle);
    if (!this.child?.connected) this.child = startProcess();
    return ask(this.child, submission)
      .catch((error: unknown) => {
        this.stop();
        throw error;
      })
      .finally(() => {
        this.idle = setTimeout(() => this.stop(), this.idleMs).unref();
      });
  }
}
