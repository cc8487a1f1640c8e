import { fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, isAbsolute } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { TokenCertificate } from '../pkcs11/certificates';
import type { TokenOrder } from '../pkcs11/sign';
import type { Job, JobResult } from './worker';

const worker = fileURLToPath(new URL('worker.ts', import.meta.url));
const loader = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

const listingMs = 60_000;
/** Time enough to type a PIN on a token's own keypad. */
const signingMs = 180_000;

/**
 * Each job has a process of its own. A driver that crashes or hangs then takes nothing with it,
 * none is initialised twice, and each sees the tokens that are plugged in now.
 */
async function run<Value>(job: Job, timeout: number): Promise<Value> {
  refuseUnless(isAbsolute(job.driver) && existsSync(job.driver), 'driver_missing');
  const result = await new Promise<JobResult>((resolve) => {
    const fail = (reason: string): void => resolve({ fault: { code: 'driver_failed', reason } });
    fork(worker, {
      execArgv: ['--import', loader],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout,
      killSignal: 'SIGKILL',
    })
      .once('message', resolve)
      .on('error', ({ message }) => fail(message))
      .once('close', (code, signal) => fail(signal ?? `exit ${code}`))
      .send(job);
  });
  if ('value' in result) return result.value as Value;
  const { code, reason } = result.fault;
  throw new Refusal(code, { driver: basename(job.driver), system: process.arch, reason });
}

export const listCertificates = (driver: string): Promise<TokenCertificate[]> =>
  run({ driver }, listingMs);

export const signOnToken = (driver: string, order: TokenOrder): Promise<Uint8Array[]> =>
  run({ driver, order }, signingMs);
