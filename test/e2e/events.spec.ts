import { fetchContract } from '@giaplai/client/contracts/sharing';
import { addDays, dateInVietnam } from '@giaplai/core/calendar';
import { addCourt } from '@giaplai/server/court/courts';
import type { Page } from '@playwright/test';
import { concludeContract, recordEvent, signAll } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import { button, heading, shown } from '../support/locators';
import type { TestServer } from '../support/server';
import { pressAndConfirm, signOnScreen } from '../support/signing-screens';

const courtName = 'Tòa án nhân dân khu vực 1 – Đà Nẵng';
const caseNumber = '123/2027/TLST-KDTM';

async function inForce(server: TestServer) {
  await addCourt(server.services, courtName);
  const an = await server.signUp({ fullName: 'Nguyễn Văn An' });
  const binh = await server.signUp({ fullName: 'Trần Thị Bình' });
  const clerk = await server.signUp({ fullName: 'Phạm Thu Hà', role: 'court', courtName });
  const state = await concludeContract([an, binh], { terms: { valueVnd: 4_800_000_000 } });
  return { an, binh, clerk, state, path: `/contracts/${state.contract.id}` };
}

/** From an open event form to the event's own screen. */
async function fillAndSign(page: Page, fields: Record<string, string>) {
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name }).fill(text);
  await button(page, 'Review').click();
  await expect(heading(page, 'What this will do')).toBeVisible();
  await button(page, 'Continue to sign').click();
  await signOnScreen(page);
  await button(page, 'Done').click();
  await expect(heading(page, 'Event')).toBeVisible();
}

async function propose(page: Page, action: RegExp, fields: Record<string, string>) {
  await button(page, /^Record an event/).click();
  await button(page, action).click();
  await fillAndSign(page, fields);
}

async function grantAccess(page: Page) {
  await button(page, 'Court access').click();
  await button(page, /Court name/).click();
  await page.getByRole('radio', { name: courtName }).click();
  await page.getByRole('textbox', { name: 'Case number' }).fill(caseNumber);
  await pressAndConfirm(page, 'Grant access');
  await expect(shown(page, /^Access until/)).toBeVisible();
}

const back = (page: Page) => button(page, 'Back').click();

test('Acceptance 9: a suspension takes effect only once it is counter-signed', async ({
  server,
  open,
}) => {
  const { an, binh, path } = await inForce(server);
  const [proposer, other] = await Promise.all([open(an, { path }), open(binh, { path: '/inbox' })]);
  await propose(proposer, /^Propose suspension/, { Reason: 'Cảng đóng cửa do bão.' });
  await expect(heading(proposer, 'Awaiting signatures')).toBeVisible();
  await expect(shown(proposer, 'Not opened yet')).toBeVisible();

  await button(other, /proposed “Suspension by agreement”.*Unread/).click();
  await expect(shown(other, 'Cảng đóng cửa do bão.')).toBeVisible();
  await expect(shown(proposer, /^Opened: /)).toBeVisible();
  await back(proposer);
  await expect(heading(proposer, 'In force')).toBeVisible();

  await button(other, 'Counter-sign').click();
  await signOnScreen(other);
  await expect(heading(proposer, 'Suspended')).toBeVisible();
});

test('Acceptance 11: a court reviewer reads only while there is a grant, and changes nothing', async ({
  server,
  open,
}) => {
  const { an, clerk, state, path } = await inForce(server);
  await recordEvent([an], state, {
    terms: { type: 'breach_claim' },
    reason: 'Chậm thanh toán 45 ngày.',
  });
  const [party, reviewer] = await Promise.all([open(an, { path }), open(clerk)]);
  await expect(heading(reviewer, 'No contracts have been released to you')).toBeVisible();
  await expect(button(reviewer, 'New contract')).toBeHidden();

  await grantAccess(party);
  await button(reviewer, /mua bán cà phê.*Disputed/).click();
  const expectNoEditing = async () => {
    const edits =
      /^(Record|Propose|Withdraw|Decline|Approve|Counter-sign|Manage|Remind|Copy to|Send|Reply|Grant)/;
    await expect(button(reviewer, edits)).toHaveCount(0);
    await expect(reviewer.getByRole('textbox')).toHaveCount(0);
  };
  await expect(shown(reviewer, /You can only read this contract/)).toBeVisible();
  await expectNoEditing();
  await button(reviewer, 'Read the contract').click();
  await expect(shown(reviewer, /20 tấn cà phê nhân/)).toBeVisible();
  await expectNoEditing();
  await back(reviewer);
  await button(reviewer, /^Breach claim/).click();
  await expect(shown(reviewer, 'Chậm thanh toán 45 ngày.')).toBeVisible();
  await expectNoEditing();

  await expect(shown(party, /Phạm Thu Hà .* read the contract/).first()).toBeVisible();
  await pressAndConfirm(party, 'Revoke access');
  await expect(heading(reviewer, 'This contract is not available')).toBeVisible();
  await button(reviewer, 'Go to your contracts').click();
  await expect(heading(reviewer, 'No contracts have been released to you')).toBeVisible();
});

