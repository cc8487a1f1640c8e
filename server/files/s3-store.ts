import { hash } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { SECOND } from '../clock';
import { blobPath } from './blob-path';
import type { FileStore } from './file-store';

/** Shorter than a device waits, so that it hears of a store that hangs. */
const TIMEOUT_MS = 10 * SECOND;
const RETRY_WAITS_MS = [50, 100];

export interface S3Options {
  /** The bucket's address, which may end in a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Not `fetch`, which copies a body twice. */
async function send(
  signer: AwsV4Signer,
  body: Uint8Array | undefined,
  signal: AbortSignal,
): Promise<{ status: number; answer: Buffer }> {
  const { url, method, headers } = await signer.sign();
  const { request } = url.protocol === 'https:' ? https : http;
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    request(url, { method, headers: Object.fromEntries(headers), signal }, resolve)
      .on('error', reject)
      .end(body);
  });
  return { status: response.statusCode ?? 0, answer: Buffer.concat(await response.toArray()) };
}

export function s3Store({ url, ...account }: S3Options): FileStore {
  const signing = { ...account, service: 's3', cache: new Map() };
  const root = url.replace(/\/+$/, '');

  async function ask(method: string, key: string, body?: Uint8Array): Promise<Buffer> {
    // Signed, so that the store refuses bytes that changed on the way.
    const headers = { 'X-Amz-Content-Sha256': hash('sha256', body ?? '') };
    const question = { ...signing, method, url: `${root}/${blobPath(key)}`, headers };
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    let reply = await send(new AwsV4Signer(question), body, signal);
    for (const waitMs of RETRY_WAITS_MS) {
      if (reply.status < 500 && reply.status !== 429) break;
      await sleep(Math.random() * waitMs);
      reply = await send(new AwsV4Signer(question), body, signal);
    }
    const { status, answer } = reply;
    if (status >= 200 && status < 300) return answer;
    const code = /<Code>(\w+)</.exec(answer.toString())?.[1] ?? `HTTP ${status}`;
    if (method === 'DELETE' && code === 'NoSuchKey') return answer;
    throw Object.assign(new Error(`The file store refused a ${method}: ${code}`), { code });
  }

  return {
    put: async (key, bytes) => void (await ask('PUT', key, bytes)),
    get: (key) => ask('GET', key),
    delete: async (key) => void (await ask('DELETE', key)),
  };
}
