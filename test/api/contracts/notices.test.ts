import { postComment } from '@giaplai/client/contracts/comments';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { HOUR, MINUTE } from '@giaplai/server/clock';
import { beforeEach, expect, test } from 'vitest';
import type { TestPerson } from '../../../dev/people';
import { concludeContract, recordEvent, sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { noticesOf } from './helpers';

const server = await serverForTests();
const an = await server.signUp({ fullName: 'Nguyễn Văn An' });
let binh: TestPerson;
beforeEach(async () => {
  binh = await server.signUp({ fullName: 'Lê Thị Bình', language: 'vi' });
});

const deliveriesOf = async (contractId: string, eventId?: string) =>
  (await an.api.call(noticeEndpoints.deliveries, { contractId, eventId })).items;

test('mail is in the recipient’s language, names who acted and links to the place', async () => {
  const terms = { title: 'Kho <b>A&B</b>', startDate: '2099-03-01' };
  const state = await recordEvent([an, binh], await concludeContract([an, binh], { terms }), {
    terms: { type: 'suspension' },
  });
  const place = `${server.url}/contracts/${state.contract.id}/events/${state.events[0].id}`;
  const proposal = await server.inbox.waitFor(binh.user.email, /đã đề nghị/);
  expect(proposal.text).toContain(
    'Nguyễn Văn An đã đề nghị “Tạm ngừng theo thỏa thuận” từ ngày 01/03/2099.',
  );
  expect(proposal.html).toContain('Kho &lt;b&gt;A&amp;B&lt;/b&gt;');
  const answer = await server.inbox.waitFor(an.user.email, /takes effect/);
  expect(answer.text).toContain(
    'Lê Thị Bình gave the last signature. “Suspension by agreement” takes effect on 1 March 2099.',
  );
  expect([proposal.links, answer.links]).toEqual([[place], [place]]);
  expect(
    (await deliveriesOf(state.contract.id, state.events[0].id)).map(({ kind }) => kind),
  ).toEqual(['event_scheduled', 'event_proposed']);
});

test('an invitee without an account gets one mail in both languages, and later its notice', async () => {
  const email = 'khach@example.test';
  const state = await sendContract([an], {
    parties: [
      { email: an.user.email, role: 'signer', side: 'A' },
      { email, role: 'signer', side: 'B' },
    ],
  });
  const contractId = state.contract.id;
  await postComment(an, state, { versionId: state.versions[0].id, text: 'Mời anh xem.' });
  await server.runDueJobs();
  expect(server.inbox.to(email)).toMatchObject([
    {
      text: expect.stringMatching(/An đã mời.*An invited/s),
      links: [`${server.url}/invite/${contractId}`],
    },
  ]);
  expect(await deliveriesOf(contractId)).toMatchObject([{ mailStatus: 'sent', availableAt: null }]);

  expect(await noticesOf(await server.signUp({ email }), contractId)).toMatchObject([
    { kind: 'invited' },
  ]);
  expect(await deliveriesOf(contractId)).toMatchObject([{ availableAt: expect.any(String) }]);
});

test('Field report: A mail scanner uses the link first', async () => {
  const state = await sendContract([an, binh]);
  const contractId = state.contract.id;
  const [link] = (await server.inbox.waitFor(binh.user.email, /đã mời/)).links;
  for (const method of ['HEAD', 'GET', 'HEAD', 'GET']) await fetch(link, { method });
  expect(await fetchContract(binh, contractId)).toEqual(state);
  await an.api.call(noticeEndpoints.open, { noticeId: (await deliveriesOf(contractId))[0].id });
  expect(await deliveriesOf(contractId)).toMatchObject([{ openedAt: null }]);

  await binh.api.call(noticeEndpoints.open, { contractId });
  const [{ openedAt }] = await deliveriesOf(contractId);
  expect(openedAt).not.toBeNull();
  await binh.api.call(noticeEndpoints.open, {});
  expect(await deliveriesOf(contractId)).toMatchObject([{ openedAt }]);
});

test('a run of comments fills the inbox, and makes one mail an hour', async () => {
  const state = await sendContract([an, binh]);
  const comment = () =>
    postComment(an, state, { versionId: state.versions[0].id, text: 'Thêm nữa.' });
  const mails = () =>
    server.inbox.to(binh.user.email).filter(({ text }) => text.includes('ý kiến'));
  await Promise.all(Array.from({ length: 5 }, comment));
  await server.advance(HOUR);
  expect(mails()).toHaveLength(1);
  await comment();
  await server.runDueJobs();
  expect(mails()).toHaveLength(2);

  const first = await binh.api.call(noticeEndpoints.list, { limit: 6 });
  const second = await binh.api.call(noticeEndpoints.list, { limit: 6, cursor: first.next! });
  expect(first.items.map(({ kind }) => kind)).toEqual(Array(6).fill('commented'));
  expect(second).toMatchObject({ items: [{ kind: 'invited' }], next: null });
  expect(await binh.api.call(noticeEndpoints.unread, {})).toEqual({ unread: 7 });
  expect(await binh.api.call(noticeEndpoints.open, { noticeId: first.items[0].id })).toEqual({
    unread: 6,
  });
  expect(await binh.api.call(noticeEndpoints.open, {})).toEqual({ unread: 0 });
});

test('a mail that fails is shown as failed, and goes out once the mail server is back', async () => {
  await server.runDueJobs();
  server.inbox.refusing = true;
  const { contract } = await sendContract([an, binh]);
  await server.runDueJobs();
  expect(await deliveriesOf(contract.id)).toMatchObject([
    { mailStatus: 'failed', mailedAt: null, availableAt: expect.any(String) },
  ]);
  server.inbox.refusing = false;
  await server.advance(MINUTE);
  expect(await deliveriesOf(contract.id)).toMatchObject([
    { mailStatus: 'sent', mailedAt: expect.any(String) },
  ]);
  expect(server.inbox.to(binh.user.email)).toHaveLength(1);
});
