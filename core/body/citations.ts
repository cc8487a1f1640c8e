import type { Language } from '../language';
import { articleWord, labelsOf } from './numbering';
import { blockText } from './plain-text';
import type { BodyDocument } from './schema';
import { allBlocks, isTextBlock } from './walk';

/** Read from what is shown, since many Word files have their numbers typed by hand. */
const levels: { opening: RegExp; word: Record<Language, string> }[] = [
  { opening: /^(?:[đð]iều|article)\s+(\d+[a-z]?|[ivxl]+)(?:\s*[.:–-]|\s*$)/iu, word: articleWord },
  {
    opening: /^(\d{1,2}(?:\.\d{1,2})+(?=\.?\s)|\d{1,2}(?=[.)]\s))/,
    word: { vi: 'khoản', en: 'clause' },
  },
  { opening: /^\(?([a-zđ])[.)]\s/u, word: { vi: 'điểm', en: 'point' } },
];

/** Where each block stands, by its id: "điểm a khoản 2 Điều 5". The preamble has no entry. */
export function citationsOf(document: BodyDocument, language: Language): Map<string, string> {
  const labels = labelsOf(document);
  const citations = new Map<string, string>();
  let path: string[] = [];
  for (const block of document.content) {
    const text = isTextBlock(block) ? blockText(block, labels).trimStart() : '';
    const depth = levels.findIndex(({ opening }) => opening.test(text));
    const level = levels[depth];
    if (level) {
      path = path.slice(0, depth);
      path[depth] = `${level.word[language]} ${level.opening.exec(text)?.[1]}`;
    } else if (block.type === 'heading' && block.attrs.level === 1) path = [];
    const citation = path
      .filter(Boolean)
      .reverse()
      .join(language === 'vi' ? ' ' : ', ');
    if (citation) for (const { attrs } of allBlocks([block])) citations.set(attrs.id, citation);
  }
  return citations;
}
