// @vitest-environment jsdom
import { numberer } from '@giaplai/core/body/numbering';
import { expect, test } from 'vitest';
import { tidyPastedHtml } from '../../../src/documents/editor/paste';

/** The numbers that the editor will show. Those that stay fixed are in square brackets. */
function numbersAfterPasting(pasted: string) {
  document.body.innerHTML = tidyPastedHtml(pasted, () => false, numberer('vi')).html;
  const next = numberer('vi');
  return [...document.querySelectorAll('p')]
    .map(({ dataset: { numbering, label } }) => {
      const automatic = numbering && next(numbering);
      return label ? `[${label}]` : automatic;
    })
    .join(' ');
}

const fromWord = (...markers: string[]) =>
  markers.map((marker) => `<p><span style="mso-list:Ignore">${marker}</span>x</p>`).join('');

test.each([
  [fromWord('ARTICLE 1:', '1.1', 'a)', '·'), 'Điều 1. 1.1. a) –'],
  [fromWord('5.1.', '5.2.', '6.1.'), '[5.1.] [5.2.] [6.1.]'],
  [fromWord('1.', '1.1', '1.2', '2.'), '1. [1.1] [1.2] [2.]'],
  [fromWord('a)', 'b)', 'c)', 'd)', 'e)', 'i)'), 'a) b) c) d) [e)] [i)]'],
  ['<ol><li>x<ol type="a"><li>x</ol><li>x</ol><ol><li>x</ol><ul><li>x</ul>', '1. a) 2. [1.] –'],
  ['<ol start="4"><li style="list-style-type:upper-roman">x</ol>', '[IV.]'],
])('pasted clauses keep the numbers by which others cite them (%#)', (pasted, numbers) => {
  expect(numbersAfterPasting(pasted)).toBe(numbers);
});
