import { readFile } from 'node:fs/promises';
import { postComment } from '@giaplai/client/contracts/comments';
import {
  article,
  bodyOf,
  cell,
  clause,
  footnote,
  paragraph,
  table,
} from '@giaplai/core/body/builders';
import { plainText } from '@giaplai/core/body/plain-text';
import type { ContractState } from '@giaplai/core/contracts/state';
import { reviseContract, sendContract } from '../../dev/sample/steps';
import { expect, test } from '../support/browser';
import {
  chooseFile,
  editorOf,
  latestContract,
  latestVersion,
  retype,
} from '../support/drafting-screens';
import { button, chooseTab, field, press, shown } from '../support/locators';
import { desk } from '../support/profile';
import { samplePdf } from '../support/sample-pdf';
import type { TestServer } from '../support/server';

const sale = (days = '30') =>
  bodyOf([
    article('Giá'),
    clause('Tổng giá trị là 100 triệu đồng.'),
    article('Thanh toán'),
    clause(`Bên B trả trong ${days} ngày.`),
    article('Giao hàng'),
    clause('Hàng được giao tại Huế.'),
    table([[cell('Lịch giao', { colspan: 2 })], ['Đợt một', '20 tấn']]),
  ]);

const twoPeople = (server: TestServer) =>
  Promise.all([
    server.signUp({ fullName: 'Nguyễn Văn An' }),
    server.signUp({ fullName: 'Trần Thị Bình' }),
  ]);
const at = ({ contract }: ContractState, screen: string) => `/contracts/${contract.id}/${screen}`;

test('Acceptance 5: a revision clears the approval, and the diff shows the changes', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const state = await reviseContract(an, await sendContract([an, binh], { document: sale('15') }), {
    document: sale(),
  });
  const ans = await open(an, { path: at(state, 'negotiate') });
  await press(ans, 'Approve this version');
  await expect(shown(ans, 'Waiting for Trần Thị Bình')).toBeVisible();

  const binhs = await open(binh, { path: at(state, 'negotiate') });
  await press(binhs, 'Propose revision');
  await retype(binhs, '30', '45');
  await press(binhs, 'Continue');
  await field(binhs, 'Value').fill('90 triệu');
  await press(binhs, 'Send revision');
  await expect(binhs.getByRole('dialog')).toContainText('Approvals will be cleared');
  await press(binhs, 'Send');
  await expect(button(binhs, 'Versions: Version 3')).toBeVisible();

  await expect(shown(ans, 'There is a newer version 3')).toBeVisible();
  await expect(button(ans, 'Approve this version')).toBeHidden();
  await press(ans, 'Show version 3');
  await expect(shown(ans, 'Your approval of version 2 was cleared')).toBeVisible();
  expect((await latestContract(an)).parties.map((party) => party.approvedVersionId)).toEqual([
    null,
    null,
  ]);

  await press(ans, 'Compare');
  await expect(ans.locator('del')).toHaveText(['30']);
  await expect(ans.locator('ins')).toHaveText(['45']);
  await expect(ans.locator('del')).toHaveCSS('color', 'rgb(185, 28, 28)');
  await expect(ans.locator('del')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(ans.locator('ins')).toHaveCSS('color', 'rgb(4, 120, 87)');
  await expect(ans.locator('ins')).toHaveCSS('text-decoration-line', 'underline');
  await ans.getByRole('tab', { name: 'Other changes' }).click();
  await expect(shown(ans, /^90,000,000/)).toBeVisible();

  await press(ans, 'Approve this version');
  await press(binhs, 'Approve this version');
  await expect(button(ans, 'Sign')).toBeVisible();
});

test('Field report: Negotiate inside the product: a comment follows its clause', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const state = await sendContract([an, binh], { document: sale() });
  const page = await open(binh, { path: at(state, 'negotiate'), viewport: desk });
  await shown(page, 'Hàng được giao tại Huế.').click();
  await field(page, 'Your comment').fill('Giao tại Vinh được không?');
  await press(page, 'Send comment');
  await press(page, 'All comments');
  await expect(button(page, /^Clause 1, Article 3/)).toBeVisible();

  await press(page, 'Propose revision');
  await retype(page, 'Huế', 'Vinh');
  await retype(page, 'ngày.', 'ngày.\nBảo hành');
  await page.keyboard.press('Shift+Tab');
  await press(page, 'Send revision');
  await expect(button(page, /^Clause 1, Article 4.*Vinh/)).toBeVisible();
  await expect(page.locator('[data-discussed]')).toContainText('Hàng được giao tại Vinh.');

  await press(page, 'Reply');
  await field(page, 'Your reply').fill('Đã sửa.');
  await press(page, 'Send reply');
  await expect.poll(async () => (await latestContract(an)).comments.length).toBe(2);
  await press(page, 'Resolve');
  await press(page, 'Resolved (1)');
  await expect(shown(page, 'Đã sửa.')).toBeVisible();

  await press(page, 'Compare');
  await expect(shown(page, 'Change 1 of 2')).toBeVisible();
  await expect(page.locator('.redline [data-selected]')).toHaveText('Điều 3. Bảo hành');
  await press(page, 'Next change');
  await expect(page.locator('.redline [data-selected] :is(del, ins)')).toHaveText(['Huế', 'Vinh']);
});

