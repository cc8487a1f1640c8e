import { numberFormats } from '@giaplai/client/import/word/number-formats';
import { alphabets, letterAt } from '@giaplai/core/body/numbering';
import type { NumberingKind } from '@giaplai/core/body/schema';

/** A paragraph or heading, as far as its number goes. */
export interface Line {
  id: string;
  position: number;
  /** Its type and kind of numbering, which the items of a list share. */
  style: string;
  numbering: NumberingKind | null;
  label: string | null;
  automatic: string | null;
}

interface Counting {
  spell(count: number): string;
  start: number;
}

/** Lines whose numbers follow one another, such as "(a)", "(b)", "(c)". */
export interface Run {
  lines: Line[];
  prefix: string;
  suffix: string;
  /** Every way to read the numbers, likeliest first: "(i)" may be 1 or 9. */
  countings: Counting[];
  /** The line numbered "5" above "5.1". */
  parent?: Line;
}

const spellings = [...numberFormats.values(), (count: number) => letterAt(count, alphabets.vi)];
const counts = Array.from({ length: 52 }, (_, at) => at + 1);

export const shownOn = ({ label, automatic }: Line): string => label ?? automatic ?? '';

/** The "5.1" of "Mục 5.1:". */
export const figuresIn = (label: string): string => /\d+(\.\d+)*/.exec(label)?.[0] ?? '';

export function partsOf(label: string): { prefix: string; count: string; suffix: string } {
  const [, prefix = '', count = '', suffix = ''] =
    /^(.*?)(\d+|\p{L}+)([^\p{L}\d]*)$/u.exec(label) ?? [];
  return { prefix, count, suffix };
}

function countingsOf(count: string): Counting[] {
  return (/\d/.test(count) ? [Number(count)] : counts).flatMap((start) =>
    spellings.filter((spell) => spell(start) === count).map((spell) => ({ spell, start })),
  );
}

export function runsOf(lines: Line[]): Run[] {
  const runsByPattern = new Map<string, Run[]>();
  const latest = new Map<string, Line>();
  for (const line of lines) {
    const { prefix, count, suffix } = partsOf(shownOn(line));
    // A long figure is a year or a code, and not a count.
    if (!count || Number(count) > 999) continue;
    const pattern = `${prefix}\n${suffix}`;
    const runs = runsByPattern.get(pattern) ?? [];
    runsByPattern.set(pattern, runs);
    const fitting = (run: Run): Counting[] =>
      run.countings.filter(({ spell, start }) => spell(start + run.lines.length) === count);
    // Lists of "(1)", "(a)" and "(i)" can be open inside one another.
    const run = runs.slice(-8).findLast((open) => fitting(open).length > 0);
    if (run) {
      run.countings = fitting(run);
      run.lines.push(line);
      runs.push(...runs.splice(runs.lastIndexOf(run), 1));
    } else {
      const parent = latest.get(figuresIn(prefix));
      runs.push({ lines: [line], prefix, suffix, countings: countingsOf(count), parent });
    }
    const figures = figuresIn(shownOn(line));
    if (figures) latest.set(figures, line);
  }
  return [...runsByPattern.values()].flat();
}
