import { createRequire } from 'node:module';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { parseMrz, type Mrz } from '../card/mrz';
import { blankCell, cutCell, joinCells, overlap, type Cell } from './cells';
import type { Grey } from './grey';
import { findMarks } from './marks';
import { findZones } from './mrz-lines';

const DIGITS = '0123456789';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const SAME_CHARACTER = 0.55;

/**
 * Tesseract takes `<` for a letter. Every card has eleven in a row on its second line, which show
 * what one looks like in this picture, and which way up the zone is.
 */
function fillerOf([, second = []]: Cell[][]): Cell | null {
  const run = second.slice(18, 29);
  const filler = run[5] ?? blankCell;
  return run.every((cell) => overlap(cell, filler) > SAME_CHARACTER) ? filler : null;
}

export async function loadMrzReader(): Promise<(picture: Grey) => Promise<Mrz | null>> {
  const { code, langPath } = createRequire(import.meta.url)('@tesseract.js-data/eng');
  // The older engine reads one character at a time. The newer one adds and drops digits.
  const tesseract = await createWorker(code, OEM.TESSERACT_ONLY, { langPath, cacheMethod: 'none' });
  await tesseract.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
  });

  async function read(cells: Cell[], alphabet: string, filler: Cell): Promise<string> {
    const isFiller = cells.map((cell) => overlap(cell, filler) > SAME_CHARACTER);
    await tesseract.setParameters({ tessedit_char_whitelist: alphabet });
    const { data } = await tesseract.recognize(
      await joinCells(cells.map((cell, at) => (isFiller[at] ? blankCell : cell))),
    );
    const characters = [...data.text.replace(/\s/g, '')];
    return isFiller.map((is) => (is ? '<' : (characters.shift() ?? '?'))).join('');
  }

  return async (picture) => {
    for (const zone of findZones(await findMarks(picture))) {
      const lines = zone.map((line) => line.map((place) => cutCell(picture, place)));
      const filler = fillerOf(lines);
      if (!filler) continue;
      const [first = [], second = [], third = []] = lines;
      return parseMrz([
        await read(first, `${DIGITS}IDVNM`, filler),
        await read(second, `${DIGITS}FMVN`, filler),
        await read(third, LETTERS, filler),
      ]);
    }
    return null;
  };
}
