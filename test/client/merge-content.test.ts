import { mergeContent } from '@giaplai/client/contracts/merge-content';
import { bodyOf } from '@giaplai/core/body/builders';
import { expect, test } from 'vitest';

const file = (name: string) => ({ name, sha256: name });
const pdf = (name: string) => ({ format: 'pdf', file: file(name) });
const written = (text: string) => ({ format: 'written', document: bodyOf([text]), images: [] });
const party = (email: string, side = 'A') => ({ email, side });

const base = {
  terms: { title: 'Mua bán', valueVnd: 100, endDate: '2030-01-01' },
  parties: [party('an'), party('binh'), party('cuong')],
  body: written('Gốc'),
  attachments: [file('old')],
};
const merge = (mine: object, theirs: object) =>
  mergeContent({ base, mine: { ...base, ...mine }, theirs: { ...base, ...theirs } }, () => 'new');

test('each side keeps the terms that it changed, and mine stand where both did', () => {
  const { content, overruled } = merge(
    { terms: { ...base.terms, valueVnd: 90, endDate: null } },
    { terms: { ...base.terms, title: 'Tên mới', valueVnd: 120 } },
  );
  expect(content.terms).toEqual({ title: 'Tên mới', valueVnd: 90, endDate: null });
  expect(overruled).toEqual({ terms: ['valueVnd'], parties: [] });
});

test('a party that the two sides changed differently is named, and one changed alike is not', () => {
  const { overruled } = merge(
    { parties: [party('an', 'B'), party('binh', 'B'), party('duc', 'B')] },
    { parties: [party('an', 'B'), party('binh', 'C'), party('cuong', 'C'), party('duc', 'C')] },
  );
  expect(overruled.parties).toEqual(['binh', 'cuong', 'duc']);
});

test('parties and attachments that either side added, changed, moved or removed stay so', () => {
  const { content } = merge(
    {
      parties: [party('binh'), party('an'), party('cuong'), party('duc')],
      attachments: [file('mine')],
    },
    {
      parties: [party('an'), party('binh', 'B'), party('em')],
      attachments: [file('old'), file('theirs')],
    },
  );
  expect(content.parties).toEqual([party('binh', 'B'), party('an'), party('duc'), party('em')]);
  expect(content.attachments).toEqual([file('mine'), file('theirs')]);
});

test.each([
  [pdf('mine'), pdf('theirs'), pdf('mine'), ['old', 'theirs']],
  [written('Của tôi'), pdf('theirs'), written('Của tôi'), ['old', 'theirs']],
  [pdf('mine'), written('Của họ'), written('Của họ'), ['old', 'mine']],
  [base.body, pdf('theirs'), pdf('theirs'), ['old']],
])('a PDF that cannot be the body is attached (%#)', (mine, theirs, body, attached) => {
  const { content } = merge({ body: mine }, { body: theirs });
  expect(content).toMatchObject({ body, attachments: attached.map(file) });
});
