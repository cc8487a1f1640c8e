import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import { create, registerFormat, type Font } from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';
import { splitByFont } from '../../export/layout/glyphs';
import type { FontName } from '../font-files';
import type { DocumentResources } from '../resources';
import { subsetOf, type Letter, type SubsetFont } from './subset-font';

type Fonts = Pick<DocumentResources, 'loadFont'>;

export interface SetLetter extends Letter {
  font: FontName;
  isSpace: boolean;
}

/** The fonts that all the records of one PDF share. */
export interface Lettering {
  set(text: string, weight: 'regular' | 'bold'): Promise<SetLetter[]>;
  /** The resources that name each font, once all text is set. */
  embed(context: PDFContext): PDFRef;
}

registerFormat(TTFFont);

// Reading a font's tables takes longer than all the rest of a signed PDF.
const opened = new Map<FontName, Font>();

async function openFont(name: FontName, { loadFont }: Fonts): Promise<Font> {
  const font = opened.get(name) ?? (create(await loadFont(name)) as Font);
  opened.set(name, font);
  return font;
}

export function createLettering(fonts: Fonts): Lettering {
  const subsets = new Map<FontName, SubsetFont>();
  return {
    async set(text, weight) {
      const letters: SetLetter[] = [];
      for (const run of splitByFont(text.normalize().replace(/\s+/g, ' '))) {
        const font = run.font === 'regular' ? weight : run.font;
        const subset = subsets.get(font) ?? subsetOf(await openFont(font, fonts));
        subsets.set(font, subset);
        for (const character of run.text)
          letters.push({ ...subset.letterFor(character), font, isSpace: character === ' ' });
      }
      return letters;
    },

    embed(context) {
      const refs = [...subsets].map(([name, subset]) => [name, subset.embed(context)] as const);
      return context.register(context.obj({ Font: Object.fromEntries(refs) }));
    },
  };
}