test('on a phone the text and the comments each stay where they were left', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const articles = Array.from({ length: 40 }, (_, index) => article(`Mục ${index + 1}.`));
  const state = await sendContract([an, binh], { document: bodyOf(articles) });
  const versionId = state.contract.currentVersionId!;
  for (let number = 1; number <= 12; number++)
    await postComment(an, state, { versionId, text: `Ý kiến ${number}.` });
  const page = await open(binh, { path: at(state, 'negotiate') });

  await shown(page, 'Mục 30.').scrollIntoViewIfNeeded();
  await chooseTab(page, 'Comments');
  await expect(shown(page, 'Mục 30.')).toBeHidden();
  await shown(page, 'Ý kiến 8.').scrollIntoViewIfNeeded();
  await chooseTab(page, 'Text');
  await expect(shown(page, 'Mục 30.')).toBeInViewport();
  await chooseTab(page, 'Comments');
  await expect(shown(page, 'Ý kiến 8.')).toBeInViewport();
});

test('a reply begun beside a clause shows among the comments, and stays open when emptied', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const state = await sendContract([an, binh], { document: sale() });
  const page = await open(binh, { path: at(state, 'negotiate') });
  await chooseTab(page, 'Comments');
  await chooseTab(page, 'Text');
  await shown(page, 'Hàng được giao tại Huế.').click();
  await field(page, 'Your comment').fill('Giao tại Vinh được không?');
  await press(page, 'Send comment');
  await press(page, 'Reply');
  await page.keyboard.type('Hoặc Đà Nẵng');
  await press(page, 'Close');

  await chooseTab(page, 'Comments');
  await expect(field(page, 'Your reply')).toHaveValue('Hoặc Đà Nẵng');
  await field(page, 'Your reply').clear();
  await expect(field(page, 'Your reply')).toBeFocused();
});

test('comments wait offline, survive a restart, and are sent once and in order', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const page = await open(binh, {
    path: at(await sendContract([an, binh]), 'negotiate'),
    viewport: desk,
  });
  await shown(page, '20 tấn').waitFor();
  await page.context().setOffline(true);
  await expect(button(page, 'Approve this version')).toBeDisabled();
  for (const text of ['Ý một', 'Ý hai', 'Ý ba']) {
    await field(page, 'Comment on the whole contract').fill(text);
    await press(page, 'Send comment');
  }
  await expect(shown(page, 'Waiting to be sent')).toHaveCount(3);

  // The first one arrives, and its reply is lost.
  await page.route('**/comment', (route) => route.fetch().then(() => route.abort()));
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/comment'));
  await page.context().setOffline(false);
  await lost;
  await page.reload();
  await page.unrouteAll({ behavior: 'wait' });
  await expect.poll(async () => (await latestContract(an)).comments.length).toBe(3);
  await expect(shown(page, /^Ý /)).toHaveText(['Ý một', 'Ý hai', 'Ý ba']);
  await expect(shown(page, 'Waiting to be sent')).toHaveCount(0);
});

