import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { discoverDrivers, driverFolders } from '@giaplai/companion/drivers/discover';
import { scanTokens } from '@giaplai/companion/drivers/scan';
import { layoutFor } from '@giaplai/companion/pkcs11/layout';
import { afterAll, expect, test } from 'vitest';

const root = mkdtempSync(join(tmpdir(), 'giaplai-drivers-'));
afterAll(() => rmSync(root, { recursive: true }));

function folderOf(name: string, files: string[]) {
  const folder = join(root, name);
  mkdirSync(folder);
  for (const file of files) writeFileSync(join(folder, file), 'not a library');
  return folder;
}

test.each([
  ['win32', { ulong: 4, attribute: 16, mechanism: 16, pssParameters: 12, tokenInfo: 160 }, 4, 2],
  ['darwin', { ulong: 8, attribute: 24, mechanism: 24, pssParameters: 24, tokenInfo: 208 }, 8, 8],
  ['linux', { ulong: 8, attribute: 24, mechanism: 24, pssParameters: 24, tokenInfo: 208 }, 8, 8],
])('structs have the sizes of 64-bit %s', (platform, sizes, valueOffset, firstFunction) => {
  const layout = layoutFor(platform);
  for (const [name, size] of Object.entries(sizes)) expect(layout[name].size, name).toBe(size);
  expect(layout.attribute.members!.value.offset).toBe(valueOffset);
  expect(layout.functionList.members!.functions.offset).toBe(firstFunction);
});

test('the drivers of Vietnamese tokens are found by name, and nothing else', async () => {
  const drivers =
    `viettel-ca_v6.dll viettel-ca.dll viettel-ca_v7.dylib vnptca_p11_v10.dll vnpt-ca_csp11.dll
    vnpt-ca_cl_v1.dll fpt-ca.dll fptca_v4.dll BkavCA.dll BkavCAv2S.dll CA2_csp11.dll ncca_csp11_v1.dll
    misaca_csp11_v2.dll Safe-ca_v2.dll eps2003csp11v2.dll ShuttleCsp11_3003.dll eTPKCS11.dll
    libcastle.so.1.0.0 libbit4xpki.dylib opensc-pkcs11.so`.split(/\s+/);
  const folder = folderOf('mixed', [
    ...drivers,
    'viettel-ca_v6_s.dll',
    'kernel32.dll',
    'libcap.so.2',
    'fpt-ca.dll.bak',
  ]);
  const found = await discoverDrivers([join(root, 'absent'), folder]);
  expect(found.map((path) => basename(path)).sort()).toEqual(drivers.sort());
});

test('on Windows, a 64-bit driver is preferred to its 32-bit twin', async () => {
  const wide = folderOf('System32', ['fpt-ca.dll']);
  const narrow = folderOf('SysWOW64', ['FPT-CA.dll', 'BkavCA.dll']);
  const folders = driverFolders('win32', { SystemRoot: root, ProgramFiles: root });
  expect(await discoverDrivers(folders)).toEqual([
    join(wide, 'fpt-ca.dll'),
    join(narrow, 'BkavCA.dll'),
  ]);
});

test('a missing driver and a file that is none are each named', async () => {
  const folder = folderOf('broken', ['fpt-ca.so']);
  expect(await scanTokens(['fpt-ca.so', join(folder, 'fpt-ca.so')])).toMatchObject({
    candidates: [],
    faults: [
      { code: 'driver_missing' },
      { code: 'driver_unloadable', details: { driver: 'fpt-ca.so' } },
    ],
  });
});
