import { pageFollower } from '@giaplai/client/redline/follow-page';
import { expect, test } from 'vitest';

const price = (days: number) =>
  `Bên B thanh toán cho Bên A trong ${days} ngày kể từ ngày giao hàng.`;
const penalty = 'Bên vi phạm chịu phạt 8% giá trị phần nghĩa vụ bị vi phạm.';

test.each([
  ['moved', [price(30), penalty], ['Mục lục', penalty, price(30)], 3],
  ['was edited', [price(30), penalty], [penalty, price(60)], 2],
  ['was removed', [price(30), penalty], [penalty], null],
  ['was removed, while its look-alike stayed', [price(30), price(60)], [price(60)], null],
  ['now appears twice', [penalty], [penalty, penalty], null],
  ['is a scan', [''], [''], null],
  ['never existed', [], [penalty], null],
])('following a first page that %s', (_, before, after, page) => {
  expect(pageFollower(before, after)(1)).toBe(page);
});
