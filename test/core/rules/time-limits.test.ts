import { partyOf } from '@giaplai/core/contracts/lookups';
import { maySee } from '@giaplai/core/contracts/readers';
import { DAY, HOUR } from '@giaplai/core/durations';
import { expect, test } from 'vitest';
import { keysNamed, person, refusalOf, Table } from './table';

const [an, binh] = [person('an'), person('binh')];
const judge = person('judge', { role: 'court', courtName: 'Tòa án' });
const sent = () => new Table([an, binh, judge]).send([an, binh]);

function later(deal: Table, ms: number) {
  deal.now = new Date(deal.now.getTime() + ms);
  return deal;
}

test('an invitation link works until 7 days have passed', () => {
  const { signingKey } = keysNamed('link');
  const redeemedAfter = (ms: number) => {
    const link = { type: 'createLink', email: binh.email, signingKey, keys: [{}], act: an };
    const deal = later(sent().run(an, link), ms);
    return refusalOf(() => deal.run(binh, { type: 'redeemLink', act: { signingKey }, keys: [] }));
  };
  expect([7 * DAY - 1, 7 * DAY].map(redeemedAfter)).toEqual([null, 'link_invalid']);
});

test('a court grant ends on the instant, before any sweep', () => {
  const deal = sent().conclude();
  deal.propose(an, { type: 'breach_claim' });
  deal.grant(an, judge, 180);
  const seesAfter = (ms: number) => maySee(deal.state, judge.id, later(deal, ms).now);
  expect([180 * DAY - 1, 1].map(seesAfter)).toEqual([true, false]);
});

test('a second reminder waits an hour', () => {
  const deal = sent();
  const remind = { type: 'remind', partyId: partyOf(deal.state, binh.id).id };
  const remindAfter = (ms: number) => refusalOf(() => later(deal, ms).run(an, remind));
  expect([0, HOUR - 1, 1].map(remindAfter)).toEqual([null, 'reminded_recently', null]);
});
