import { allPages } from '@giaplai/client/api/all-pages';
import { verifierRelyingOn } from '@giaplai/client/evidence/app-verifier';
import { bulkExport } from '@giaplai/client/evidence/bulk-export';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { Refusal } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { concludeContract, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { intercepting, listOf } from '../contracts/helpers';
import { tools } from './packages';

const server = await serverForTests();

test('many contracts are saved in parts with a register, and a lost connection loses none', async () => {
  const [an, duc] = [await server.signUp(), await server.signUp()];
  await concludeContract([an, duc], { terms: { title: 'Thuê kho' } });
  await sendContract([an, duc], { terms: { title: 'Chưa ký' } });
  await concludeContract([an, duc], { terms: { title: '=Mua cà phê' } });
  const contracts = await allPages((page) =>
    an.api.call(contractEndpoints.list, { ...page, limit: 2 }),
  );

  let isOffline = false;
  const call = (endpoint, ...rest) =>
    isOffline && endpoint === fileEndpoints.downloadPart
      ? Promise.reject(new Refusal('unreachable'))
      : an.api.call(endpoint, ...rest);
  const parts = [];
  const saveNextPart = bulkExport({ ...an, api: { ...an.api, call } }, contracts, {
    tools,
    language: 'en',
    partBytes: 1,
    save: async ({ bytes }) => void parts.push(unzipSync(bytes)),
  });

  expect(await saveNextPart(AbortSignal.abort())).toMatchObject({ exported: 0, savedParts: 0 });
  expect(await saveNextPart()).toMatchObject({ exported: 1, savedParts: 1, isFinished: false });
  isOffline = true;
  await expect(saveNextPart()).rejects.toMatchObject({ code: 'unreachable' });
  isOffline = false;
  expect(await saveNextPart()).toEqual({
    total: 3,
    exported: 2,
    noted: 1,
    done: 3,
    savedParts: 2,
    isFinished: true,
  });

  const { data: rows } = Papa.parse(new TextDecoder().decode(parts[1]['register.csv']), {
    header: true,
    skipEmptyLines: true,
  });
  expect(rows.map(({ Title }) => Title)).toEqual(["'=Mua cà phê", 'Chưa ký', 'Thuê kho']);
  expect(rows[1]).toMatchObject({
    Package: '',
    Note: expect.stringContaining('Not everyone has signed'),
  });
  expect(parts.map(Object.keys)).toEqual([
    ['register.csv', rows[0].Package],
    ['register.csv', rows[2].Package],
  ]);
  expect(
    await verifyPackage(parts[1][rows[2].Package], await verifierRelyingOn(server, tools)),
  ).toMatchObject({
    contract: { terms: { title: 'Thuê kho' } },
    verification: {
      document: { verdict: 'valid' },
      signatures: { verdict: 'valid' },
      chain: { findings: [{ code: 'not_recorded' }] },
    },
  });
});

test('an outage of the file store leaves no contract out, and a lost file holds up no other', async () => {
  const [an, duc] = [await server.signUp(), await server.signUp()];
  await concludeContract([an, duc]);
  const { contract: damaged } = await concludeContract([an, duc]);
  let isDown = true;
  const device = intercepting(an, 'downloadFilePart', (send, { contractId }) =>
    isDown || contractId === damaged.id ? Promise.reject(new Refusal('server_error')) : send(),
  );
  const options = { tools, language: 'en', save: async () => undefined } as const;
  const saveNextPart = bulkExport(device, (await listOf(an)).reverse(), options);

  await expect(saveNextPart()).rejects.toMatchObject({ code: 'server_error' });
  isDown = false;
  await expect(saveNextPart()).rejects.toMatchObject({ code: 'server_error' });
  expect(await saveNextPart()).toMatchObject({ exported: 1, noted: 1, isFinished: true });
});
