import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { signIn } from '@giaplai/client/accounts/sign-in';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { openDraft } from '@giaplai/client/contracts/drafts';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { downloadFile } from '@giaplai/client/files/download';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { openFileStore } from '@giaplai/server/files/open-store';
import { partKey } from '@giaplai/server/files/part-key';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { deviceFor } from '../../../dev/people';
import * as steps from '../../../dev/sample/steps';
import { listedIds } from '../../api/contracts/helpers';
import { tools } from '../../api/evidence/packages';
import { apiAt, balanced } from '../../support/balancer';
import { prepareCluster } from '../../support/cluster';
import { createTestDatabase } from '../../support/database';
import { samplePdf } from '../../support/sample-pdf';
import { startSeaweed } from './seaweed';

const seaweed = await startSeaweed();
const cluster = await prepareCluster();
const scratch = await mkdtemp(join(tmpdir(), 'giaplai-backup-'));
afterAll(() => Promise.all([cluster.stop(), seaweed.stop(), rm(scratch, { recursive: true })]));

/** Takes the servers in turn, and tries the other only when one cannot be reached at all. */
const answered = [0, 0];
let turn = 0;
const api = balanced(cluster.urls.map(apiAt), (sendTo) => {
  const send = (server: number) => sendTo(server).then((answer) => (answered[server]++, answer));
  const first = turn++ % 2;
  return send(first).catch((error) =>
    isRefusal(error, 'unreachable') ? send(1 - first) : Promise.reject(error),
  );
});

const scan = { name: 'scan.bin', mediaType: 'image/tiff', bytes: randomBytes(1_200_000) };
let bucket, an, binh;
beforeAll(async () => {
  bucket = await seaweed.createBucket('giaplai');
  Object.assign(cluster.settings, bucket);
  await cluster.startBoth();
  [an, binh] = [await cluster.signUp({}, api), await cluster.signUp({}, api)];
});

async function runFromGuide(heading: string, variables: Record<string, string>) {
  const guide = await readFile(new URL('../../../docs/operating.md', import.meta.url), 'utf8');
  const [, script] = /```sh\n(.*?)```/s.exec(guide.split(`# ${heading}\n`)[1])!;
  const env = { PATH: process.env.PATH, HOME: scratch, BACKUP: join(scratch, 'backup') };
  await promisify(execFile)('bash', ['-euc', script], {
    env: { ...env, ...seaweed.rcloneRemote, ...variables },
  });
}

