import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { SECOND } from '../clock';
import { blobPath } from './blob-path';
import type { FileStore } from './file-store';

/** Shorter than a device waits, so that it hears of a store that hangs. */
const TIMEOUT_MS = 10 * SECOND;

export interface S3Options {
  /** The bucket's address, which may end in a folder. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function s3Store({ url, ...account }: S3Options): FileStore {
  const client = new AwsClient({ ...account, service: 's3', retries: 2 });
  const root = url.replace(/\/+$/, '');

  async function ask(method: string, key: string, body?: Uint8Array): Promise<Buffer> {
    const response = await client.fetch(`${root}/${blobPath(key)}`, {
      method,
      body: body as BodyInit,
      // Signed, so that the store refuses bytes that changed on the way.
      headers: { 'X-Amz-Content-Sha256': hash('sha256', body ?? '') },
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = Buffer.from(await response.arrayBuffer());
    if (response.ok) return answer;
    const code = /<Code>(\w+)</.exec(answer.toString())?.[1] ?? `HTTP ${response.status}`;
    if (method === 'DELETE' && code === 'NoSuchKey') return answer;
    throw Object.assign(new Error(`The file store refused a ${method}: ${code}`), { code });
  }

  return {
    put: async (key, bytes) => void (await ask('PUT', key, bytes)),
    get: (key) => ask('GET', key),
    delete: async (key) => void (await ask('DELETE', key)),
  };
}
