import { splitByFont } from '@giaplai/client/export/layout/glyphs';
import { createMarkPlacing } from '@giaplai/client/export/layout/mark-placing';
import { fontFiles } from '@giaplai/client/pdf/font-files';
import { create } from 'fontkit';
import { expect, test } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';

test('a tick and a cross print differently, and what cannot be printed is marked', () => {
  const runs = splitByFont('✔\ufe0f có, ✗ không, ⌀20, ราคา 🙂');
  expect(runs.map(({ text }) => text).join('')).toBe('✓ có, × không, Ø20, [?] [?]');
});

test.each(Object.keys(fontFiles))('the %s font is given only what it can draw', async (name) => {
  const everything = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
    .filter((sign) => !/[\p{Cn}\p{Cs}]/u.test(sign))
    .join('');
  const family = ['han', 'hangul'].includes(name) ? name : 'regular';
  const drawn = new Set(create(await nodeResources().loadFont(name)).characterSet);
  const given = splitByFont(everything).flatMap(({ text, font }) =>
    font === family ? [...text] : [],
  );
  expect(given.length).toBeGreaterThan(1000);
  expect(given.filter((sign) => sign !== '\n' && !drawn.has(sign.charCodeAt(0)))).toEqual([]);
});

test.each(['bold', 'italic', 'bold-italic'])(
  'the %s font’s mark tables are left out only where they would move nothing',
  async (name) => {
    const font = create(await nodeResources().loadFont(name));
    const signs = Array.from({ length: 0x2700 }, (_, code) => String.fromCharCode(code));
    const words = splitByFont(signs.join(''))
      .flatMap((run) => (run.font === 'regular' ? [...run.text] : []))
      .map((sign) => `a${sign}V`);
    const placing = (word: string, features?: string[]) =>
      JSON.stringify(font.layout(word, features).positions);
    const featuresOf = (word: string) => createMarkPlacing()(word, { bold: true });
    expect(words.filter(featuresOf).length).toBeGreaterThan(1000);
    expect(words.filter((word) => placing(word, featuresOf(word)) !== placing(word))).toEqual([]);
  },
);
