import { deepStrictEqual } from 'node:assert';
import { exportDocx } from '@giaplai/client/export/docx';
import { importWord } from '@giaplai/client/import/import-word';
import {
  article,
  bodyOf,
  cell,
  clause,
  image,
  paragraph,
  point,
  table,
} from '@giaplai/core/body/builders';
import { decodeBody, encodeBody } from '@giaplai/core/body/encoding';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { png, pngHash } from '../../client/documents/files';
import { damagedBytes } from './damage';
import type { Target } from './targets';

const merged = cell([paragraph('Cà phê')], { colspan: 2, rowspan: 2 });
const document = bodyOf([
  article('Hàng hóa'),
  clause('Bên A bán cho Bên B:'),
  point('20 tấn cà phê nhân.'),
  table([[merged, '20 tấn'], ['Loại 1']]),
  image(pngHash, 10, 10),
]);
const sound = await exportDocx(document, { [pngHash]: png });
const parts = unzipSync(sound);
const oddAttribute = fc.constantFrom(
  '',
  '0',
  '-1',
  '0.5',
  '9',
  '999999999',
  '1e308',
  'NaN',
  '__proto__',
  'lowerRoman',
  'upperLetter',
);

/** Still well-formed, so that the damage gets past the XML parser to our own code. */
function withOddAttributes(path: string) {
  const xml = strFromU8(parts[path]);
  const places = new Set(xml.match(/(?<=<)[\w:]+ w:val="|(?<= )(?!xmlns|w:val)[\w:]+="/g));
  const edit = fc.tuple(fc.noBias(fc.constantFrom(...places)), oddAttribute);
  return fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const edited = edits.reduce(
      (text, [place, odd]) => text.replace(new RegExp(`(?<=${place})[^"]*`, 'g'), odd),
      xml,
    );
    return zipSync({ ...parts, [path]: strToU8(edited) }, { level: 0 });
  });
}

export const wordFile: Target<Uint8Array> = {
  runs: 1000,
  sound,
  damaged: fc.oneof(
    damagedBytes(sound),
    ...['document', 'numbering', 'styles'].map((name) => withOddAttributes(`word/${name}.xml`)),
    withOddAttributes('word/_rels/document.xml.rels'),
  ),
  check(file) {
    const { document } = importWord(file);
    deepStrictEqual(decodeBody(encodeBody(document, '0'.repeat(64))), document);
  },
};