test('two revisions made at once lose nobody’s text', async ({ server, open }) => {
  const [an, binh] = await twoPeople(server);
  const lines = ['Giá 100 triệu.', 'Trả trong 30 ngày.', 'Giao tại Huế.'];
  const state = await sendContract([an, binh], { document: bodyOf(lines) });
  const page = await open(binh, { path: at(state, 'edit'), viewport: desk });
  await retype(page, '100', '90');
  await retype(page, '30', '60');
  await page.route(
    '**/propose',
    async (route) => {
      await reviseContract(an, state, {
        document: bodyOf([lines[0], 'Trả trong 10 ngày.', 'Giao tại Vinh.']),
        terms: { number: '07/HĐMB' },
      });
      await route.continue();
    },
    { times: 1 },
  );
  await press(page, 'Send revision');
  await expect(shown(page, 'Nguyễn Văn An sent version 2 while you were editing')).toBeVisible();
  await press(page, 'Merge it with my changes');
  await expect(editorOf(page).locator('[data-flag]')).toHaveText([
    'Trả trong 10 ngày.',
    'Trả trong 60 ngày.',
  ]);
  await press(page, 'Send revision');
  await expect(button(page, 'Versions: Version 3')).toBeVisible();

  const { body, terms } = await latestVersion(an);
  expect(plainText(body.document)).toBe(
    'Giá 90 triệu.\nTrả trong 10 ngày.\nTrả trong 60 ngày.\nGiao tại Vinh.',
  );
  expect(terms.number).toBe('07/HĐMB');
});

test('a body that holds markup, a script link and a remote image runs nothing and fetches nothing', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const markup = `"><img src="${server.url}/tracker.png" onerror="window.ran=1"><script>window.ran=1</script><a href="javascript:window.ran=1">x</a>`;
  const document = bodyOf([
    paragraph([markup, footnote(markup)], { label: '");background:url(/tracker.css' }),
    table([[markup]]),
  ]);
  const state = await reviseContract(an, await sendContract([an, binh]), { document });
  const page = await open(binh, { path: '/health' });
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  for (const screen of ['negotiate', 'compare', 'edit']) {
    await page.goto(at(state, screen));
    await page.locator('.written').getByText(markup).first().click();
    await expect(page.locator('.written :is(a, script, img[src])')).toHaveCount(0);
    expect(await page.evaluate('window.ran')).toBeUndefined();
  }
  expect(requested.filter((url) => url.includes('tracker') || !url.includes(server.url))).toEqual(
    [],
  );
});

test('a version exported to Word comes back with no changes to its text, and exports as a PDF', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const page = await open(binh, {
    path: at(await sendContract([an, binh], { document: sale() }), 'negotiate'),
    viewport: desk,
  });
  const exported = async (kind: RegExp) => {
    await press(page, 'Export version 1');
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, kind)]);
    return {
      name: download.suggestedFilename(),
      mediaType: 'application/octet-stream',
      bytes: await readFile(await download.path()),
    };
  };
  expect(String((await exported(/^PDF/)).bytes.subarray(0, 5))).toBe('%PDF-');
  const word = await exported(/^Word/);

  await press(page, 'Propose revision');
  await press(page, 'Send revision');
  await expect(page.getByRole('alert')).toHaveText(/Nothing differs/);
  await chooseFile(page, 'Import PDF or Word', word);
  await press(page, 'Replace');
  await field(page, 'Title').fill('Tên mới');
  await press(page, 'Send revision');
  await press(page, 'Compare');
  await expect(shown(page, 'The text itself is the same.')).toBeVisible();
});

test('a long PDF draws only the pages in view, takes a comment on a page, and compares by text', async ({
  server,
  open,
}) => {
  const [an, binh] = await twoPeople(server);
  const pages = Array.from({ length: 200 }, (_, index) => `Schedule number ${index + 1}`);
  const state = await sendContract([an, binh], { pdf: await samplePdf({ pages }) });
  const page = await open(binh, { path: at(state, 'negotiate') });
  await field(page, 'Go to page').fill('150');
  const sheet = page.getByRole('group', { name: 'Page 150' });
  await expect(sheet).toContainText('Schedule number 150');
  expect(await page.locator('.page canvas').count()).toBeLessThan(6);
  const { width } = (await sheet.boundingBox())!;
  await press(page, 'Zoom in');
  expect((await sheet.boundingBox())!.width).toBeCloseTo(1.5 * width, 0);
  await expect(sheet).toBeInViewport();

  await press(page, 'Comment on page 150');
  await field(page, 'Your comment').fill('Sai số.');
  await press(page, 'Send comment');
  await expect
    .poll(async () => (await latestContract(an)).comments)
    .toMatchObject([{ clauseAnchor: 'page:150' }]);

  await reviseContract(an, state, {
    pdf: await samplePdf({ pages: pages.with(149, 'Appendix number 150') }),
  });
  await page.goto(at(state, 'compare'));
  await expect(shown(page, 'PDFs are compared by their text only')).toBeVisible();
  await expect(page.locator('del, ins')).toHaveText(['Schedule', 'Appendix']);
  await expect(page.locator('ins')).toBeInViewport();
});
