import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newDraftRef } from '@giaplai/client/contracts/drafts';
import { downloadFile } from '@giaplai/client/files/download';
import { uploadFile } from '@giaplai/client/files/upload';
import { limits } from '@giaplai/core/limits';
import { expect, onTestFinished, test } from 'vitest';
import { serverForTests } from '../support/api-server';
import { apiAt } from '../support/balancer';
import { startRelay } from './storm/outages';

const server = await serverForTests();

test('Field report: Large files stall (20 MiB at 5 Mbit/s outlasts the request timeout)', async () => {
  const bytesPerMs = 5_000_000 / 8 / 1000;
  let freeAt = 0;
  const link = await startRelay(Number(new URL(server.url).port), async function* (chunks) {
    for await (const chunk of chunks) {
      freeAt = Math.max(freeAt, performance.now()) + chunk.length / bytesPerMs;
      yield await sleep(freeAt - performance.now(), chunk);
    }
  });
  onTestFinished(() => void link.stop());
  const an = await server.signUp();
  const onSlowLink = { ...an, api: apiAt(`http://127.0.0.1:${link.port}`).withToken(an.token) };
  const { contractId } = newDraftRef(an);
  const bytes = randomBytes(limits.fileBytes);

  const file = await uploadFile(onSlowLink, contractId, {
    name: 'scan.pdf',
    mediaType: 'application/pdf',
    bytes,
  });
  expect(bytes.equals(await downloadFile(an, contractId, file))).toBe(true);
});
