import { PDFHexString, PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import type { Font } from 'fontkit/core';

export interface Letter {
  /** Four hex digits, for a content stream. */
  code: string;
  /** In thousandths of the font size. */
  width: number;
}

export interface SubsetFont {
  letterFor(character: string): Letter;
  /** With the letters asked for so far. */
  embed(context: PDFContext): PDFRef;
}

/** Lets a reader search and copy the text (ISO 32000-1, section 9.10.3). */
function toUnicode(letters: Map<string, Letter>): string {
  const utf16 = (character: string): string => PDFHexString.fromText(character).asString().slice(4);
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...[...letters].map(([text, { code }]) => `1 beginbfchar <${code}> <${utf16(text)}> endbfchar`),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * pdf-lib's own embedder shapes and compresses. Its bytes would then change with those libraries,
 * and a verifier must arrive at the same ones years later.
 */
export function subsetOf(font: Font): SubsetFont {
  const subset = font.createSubset();
  const letters = new Map<string, Letter>();
  const thousandths = (units: number): number => Math.round((1000 * units) / font.unitsPerEm);
  const include = (character: string): Letter => {
    const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    const code = subset.includeGlyph(glyph).toString(16).padStart(4, '0');
    const letter = { code, width: thousandths(glyph.advanceWidth) };
    letters.set(character, letter);
    return letter;
  };

  return {
    letterFor: (character) => letters.get(character) ?? include(character),

    embed(context) {
      const name = `RECORD+${font.postscriptName}`;
      const { minX, minY, maxX, maxY } = font.bbox;
      const program = subset.encode();
      const descriptor = context.obj({
        Type: 'FontDescriptor',
        FontName: name,
        Flags: 4,
        FontBBox: [minX, minY, maxX, maxY].map(thousandths),
        ItalicAngle: 0,
        Ascent: thousandths(font.ascent),
        Descent: thousandths(font.descent),
        CapHeight: thousandths(font.capHeight),
        StemV: 0,
        FontFile2: context.register(context.stream(program, { Length1: program.length })),
      });
      const glyphs = context.obj({
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: name,
        CIDToGIDMap: 'Identity',
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Identity'),
          Supplement: 0,
        },
        FontDescriptor: context.register(descriptor),
        W: [...letters.values()].flatMap(({ code, width }) => [parseInt(code, 16), [width]]),
      });
      return context.register(
        context.obj({
          Type: 'Font',
          Subtype: 'Type0',
          BaseFont: name,
          Encoding: 'Identity-H',
          DescendantFonts: [context.register(glyphs)],
          ToUnicode: context.register(context.stream(toUnicode(letters))),
        }),
      );
    },
  };
}
