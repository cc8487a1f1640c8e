import { draftRefOf, openDraft, saveDraft } from '@giaplai/client/contracts/drafts';
import { proposeVersion } from '@giaplai/client/contracts/propose';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { expect, test, vi } from 'vitest';
import {
  agreeContract,
  concludeContract,
  draftContract,
  sendContract,
  signAll,
} from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { listedIds, listOf, outcomeOf } from './helpers';

const server = await serverForTests();
const an = await server.signUp({ email: 'an@example.test' });
const duc = await server.signUp({ email: 'duc@example.test', fullName: 'Trần Văn Đức' });
const company = {
  email: 'ceo@saomai.test',
  organisation: 'Công ty Sao Mai',
  taxCode: '0101234567',
};
const owner = { email: an.user.email, role: 'signer', side: 'A' } as const;

await draftContract([an], { terms: { title: 'Nháp giảm 50%' } });
await sendContract([an], {
  terms: { title: 'Hợp đồng thuê kho', type: 'lease', number: '07/HĐ_TK', endDate: '2098-06-30' },
  parties: [owner, { ...company, role: 'signer', side: 'B' }],
});
await signAll([duc], await agreeContract([an, duc], { terms: { title: 'Thỏa thuận ký gửi' } }));
await concludeContract([an, duc], {
  terms: { title: 'Hợp đồng vận chuyển', endDate: '2099-12-31' },
});
const withdrawn = await sendContract([an, duc], { terms: { title: 'Đã rút' } });
await an.api.call(commandEndpoints.withdraw, { contractId: withdrawn.contract.id });

test.each([
  [{ tab: 'drafts' }, ['Nháp giảm 50%']],
  [{ tab: 'negotiating' }, ['Hợp đồng thuê kho']],
  [{ tab: 'awaiting_signature' }, ['Thỏa thuận ký gửi']],
  [{ tab: 'in_force', search: ' ' }, ['Hợp đồng vận chuyển']],
  [{ tab: 'closed' }, ['Đã rút']],
  [{ search: 'hop dong' }, ['Hợp đồng vận chuyển', 'Hợp đồng thuê kho']],
  [{ search: 'hop dong', tab: 'negotiating' }, ['Hợp đồng thuê kho']],
  [{ search: ' KHO  Hợp '.normalize('NFD') }, ['Hợp đồng thuê kho']],
  [{ search: 'kí gửi tran' }, ['Thỏa thuận ký gửi']],
  [{ search: '07/hd' }, ['Hợp đồng thuê kho']],
  [{ search: '0101234567' }, ['Hợp đồng thuê kho']],
  [{ search: '%' }, ['Nháp giảm 50%']],
  [{ search: '_' }, ['Hợp đồng thuê kho']],
  [{ search: `\\ ' " {,}` }, []],
  [{ only: 'needs_action' }, ['Thỏa thuận ký gửi', 'Hợp đồng thuê kho']],
  [{ only: 'disputed' }, []],
  [{ counterparty: 'sao mai' }, ['Hợp đồng thuê kho']],
  [{ counterparty: 'duc', search: 'hop' }, ['Hợp đồng vận chuyển']],
  [{ type: 'Lease' }, ['Hợp đồng thuê kho']],
  [{ endsBy: '2098-06-30' }, ['Hợp đồng thuê kho']],
  [{ endsFrom: '2098-07-01' }, ['Hợp đồng vận chuyển']],
] as const)('filters by %j', async (filter, titles) => {
  expect((await listOf(an, filter)).map(({ title }) => title)).toEqual(titles);
});

test('each reader’s row names the other side and what is awaited from them', async () => {
  const tab = 'awaiting_signature';
  expect(await listOf(an, { tab })).toMatchObject([
    { counterparties: ['Trần Văn Đức'], signedCount: 1, signerCount: 2, awaitedAction: 'sign' },
  ]);
  expect(await listOf(duc, { tab })).toMatchObject([
    { counterparties: [an.user.fullName], awaitedAction: null },
  ]);
});

test('paging misses and repeats nothing, even among contracts updated in the same instant', async () => {
  const person = await server.signUp();
  const frozen = vi.spyOn(server.clock, 'now').mockReturnValue(new Date());
  const drafts = await Promise.all(Array.from({ length: 6 }, () => draftContract([person])));
  frozen.mockRestore();
  for (const search of [undefined, 'ca phe']) {
    const pages = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = await person.api.call(contractEndpoints.list, { limit: 2, cursor, search });
      pages.push(page.items.map(({ id }) => id));
      cursor = page.next;
    }
    expect(pages).toHaveLength(3);
    expect(pages.flat().sort()).toEqual(drafts.map(({ contract }) => contract.id).sort());
  }
});

test.each(['x', '2027-02-30T00:00:00.000Z_x', `0000-01-01T00:00:00Z_${an.user.id}`])(
  'a made-up cursor is refused (%#)',
  async (cursor) => expect(await outcomeOf(listOf(an, { cursor }))).toBe('invalid_input'),
);

test('the last of fifty parties with long names is found', async () => {
  const others = Array.from({ length: 49 }, (_, index) => ({
    email: `${crypto.randomUUID()}@example.test`,
    organisation: `${crypto.randomUUID()} chi nhánh số-${index}`,
    role: 'signer' as const,
    side: 'B',
  }));
  const { contract } = await draftContract([an], { parties: [owner, ...others] });
  expect(await listedIds(an, { search: 'so-48' })).toEqual([contract.id]);
  expect(await listedIds(an, { search: 'so-49' })).toEqual([]);
});

test('an external reference is for the owner’s side alone', async () => {
  const draft = await draftContract([an, duc]);
  const content = await openDraft(an, draft);
  await saveDraft(an, draftRefOf(draft), content, 'PO-17');
  await proposeVersion(an, { contractId: draft.contract.id, basedOn: null, content });
  expect(await listedIds(an, { externalRef: 'PO-17' })).toEqual([draft.contract.id]);
  expect(await listedIds(duc, { externalRef: 'PO-17' })).toEqual([]);
});

test('a new name reaches the other side’s list, without moving the contract up', async () => {
  const newcomer = await server.signUp({ verified: false });
  const { contract } = await sendContract([an, newcomer]);
  await newcomer.api.call(accountEndpoints.updateProfile, { fullName: 'Lê Thị Quỳnh' });
  await server.runDueJobs();
  expect(await listOf(an, { search: 'quynh' })).toMatchObject([
    { counterparties: ['Lê Thị Quỳnh'], updatedAt: contract.updatedAt },
  ]);
});