test('the long journey: appendix, suspension from Monday, resume, claim, court, settlement, termination', async ({
  server,
  open,
}) => {
  const { an, binh, state, path } = await inForce(server);
  const page = await open(an, { path });
  async function counterSign() {
    const proposed = await fetchContract(binh, state.contract.id);
    await signAll([binh], proposed, { eventId: proposed.events.at(-1)!.id });
  }

  await button(page, /^Record an event/).click();
  await button(page, /^Add an appendix/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a file').click();
  await (
    await chooser
  ).setFiles({ name: 'Báo giá.txt', mimeType: 'text/plain', buffer: Buffer.from('260.000 đ/kg') });
  await expect(button(page, /^Báo giá\.txt/)).toBeVisible();
  await fillAndSign(page, { 'New value': '5,2 tỷ', Reason: 'Sửa Điều 2: tăng đơn giá.' });
  await counterSign();
  await expect(heading(page, 'In effect')).toBeVisible();
  await expect(button(page, 'Download Báo giá.txt')).toBeVisible();
  await back(page);
  await expect(shown(page, /^5,200,000,000\s₫/)).toBeVisible();
  await expect(shown(page, /Originally: 4,800,000,000\s₫/)).toBeVisible();

  const today = dateInVietnam(new Date());
  const daysToMonday = (8 - new Date(today).getUTCDay()) % 7 || 7;
  const monday = addDays(today, daysToMonday).split('-').reverse().join('/');
  await propose(page, /^Propose suspension/, {
    'Effective date': monday,
    Reason: 'Bảo trì nhà máy.',
  });
  await counterSign();
  await expect(heading(page, 'Scheduled')).toBeVisible();
  await back(page);
  await expect(heading(page, 'In force')).toBeVisible();
  await server.advance(daysToMonday * 86_400_000);
  await expect(heading(page, 'Suspended')).toBeVisible();

  await propose(page, /^Propose resuming/, {
    'Effective date': monday,
    Reason: 'Đã bảo trì xong.',
  });
  await counterSign();
  await back(page);
  await expect(heading(page, 'In force')).toBeVisible();

  await propose(page, /^Send a breach claim/, { Reason: 'Chậm thanh toán 45 ngày.' });
  await expect(heading(page, 'Unresolved')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('Đề nghị trả lời trong 7 ngày.');
  await button(page, 'Send comment').click();
  await grantAccess(page);
  await back(page);
  await expect(shown(page, 'Đề nghị trả lời trong 7 ngày.')).toBeVisible();

  await button(page, 'Propose a settlement').click();
  await fillAndSign(page, { Reason: 'Bên B trả đủ tiền và lãi.' });
  await counterSign();
  await back(page);
  await expect(heading(page, 'Settled')).toBeVisible();
  await back(page);

  await propose(page, /^Propose termination/, { Reason: 'Hai bên đã thanh toán xong.' });
  await counterSign();
  await back(page);
  await expect(heading(page, 'Terminated')).toBeVisible();
  await button(page, 'History').click();
  await expect(shown(page, /“Termination by agreement” took effect/)).toBeVisible();
  const ended = await fetchContract(binh, state.contract.id);
  expect([ended.anchors.length, ended.comments.length]).toEqual([7, 1]);
});
