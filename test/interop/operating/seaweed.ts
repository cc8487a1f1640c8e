import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryStore } from '@giaplai/server/files/open-store';
import { s3Store } from '@giaplai/server/files/s3-store';
import { AwsClient } from 'aws4fetch';
import { expect, vi } from 'vitest';
import { steadyPort } from '../../support/network';

const account = { accessKeyId: 'giaplai', secretAccessKey: 'a/test+secret', region: 'us-east-1' };

/** For this long a new master waits for volume servers: it may take one write and stall the next. */
const SETTLING_MS = 16_000;

async function portFlags(service: string, port?: number) {
  const [http, grpc] = [port ?? (await steadyPort()), await steadyPort()];
  return [`-${service}.port=${http}`, `-${service}.port.grpc=${grpc}`];
}

/** A real S3-compatible server (SeaweedFS) on the loopback address, which checks signatures. */
export async function startSeaweed() {
  const folder = await mkdtemp(join(tmpdir(), 'giaplai-s3-'));
  const credentials = [{ accessKey: account.accessKeyId, secretKey: account.secretAccessKey }];
  const identities = [
    { name: 'giaplai', credentials, actions: ['Admin', 'Read', 'Write', 'List'] },
  ];
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities }));

  const port = await steadyPort();
  const flags = [
    ['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', '-master.peers=none'],
    [`-dir=${folder}`, '-master.volumeSizeLimitMB=64', '-volume.max=100', '-volume.minFreeSpace=0'],
    ['-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    await portFlags('master'),
    await portFlags('volume'),
    await portFlags('filer'),
    await portFlags('s3', port),
  ];
  const child = spawn('weed', ['server', ...flags.flat()], { cwd: folder, stdio: 'ignore' });
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  const endpoint = `http://127.0.0.1:${port}`;
  let settled: Promise<void> | undefined;

  return {
    /** Lets rclone reach it as `s3:`. */
    rcloneRemote: {
      RCLONE_CONFIG_S3_TYPE: 's3',
      RCLONE_CONFIG_S3_PROVIDER: 'SeaweedFS',
      RCLONE_CONFIG_S3_ENDPOINT: endpoint,
      RCLONE_CONFIG_S3_ACCESS_KEY_ID: account.accessKeyId,
      RCLONE_CONFIG_S3_SECRET_ACCESS_KEY: account.secretAccessKey,
    },
    /** Returns the settings with which a server uses it. */
    async createBucket(name: string) {
      const url = `${endpoint}/${name}`;
      const client = new AwsClient({ ...account, service: 's3', retries: 0 });
      const patience = { timeout: 90_000, interval: 500 };
      const create = async () => (await client.fetch(url, { method: 'PUT' })).status;
      await vi.waitFor(async () => expect(await create()).toBe(200), patience);
      await (settled ??= sleep(SETTLING_MS));
      await vi.waitFor(() => tryStore(s3Store({ url, ...account })), patience);
      return {
        FILES_DIR: '',
        S3_URL: url,
        S3_REGION: account.region,
        S3_ACCESS_KEY_ID: account.accessKeyId,
        S3_SECRET_ACCESS_KEY: account.secretAccessKey,
      };
    },
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true });
    },
  };
}
