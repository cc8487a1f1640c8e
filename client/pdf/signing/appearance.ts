import { box } from './box';
import { inkOf, written } from './ink';
import type { Lettering, SetLetter } from './lettering';
import { recordLines, type SignerRecord } from './record';

interface Line {
  letters: SetLetter[];
  size: number;
}

const room = box.width - 8;
const inkArea = { x: 4, y: box.recordHeight - 62, width: room, height: 54 };
const lineHeight = 1.25;
const detailSizes = [9, 8, 7, 6, 5, 4, 3];

const widthOf = ({ letters, size }: Line): number =>
  (size * letters.reduce((sum, { width }) => sum + width, 0)) / 1000;

/** Breaks at the last space that fits, or within a word that is wider than the field. */
function wrap({ letters, size }: Line): Line[] {
  const lines: Line[] = [];
  for (let start = 0; start < letters.length;) {
    let end = start;
    let left = (1000 * room) / size;
    while ((left -= letters[end]?.width ?? Infinity) >= 0) end += 1;
    const space = letters.slice(start, end + 1).findLastIndex(({ isSpace }) => isSpace);
    const breaksAtSpace = end < letters.length && space > 0;
    if (breaksAtSpace) end = start + space;
    lines.push({ letters: letters.slice(start, end), size });
    start = breaksAtSpace ? end + 1 : end;
  }
  return lines;
}

/** Long names and certificate details shrink until they fit. The first paragraph is the name. */
function fit(paragraphs: SetLetter[][], height: number): Line[] {
  let lines: Line[] = [];
  for (const size of detailSizes) {
    lines = paragraphs.flatMap((letters, at) => wrap({ letters, size: at ? size : size + 3 }));
    if (lines.reduce((sum, line) => sum + line.size * lineHeight, 0) <= height) break;
  }
  return lines;
}

function centred(line: Line, baseline: number): string {
  const { letters, size } = line;
  const shown = letters.map(({ font, code }, at) => {
    const opening = letters[at - 1]?.font === font ? '' : ` /${font} ${size} Tf <`;
    return opening + code + (letters[at + 1]?.font === font ? '' : '> Tj');
  });
  return `BT ${written((box.width - widthOf(line)) / 2, baseline)} Td${shown.join('')} ET`;
}

/** The commands that draw a signer's field. */
export async function appearanceOf(record: SignerRecord, lettering: Lettering): Promise<string> {
  const paragraphs: SetLetter[][] = [];
  for (const text of recordLines(record))
    paragraphs.push(await lettering.set(text, paragraphs.length ? 'regular' : 'bold'));
  // Its signer has signed, so a drawing that cannot be drawn must not hold up the PDF.
  const ink = record.drawing && inkOf(record.drawing, inkArea);
  let top = ink ? inkArea.y : box.recordHeight - 14;
  const commands = ink ? [ink] : [];
  for (const line of fit(paragraphs, top)) {
    commands.push(centred(line, top - line.size));
    top -= line.size * lineHeight;
  }
  return commands.join('\n');
}
