import { happeningKindSchema } from '@giaplai/core/contracts/happenings';
import { oneSidedSentences, sentences, specialSentences } from '@giaplai/core/notices/sentences';
import { wordHappening } from '@giaplai/core/notices/wording';
import { expect, test } from 'vitest';

const happening = { actorId: null, at: '', actorName: 'An', personName: 'Bình', detail: {} };

test('both languages of every sentence name the same things', () => {
  const named = (text: string) => text.match(/\{\w+\}/g)?.sort();
  for (const { vi, en } of [sentences, oneSidedSentences, specialSentences].flatMap(Object.values))
    expect(named(vi), vi).toEqual(named(en));
});

test.each(['vi', 'en'] as const)('no sentence in %s has a gap', (language) => {
  const common = { versionNumber: 2, date: '2027-03-01', courtName: 'Tòa', caseNumber: '7' };
  for (const kind of happeningKindSchema.options) {
    const detail = kind.startsWith('event_')
      ? { ...common, eventType: 'appendix' as const }
      : common;
    expect(wordHappening({ ...happening, kind, detail }, language)).not.toMatch(
      /undefined|[{}]|“”| [ .,)]|^ /,
    );
  }
});

test('a one-sided notice is told as that party’s act, and its taking effect as nobody’s', () => {
  const detail = { eventType: 'unilateral_termination', date: '2027-03-01' } as const;
  expect(wordHappening({ ...happening, kind: 'event_scheduled', detail }, 'vi')).toBe(
    'An đã gửi thông báo đơn phương chấm dứt từ ngày 01/03/2027.',
  );
  expect(
    wordHappening({ ...happening, kind: 'event_effective', detail, actorName: null }, 'en'),
  ).toBe('“Unilateral termination” took effect on 1 March 2027.');
});

test('a name is never read as a placeholder', () => {
  expect(wordHappening({ ...happening, kind: 'withdrawn', actorName: '{person} $&' }, 'en')).toBe(
    '{person} $& withdrew the offer.',
  );
});
