import { bodyOf } from '@giaplai/core/body/builders';
import { encodeBody } from '@giaplai/core/body/encoding';
import { isBlank, plainText } from '@giaplai/core/body/plain-text';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { allBlocks, isTextBlock } from '@giaplai/core/body/walk';
import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { legacyFontOf } from '@giaplai/core/text/legacy-fonts';
import { unprintableIn } from '../export/layout/glyphs';
import { notesFrom, type ImportNote, type NoteCode, type NoteCounts } from './notes';
import { readBlocks } from './word/blocks';
import { automateNumbers, languageOf } from './word/clause-numbers';
import { countComputedFields } from './word/fields';
import { listCounter } from './word/lists';
import { openPackage, type Part } from './word/package';
import type { Reading } from './word/reading';
import { readStyles } from './word/styles';
import { child, findAll, indexBy, type Tag } from './word/xml';

export interface ImportedWord {
  format: 'written';
  document: BodyDocument;
  /** PNG and JPEG files by their hash. */
  images: Record<string, Uint8Array>;
  notes: ImportNote[];
}

const leastBytesPerBlock = 100;

const countOf = (root: Tag | undefined, ...names: string[]): number =>
  names.flatMap((name) => findAll(root, name)).length;

const saysMoreThanPageNumber = ({ root }: Part): boolean =>
  countOf(root, 'drawing', 'pict') > 0 ||
  findAll(root, 't').some(({ text }) => /\p{L}/u.test(text));

function startReading(part: Part, counts: NoteCounts): Reading {
  const rootOf = (type: string): Tag | undefined => part.related(type)[0]?.root;
  const note = (code: NoteCode): void => {
    counts[code] = Number(counts[code] ?? 0) + 1;
  };
  const styles = readStyles(rootOf('styles'));
  return {
    part,
    styles,
    nextListItem: listCounter(rootOf('numbering'), styles, note),
    footnotes: indexBy(findAll(rootOf('footnotes'), 'footnote'), 'id'),
    endnotes: indexBy(findAll(rootOf('endnotes'), 'endnote'), 'id'),
    pictures: new Map(),
    fields: [],
    note,
  };
}

function readBody(body: Tag, reading: Reading): BodyDocument {
  try {
    const blocks = readBlocks(body, reading);
    const textBlocks = allBlocks(blocks).filter(isTextBlock);
    const language = languageOf(textBlocks);
    automateNumbers(textBlocks, language);
    return bodyOf(blocks, language);
  } catch (error) {
    // Such as a table wider, or elements nested deeper, than Word ever writes.
    throw isRefusal(error) ? error : new Refusal('word_damaged');
  }
}

export function importWord(bytes: Uint8Array): ImportedWord {
  const [part] = openPackage(bytes).related('officeDocument');
  const body = child(part?.root, 'body');
  refuseUnless(part && body, 'file_not_document');
  refuseUnless(
    countOf(body, 'p') * leastBytesPerBlock <= limits.writtenBodyBytes,
    'body_too_large',
  );
  const counts: NoteCounts = {
    computed_fields: countComputedFields(body),
    comments: countOf(body, 'commentReference'),
    headers: [...part.related('header'), ...part.related('footer')].some(saysMoreThanPageNumber),
  };
  const reading = startReading(part, counts);
  counts.tracked_changes = [body, ...reading.footnotes.values(), ...reading.endnotes.values()]
    .map((root) => countOf(root, 'ins', 'del', 'moveTo', 'rPrChange', 'pPrChange'))
    .reduce((sum, count) => sum + count);
  const document = readBody(body, reading);
  refuseUnless(!isBlank(document), 'word_blank');
  refuseUnless(reading.pictures.size <= limits.images, 'too_many_images');
  // Refuses now a text that would be too long to send.
  encodeBody(document, '0'.repeat(64));
  const text = plainText(document);
  return {
    format: 'written',
    document,
    images: Object.fromEntries([...reading.pictures].map(([file, hash]) => [hash, file])),
    notes: notesFrom({
      ...counts,
      legacy_font: legacyFontOf(text) !== null,
      unprintable: unprintableIn(text).length,
    }),
  };
}
