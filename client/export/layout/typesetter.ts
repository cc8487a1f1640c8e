import { Refusal } from '@giaplai/core/errors/refusal';
import pdfMake from 'pdfmake';
import type { ContentText, Style, TDocumentDefinitions, TFontDictionary } from 'pdfmake/interfaces';
import type { FontName } from '../../pdf/font-files';
import type { DocumentResources } from '../../pdf/resources';
import { fontSize, margins, page } from '../page';
import { splitByFont } from './glyphs';
import { createMarkPlacing } from './mark-placing';

declare module 'pdfmake' {
  export function registerUrlProtocol(
    protocol: string,
    load: (url: string) => Promise<{ url: string; buffer: Uint8Array }>,
  ): void;
}

/** pdfmake takes minutes to wrap a word that runs over many lines, such as a long row of dots. */
const breakable = (text: string): string =>
  text.replace(/[^ \n]{200,}/gu, (word) => word.replace(/.{8}/gu, '$&\u200b'));

function family(
  normal: FontName,
  bold = normal,
  italics = normal,
  both = normal,
): TFontDictionary[string] {
  return {
    normal: `font:${normal}`,
    bold: `font:${bold}`,
    italics: `font:${italics}`,
    bolditalics: `font:${both}`,
  };
}

/** pdfmake's settings are global, so nothing may be awaited between making them and using them. */
async function typeset(
  definition: TDocumentDefinitions,
  files: Map<string, Uint8Array>,
): Promise<Uint8Array> {
  // Only its Node build can read files, and has this setting.
  pdfMake.setLocalAccessPolicy?.(() => false);
  pdfMake.setUrlAccessPolicy((url) => files.has(url));
  pdfMake.registerUrlProtocol('font', async (url) => ({
    url,
    buffer: files.get(url) as Uint8Array,
  }));
  pdfMake.setFonts({
    regular: family('regular', 'bold', 'italic', 'bold-italic'),
    ...(files.has('font:han') && { han: family('han') }),
    ...(files.has('font:hangul') && { hangul: family('hangul') }),
  });
  const pdf = pdfMake.createPdf({
    version: '1.7',
    pageSize: page,
    pageMargins: [margins.left, margins.top, margins.right, margins.bottom],
    defaultStyle: { font: 'regular', fontSize, lineHeight: 1.2 },
    ...definition,
  });
  return new Uint8Array(await pdf.getBuffer());
}

/** Lays out one PDF. All of its text passes through `runs`, which finds the fonts that it needs. */
export interface Typesetter {
  /** Bold and italics are quicker when given here than when inherited. */
  runs(text: string, style?: Style): ContentText[];
  render(definition: TDocumentDefinitions): Promise<Uint8Array>;
}

export function createTypesetter({ loadFont }: Pick<DocumentResources, 'loadFont'>): Typesetter {
  const needed = new Set<FontName>(['regular', 'bold', 'italic', 'bold-italic']);
  const featuresOf = createMarkPlacing();
  return {
    runs(text, style) {
      return splitByFont(text).map(({ text: run, font }) => {
        needed.add(font);
        return {
          ...style,
          fontFeatures: featuresOf(run, style),
          text: font === 'regular' ? breakable(run) : run,
          font,
        };
      });
    },

    async render(definition) {
      const loading = [...needed].map(
        async (name) => [`font:${name}`, await loadFont(name)] as const,
      );
      const files = new Map(await Promise.all(loading));
      try {
        return await typeset(definition, files);
      } catch (error) {
        // Its errors do not say whether a picture was the cause.
        const { images = {} } = definition;
        const content = Object.keys(images).map((image) => ({ image, width: 1, height: 1 }));
        if (!content.length) throw error;
        throw await typeset({ images, content }, files).then(
          () => error,
          () => new Refusal('image_damaged'),
        );
      }
    },
  };
}