test('a bad bucket or key is named at start, and a missing blob is as on a disk', async () => {
  await expect(openFileStore({ ...bucket, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    /^S3_URL: .*\(SignatureDoesNotMatch\)/,
  );
  const store = await openFileStore({ ...bucket, S3_URL: `${bucket.S3_URL}/a folder/` });
  await expect(store.get('contracts/none')).rejects.toThrow('NoSuchKey');
  await store.delete('contracts/none');
});

test('the whole journey runs on two servers and S3, with one stopped midway', async () => {
  const judge = await cluster.signUp({ role: 'court' }, api);
  await steps.draftContract([an, binh], { attachments: [scan] });
  await steps.sendContract([binh, an]);
  let state = await steps.sendContract([an, binh], { attachments: [scan] });
  state = await postComment(binh, state, { versionId: state.versions[0].id, text: 'Gửi bản PDF.' });
  state = await steps.reviseContract(binh, state, { pdf: await samplePdf() });
  state = await steps.signAll([an], await steps.approveAll([an, binh], state));
  expect(Math.min(...answered)).toBeGreaterThan(10);

  const onFirst = apiAt(cluster.urls[0]).withToken(judge.token);
  const { cursor } = await onFirst.call(feedEndpoints.changes, {});
  const longPoll = onFirst.call(feedEndpoints.changes, { cursor });
  await listedIds(judge);
  const lastSignature = steps.signAll([binh], state);
  await listedIds(judge);
  expect(await cluster.servers[0].end('SIGTERM')).toBe(0);
  expect((await longPoll).cursor).toBe(cursor);

  state = await steps.recordEvent([an, binh], await lastSignature, { terms: { type: 'appendix' } });
  state = await steps.recordEvent([an], state, { terms: { type: 'breach_claim' } });
  await grantCourtAccess(an, state.contract.id, {
    reviewerEmail: judge.user.email,
    caseNumber: '12/2027',
  });
  const read = () => fetchContract(judge, state.contract.id);
  await expect
    .poll(async () => (await read()).anchors.map(({ status }) => status), {
      timeout: 60_000,
      interval: 1000,
    })
    .toEqual(Array(3).fill('confirmed'));
  expect((await verifyContract(judge, await read())).verdict).toBe('valid');
  expect(cluster.servers.flatMap(({ complaints }) => complaints)).toEqual([]);
});

test.each(['bucket', 'folder'])(
  "a backup made by the guide's commands restores into an empty database and %s",
  async (kind) => {
    const { connectionString: DATABASE_URL } = cluster.pool.options;
    await runFromGuide('Back up', { DATABASE_URL, STORE: 's3:giaplai' });
    await cluster.servers[1].end();

    const empty = await createTestDatabase({ empty: true });
    onTestFinished(() => cluster.servers[1].end().then(empty.drop));
    const folder = join(scratch, 'files');
    const store =
      kind === 'bucket'
        ? await seaweed.createBucket('restored')
        : { FILES_DIR: folder, S3_URL: '' };
    await runFromGuide('Restore', {
      DATABASE_URL: empty.url,
      STORE: store.FILES_DIR || 's3:restored',
    });
    Object.assign(cluster.settings, store, { DATABASE_URL: empty.url });
    const { stdout } = await cluster.admin('check-files');
    expect(stdout).toMatch(/^(\d\d) of \1 file parts are whole/m);
    await cluster.start(1);

    const session = await signIn({ ...an, api }, { email: an.user.email, password: an.password });
    const newDevice = deviceFor({ ...an, api }, session);
    const seen = {};
    for (const id of await listedIds(newDevice)) {
      const state = await fetchContract(newDevice, id);
      const contents = await Promise.all([
        ...state.drafts.map(() => openDraft(newDevice, state)),
        ...state.versions.map((version) => openVersion(newDevice, state, version.id)),
      ]);
      for (const file of contents.flatMap(({ attachments }) => attachments))
        expect(scan.bytes.equals(await downloadFile(newDevice, id, file))).toBe(true);
      const evidence = state.contract.concludedAt && (await exportPackage(newDevice, state, tools));
      const checked =
        evidence &&
        (await verifyPackage(evidence.bytes, await verifierRelyingOn(newDevice, tools)));
      const comments = (await openComments(newDevice, state)).map(({ text }) => text);
      seen[state.contract.status] = [contents.length, comments, checked?.verification.verdict];
    }
    expect(seen).toEqual({
      draft: [1, [], undefined],
      negotiating: [1, [], undefined],
      disputed: [2, ['Gửi bản PDF.'], 'valid'],
    });
    expect((await steps.concludeContract([an, binh])).contract.status).toBe('in_force');
  },
);

test('check-files names a part that is missing and one that has changed', async () => {
  const { rows } = await cluster.pool.query(
    'select contract_id as "contractId", file_id as "fileId", part from file_parts order by 1, 2, 3',
  );
  const [missing, changed] = rows.map(partKey);
  const store = await openFileStore(bucket);
  await store.delete(missing);
  await store.put(changed, new Uint8Array(1));

  Object.assign(cluster.settings, bucket, { DATABASE_URL: cluster.pool.options.connectionString });
  await expect(cluster.admin('check-files')).rejects.toThrow(
    `Cannot be read: ${missing}\nDamaged: ${changed}\n${rows.length - 2} of ${rows.length} `,
  );
});
