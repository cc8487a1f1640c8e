import { article, cell, clause, paragraph, point, table } from '@giaplai/core/body/builders';
import type { Block } from '@giaplai/core/body/schema';
import type { Language } from '@giaplai/core/language';

export const blank = '…………';

export type Template = Record<
  Language,
  {
    title: string;
    /** Of Bên A and Bên B. */
    roles: string[];
    outline: string;
  }
>;

function blankTable(headings: string[]): Block {
  const header = headings.map((title, at) => ({
    ...cell([paragraph(title, { textAlign: 'center' })], { colwidth: [at ? 100 : 200] }),
    type: 'tableHeader' as const,
  }));
  return table([header, headings.map(() => ''), headings.map(() => '')]);
}

/** A line is a clause, unless it opens with "# " (article), "- " (point) or "| " (table headings). */
export function blocksOf(outline: string): Block[] {
  return outline
    .trim()
    .split('\n')
    .map((line) => {
      const rest = line.slice(2);
      if (line.startsWith('# ')) return article(rest);
      if (line.startsWith('| ')) return blankTable(rest.split(' | '));
      return line.startsWith('- ') ? point(rest) : clause(line);
    });
}
