import { cp, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { signIn } from '@giaplai/client/accounts/sign-in';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { exportPackage } from '@giaplai/client/evidence/export-package';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { describe, expect, onTestFinished, test } from 'vitest';
import { deviceFor } from '../../dev/people';
import { signAll } from '../../dev/sample/steps';
import { readEverything } from '../stored/read-everything';
import { storedSets, verifierFor } from '../stored/sets';
import { startTestServer } from '../support/server';
import { tools } from './evidence/packages';

describe.each(storedSets())('what version $version stored', (set) => {
  const valid = { verdict: 'valid', findings: [] };
  async function expectValid(file: Uint8Array) {
    const { verification } = await verifyPackage(new Uint8Array(file), verifierFor(set, tools));
    expect(verification).toMatchObject({
      document: valid,
      signatures: valid,
      chain: valid,
      records: { length: 2 },
    });
  }

  test('its evidence package verifies', async () => {
    await expectValid(await readFile(set.path('evidence.zip')));
  });

  test('its database and files migrate, open, verify and can be signed on', async () => {
    const dump = `${gunzipSync(await readFile(set.path('database.sql.gz')))}`;
    const server = await startTestServer({ dump, realScrypt: true });
    onTestFinished(server.stop);
    await cp(set.path('files'), join(server.dataDir, 'files'), { recursive: true });
    const { login, readable } = set.json('facts.json');
    const anh = deviceFor(server, await signIn(server, login));
    const contractThatIs = (wanted: string) =>
      fetchContract(anh, readable.contracts.find(({ status }) => status === wanted).id);

    expect(await readEverything(anh)).toEqual(readable);
    await expectValid((await exportPackage(anh, await contractThatIs('in_force'), tools)).bytes);
    expect((await signAll([anh], await contractThatIs('signing'))).contract.status).toBe(
      'in_force',
    );
  });
});
