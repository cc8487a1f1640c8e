import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { providerSettings } from '@giaplai/server/certificates/providers/settings';
import { expect, test } from 'vitest';

const schema = providerSettings.SIGNING_PROVIDERS;
const faultsOf = (json: string) =>
  schema.safeParse(json).error?.issues.map(({ message }) => message);
const vnpt = { type: 'vnpt', spId: 'id', spPassword: 'secret' };

test('no provider is offered unless one is set', () => {
  expect(schema.parse(undefined)).toEqual([]);
});

test('the example in .env.example is read as Node reads the file', () => {
  const [example] = /^# SIGNING_PROVIDERS=[^]*?\]'$/m.exec(readFileSync('.env.example', 'utf8'))!;
  expect(schema.parse(parseEnv(example.replace(/^# /gm, '')).SIGNING_PROVIDERS)).toMatchObject([
    {
      id: 'vnpt',
      name: 'VNPT SmartCA',
      url: 'https://gwsca.vnpt.vn/sca/sp769',
      confirmSeconds: 300,
    },
    { id: 'viettel', confirmSeconds: 120 },
    { id: 'misa', digestEncoding: 'base64' },
    { id: 'national-gateway', caName: 'FPT-CA', digestEncoding: 'base64', fileOptions: 'flat' },
    { id: 'csc', name: 'Example CA' },
  ]);
});

test.each([
  [[vnpt, { type: 'misa', clientId: 'id' }], 'in entry 2, clientKey is not set'],
  [[{ ...vnpt, spId: 12 }], 'in entry 1, spId must be text in quotes'],
  [
    [{ ...vnpt, url: 'http://127.0.0.1.example.test' }],
    'in entry 1, url must be an address that starts with https://',
  ],
  [[{ ...vnpt, sp_id: 'id' }], 'in entry 1, Unrecognized key: "sp_id"'],
  [
    [{ type: 'bkav' }],
    'in entry 1, type must be one of vnpt, viettel, misa, decision-769, national-gateway, csc',
  ],
  [[vnpt, vnpt], 'two entries are "vnpt": give each its own id'],
])('a mistake is named: %j', (entries, fault) => {
  expect(faultsOf(JSON.stringify(entries))).toEqual([fault]);
});

test('broken JSON is refused without quoting it', () => {
  const faults = faultsOf('[{"type": "vnpt", "spPassword": hunter2}]');
  expect(faults).toEqual([expect.stringContaining('must be a JSON list')]);
  expect(faults![0]).not.toContain('hunter2');
});
