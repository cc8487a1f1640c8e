import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { createApiKey } from '@giaplai/client/integrations/api-keys';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { accessOf } from '@giaplai/core/contracts/readers';
import { webhookEndpoints } from '@giaplai/core/webhooks/endpoints';
import { MINUTE } from '@giaplai/server/clock';
import { describe, expect, onTestFinished, test } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';
import { freePort } from '../../../dev/free-port';
import { foundOrganisation } from '../../../dev/sample/organisation-steps';
import { approveAll, signAll } from '../../../dev/sample/steps';
import { localReach } from '../../../dev/webhook-reach';
import { readOrders } from '../../../examples/orders/read-orders';
import { serverForTests } from '../../support/api-server';
import { listedIds } from '../contracts/helpers';

const server = await serverForTests({
  basePdfs: true,
  services: { webhooks: { ...localReach, timeoutMs: MINUTE } },
});
const sampleFile = 'examples/orders/orders.csv';
const sample = await readFile(sampleFile, 'utf8');

test(
  'run twice, the example sends each order once, and files the signed PDF',
  { timeout: 5 * MINUTE },
  async () => {
    const an = await server.signUp();
    const organisationId = await foundOrganisation(an);
    const folder = join(server.dataDir, 'orders');
    const env = {
      GIAPLAI_URL: server.url,
      GIAPLAI_API_KEY: await createApiKey(an, organisationId, {
        name: 'Đơn hàng',
        scopes: ['send'],
      }),
      ORDERS_FOLDER: folder,
      SIGNER_EMAIL: an.user.email,
      SIGNER_NAME: an.user.fullName,
      SIGNER_JOB_TITLE: 'Giám đốc',
      SELLER_ADDRESS: '5 Lê Duẩn, Đắk Lắk',
      SELLER_BANK_ACCOUNT: '0123456789',
    };
    const program = ['--import', 'tsx', 'examples/orders/main.ts'];
    const send = async () =>
      (await promisify(execFile)(process.execPath, [...program, 'send', sampleFile], { env }))
        .stdout;
    expect(await send()).toBe('DH-2027/001: sent\nDH-2027/002: sent\n');
    expect(await send()).toBe('DH-2027/001: sent earlier\nDH-2027/002: sent earlier\n');
    expect(await listedIds(an)).toHaveLength(2);

    const port = await freePort(0);
    const url = `http://127.0.0.1:${port}/`;
    const { secret } = await an.api.call(webhookEndpoints.create, { organisationId, url });
    const listener = spawn(process.execPath, [...program, 'listen'], {
      env: { ...env, WEBHOOK_SECRET: secret, WEBHOOK_PORT: String(port) },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    onTestFinished(() => void listener.kill());
    await once(listener.stdout, 'data');
    expect((await fetch(url, { method: 'POST', body: '{}' })).status).toBe(401);

    const binh = await server.signUp({ email: 'binh@giaplai.test', fullName: 'Trần Thị Bình' });
    const [id] = await listedIds(binh);
    await expect
      .poll(async () => accessOf(await fetchContract(binh, id), binh.user.id), { timeout: MINUTE })
      .toBe('ready');
    await signAll([an, binh], await approveAll([an, binh], await fetchContract(binh, id)));
    await server.runDueJobs();

    const name = `DH-2027-001.${id.slice(0, 8)}.pdf`;
    expect(await readdir(folder)).toEqual([name, 'seed']);
    const pdf = new Uint8Array(await readFile(join(folder, name)));
    const text = (await pageTexts(pdf, nodeResources().pdfjs)).join(' ').replace(/\s+/g, ' ');
    for (const part of [
      'Robusta',
      '562.500.000',
      'Tài khoản ngân hàng: 0123456789',
      'tại 12 Hàng Buồm, Hà Nội chậm nhất vào ngày 25 tháng 3 năm 2027',
    ])
      expect(text).toContain(part);
    expect(text).not.toContain('……');
  },
);

describe('the orders file', () => {
  const read = (text: string, dates?: 'dmy' | 'mdy') => readOrders(Buffer.from(text), dates);

  test('is refused when it has only headings', () => {
    expect(() => read(sample.split('\n')[0])).toThrow('no orders');
  });

  test('reads the same as a Vietnamese Excel saves it', () => {
    const saved = sample
      .replace(/,(?! )/g, ';')
      .replace('562500000', '562.500.000 ₫')
      .replace('118400000', '1,18400000E+08')
      .replace(';0109', ';109')
      .replaceAll('\n', '\r\n');
    expect(read(`\ufeffĐơn hàng quý I;;\r\n\r\n${saved.normalize('NFD')};;;\r\n`)).toEqual(
      read(sample),
    );
    expect(read(sample)[0]).toMatchObject({
      amount: 562_500_000,
      taxCode: '0109990027',
      deliverBy: '2027-03-25',
    });
  });

  test('a date that could be either is never guessed', () => {
    const doubtful = sample.replace('25/03', '5/3').replace('16/04', '4/4');
    expect(() => read(doubtful)).toThrow(
      'Row 2: Ngày giao "5/3/2027". This is 2027-03-05 or 2027-05-03.',
    );
    expect([read(doubtful, 'dmy')[0].deliverBy, read(doubtful, 'mdy')[0].deliverBy]).toEqual([
      '2027-03-05',
      '2027-05-03',
    ]);
  });

  test.each([
    ['562500000', '5.63E+08', 'Row 2: Thành tiền "5.63E+08"'],
    ['DH-2027/002', 'dh-2027/001', 'Row 3: order DH-2027/001 is there twice'],
    ['Email', 'Thư', 'one column "Email"'],
    ['binh@', 'binh ', 'Row 2: Email'],
  ])('%s as %s is refused, and the place named', (good, bad, message) => {
    expect(() => read(sample.replace(good, bad))).toThrow(message);
  });
});
