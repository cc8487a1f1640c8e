import { numberer } from '@giaplai/core/body/numbering';
import { blockText } from '@giaplai/core/body/plain-text';
import type { NumberingKind, TextBlock } from '@giaplai/core/body/schema';
import type { Language } from '@giaplai/core/language';

const kinds: [NumberingKind, RegExp][] = [
  ['article', /^(điều|article)\s/iu],
  ['clause', /^\d+[.)]?$/],
  ['decimal', /^\d+\.\d+\.?$/],
  ['point', /^\(?([a-zđ])\1*[.)]$/u],
  ['bullet', /^–$/],
];

export function numberingKindOf(label: string): NumberingKind | null {
  return kinds.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}

export function languageOf(blocks: TextBlock[]): Language {
  const labels = blocks.map(({ attrs }) => attrs.label).join();
  if (/điều/iu.test(labels)) return 'vi';
  if (/article/i.test(labels)) return 'en';
  const text = blocks
    .map((block) => blockText(block))
    .join()
    .normalize('NFD');
  const count = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  return count(/\p{M}/gu) * 20 >= count(/\p{L}/gu) ? 'vi' : 'en';
}

/** Makes Word's numbers automatic again, and keeps a fixed label only where ours would differ. */
export function automateNumbers(blocks: TextBlock[], language: Language): void {
  const next = numberer(language);
  for (const { attrs } of blocks) {
    attrs.numbering = numberingKindOf(attrs.label ?? '');
    if (attrs.numbering && next(attrs.numbering) === attrs.label) attrs.label = null;
  }
}
