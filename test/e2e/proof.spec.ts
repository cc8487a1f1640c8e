import { createHash } from 'node:crypto';
import { lookUpUrl } from '@giaplai/core/anchors/look-up';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { DAY, MINUTE } from '@giaplai/server/clock';
import { partKey } from '@giaplai/server/files/part-key';
import { startLocalChain } from '../../dev/chain/local-chain';
import { concludeContract, recordEvent } from '../../dev/sample/steps';
import { expect, test as base } from '../support/browser';

const test = base.extend({
  /** Until it is called, the server has no node. */
  async connectNode({ server }, use) {
    const node = await startLocalChain({ blockMs: 200 });
    await use(() => {
      server.services.chain = node.chain;
      return node;
    });
    await node.stop();
  },
});

const twoSigners = (server) =>
  Promise.all([
    server.signUp({ fullName: 'Nguyễn Thị Ánh' }),
    server.signUp({ fullName: 'Trần Văn Đức' }),
  ]);
const proofOf = ({ contract }) => `/contracts/${contract.id}/proof`;
const verdict = (page, name) => page.getByRole('heading', { name, exact: true });

async function expectVerifyToGive(page, overall, aspects) {
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(verdict(page, overall)).toBeVisible();
  for (const name of aspects) await expect(page.getByRole('group', { name })).toBeVisible();
}

test('Acceptance 8: the anchor confirms, and Verify matches the local hash', async ({
  server,
  open,
  connectNode,
}) => {
  const [an, duc] = await twoSigners(server);
  const bytes = new TextEncoder().encode('%PDF-1.7 hợp đồng');
  const state = await concludeContract([an, duc], {
    pdf: { name: 'hợp đồng.pdf', mediaType: 'application/pdf', bytes },
  });
  const contractId = state.contract.id;
  const page = await open(duc, { path: proofOf(state) });
  await expect(verdict(page, 'Pending')).toBeVisible();
  await expectVerifyToGive(page, 'Not fully checked', [
    'Document: Matches',
    'Blockchain: Could not check',
  ]);

  const node = connectNode();
  await server.advance(30 * MINUTE);
  await expect(verdict(page, 'Recorded')).toBeVisible();
  const block = await node.rpc('eth_getBlockByNumber', '0x1', false);
  const time = new Date(block.timestamp * 1000).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Ho_Chi_Minh',
  });
  await expect(page.getByText(block.transactions[0])).toBeVisible();
  await expect(page.getByText('Block time').locator('..')).toContainText(
    `${time} (Vietnam time, UTC+7)`,
  );
  await expect(page.getByText(createHash('sha256').update(bytes).digest('hex'))).toBeVisible();
  await expectVerifyToGive(page, 'Hash matches', [
    'Document: Matches',
    'Signatures: Matches',
    'Blockchain: Matches',
  ]);

  await test.step('one changed byte in the stored file is found and named', async () => {
    const key = partKey({ contractId, fileId: state.versions[0].encryptedBodyRef, part: 0 });
    const stored = await server.services.files.get(key);
    stored[40] ^= 1;
    await server.services.files.put(key, stored);
    await expectVerifyToGive(page, 'Does not match', ['Document: Differs', 'Blockchain: Matches']);
    await expect(page.getByRole('alert')).toHaveText(
      'The file “hợp đồng.pdf” does not match the hash that was signed.',
    );
  });
});

test('Field report: Signing time is seven hours off', async ({ server, open, connectNode }) => {
  const year = new Date().getFullYear() + 1;
  const firstOfMarch = `${year}-03-01`;
  const halfPastMidnight = Date.parse(`${firstOfMarch}T00:30:00+07:00`);
  server.clock.now = () => new Date(halfPastMidnight);
  await connectNode().rpc('evm_setNextBlockTimestamp', halfPastMidnight / 1000 + 12);
  const signers = await twoSigners(server);
  const signed = await concludeContract(signers, { terms: { startDate: firstOfMarch } });
  await recordEvent(signers, signed, {
    terms: { type: 'suspension' },
    effectiveDate: firstOfMarch,
  });

  const page = await open(signers[0], { path: proofOf(signed), timezoneId: 'Etc/GMT+8' });
  const signingTimes = page.getByText(`1 Mar ${year}, 00:30:00 (Vietnam time, UTC+7)`);
  await expect(signingTimes).toHaveCount(2);
  await expect(page.getByText(`1 Mar ${year}, 00:30:12 (Vietnam time, UTC+7)`)).toBeVisible();
  await expect(page.getByText('Start date').locator('..')).toContainText(`1 Mar ${year}`);
  await page.getByRole('radio', { name: /^2\. Suspension/ }).click();
  await expect(page.getByText('Effective date').locator('..')).toContainText(`1 Mar ${year}`);
  await expect(signingTimes).toHaveCount(2);
});

test('after 24 hours the owner follows the alert, retries, and sees the anchor confirm', async ({
  server,
  open,
  connectNode,
}) => {
  const [an, duc] = await twoSigners(server);
  await concludeContract([an, duc]);
  await server.advance(DAY);
  const alert = await server.inbox.waitFor(an.user.email, /24\s+hours/);
  const page = await open(an, { path: alert.links[0] });
  await expect(verdict(page, 'Recording failed')).toBeVisible();
  connectNode();
  await page.getByRole('button', { name: 'Retry recording' }).click();
  await expect(verdict(page, 'Recorded')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry recording' })).toBeHidden();
});

test('the QR code’s address shows a stranger the hashes and the anchor, and no name or title', async ({
  server,
  open,
  connectNode,
}) => {
  connectNode();
  const [an, duc] = await twoSigners(server);
  const { contract, versions } = await concludeContract([an, duc]);
  const txId = async () =>
    (await an.api.call(contractEndpoints.get, { contractId: contract.id })).anchors[0].txId;
  await expect.poll(txId).not.toBeNull();

  const page = await open(null, { path: lookUpUrl(server.url, versions[0].statement) });
  await expect(verdict(page, 'Recorded')).toBeVisible();
  await expect(page.getByText(versions[0].sha256)).toBeVisible();
  await expect(page.getByText(await txId())).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Ánh|Đức|cà phê|@/);

  await page.goto(`/check/${versions[0].sha256.slice(0, 32)}`);
  await expect(verdict(page, 'No signed contract has this code')).toBeVisible();
});
