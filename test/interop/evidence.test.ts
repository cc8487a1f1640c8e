import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { openPackage } from '@giaplai/client/evidence/open-package';
import { merkleTree } from '@giaplai/core/anchors/merkle';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { expect, test } from 'vitest';
import { testAuthority } from '../../dev/certificates/authority';
import { jsonIn, signedAgain, tools, without } from '../api/evidence/packages';
import { story } from '../api/evidence/story';

const { server, duc, state } = await story();
const members = await openPackage((await exportPackage(duc, state, tools)).bytes, tools);
const [packageCommands, certificateCommand] = readFileSync('docs/evidence.md', 'utf8').match(
  /(?<=```bash\n).*?(?=```)/gs,
);

function runOn(files, script, variables = {}) {
  const cwd = mkdtempSync(join(server.dataDir, 'unzipped-'));
  for (const [path, bytes] of files) {
    mkdirSync(dirname(join(cwd, path)), { recursive: true });
    writeFileSync(join(cwd, path), bytes);
  }
  return spawnSync('bash', ['-c', script], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, ...variables },
  });
}

test('the documented commands lead from a package’s files to the data of its transactions', () => {
  const { status, stdout, stderr } = runOn(members, packageCommands);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  for (const { txId, inclusion } of state.anchors)
    expect(stdout).toContain(`${txId} must hold 0x${inclusion.root}`);
});

test.each([0, 3, 4])('they follow the path of leaf %i of five', async (leafIndex) => {
  const path = 'records/0001/anchor.json';
  const anchor = jsonIn(members, path);
  const { root, pathOf } = merkleTree(
    ['aa', 'bb', 'cc', 'dd', 'ee'].with(leafIndex, anchor.subjectHash),
  );
  Object.assign(anchor.inclusion, { root, leafIndex, treeSize: 5, path: pathOf(leafIndex) });
  const files = await signedAgain(duc, members, [[path, canonicalBytes(anchor)]]);
  expect(runOn(files, packageCommands)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(root),
  });
});

test('they fail on a changed file or a dropped event, also under a new manifest', async () => {
  const other = Buffer.from('khác');
  for (const files of [
    new Map([...members, ['report.pdf', other]]),
    await signedAgain(duc, members, [['records/0001/body.json', other]]),
    await signedAgain(duc, members, [['records/0002/attachments/01-file.txt', other]]),
    await signedAgain(duc, without(members, 'records/0002')),
  ])
    expect(runOn(files, packageCommands).status).toBe(1);
});

test('OpenSSL accepts a certificate signature as of its signing time, and for its body only', () => {
  const files = [...members, ['root.pem', new X509Certificate(testAuthority.root).toString()]];
  const variables = {
    SIGNATURE: 'records/0001/signature-01',
    BODY: 'records/0001/body.json',
    ROOT_PEM: 'root.pem',
    SIGNED_AT: Math.floor(Date.parse(state.signatures[0].signedAt) / 1000),
  };
  expect(runOn(files, certificateCommand, variables).stderr).toContain('Verification successful');
  expect(
    runOn(files, certificateCommand, { ...variables, BODY: 'records/0002/body.json' }).stderr,
  ).toContain('Verification failure');
});
