import {
  PDFDict,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFStream,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';

export const originalName = 'hop-dong.pdf';

const pageKeys = ['Contents', 'Resources', 'MediaBox', 'CropBox', 'Rotate', 'UserUnit', 'Group'];
const stampKeys = ['Rect', 'AP', 'AS', 'F', 'OC'];

/** A PDF without pages, to which the original is attached byte for byte. */
export async function coverFor(original: Uint8Array): Promise<PDFDocument> {
  const cover = await PDFDocument.create({ updateMetadata: false });
  const { context, catalog } = cover;
  const name = PDFString.of(originalName);
  const file = context.stream(original, {
    Type: 'EmbeddedFile',
    Subtype: 'application/pdf',
    Params: { Size: original.length },
  });
  const entry = context.register(
    context.obj({ Type: 'Filespec', F: name, UF: name, EF: { F: context.register(file) } }),
  );
  catalog.set(PDFName.of('Names'), context.obj({ EmbeddedFiles: { Names: [name, entry] } }));
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseAttachments'));
  return cover;
}

/** An unticked box often has no appearance, and readers give a stamp without one a default. */
function isDrawn(annotation: PDFDict): boolean {
  const normal = annotation.lookupMaybe(PDFName.of('AP'), PDFDict)?.lookup(PDFName.of('N'));
  const state = annotation.lookupMaybe(PDFName.of('AS'), PDFName);
  return (normal instanceof PDFDict && state ? normal.lookup(state) : normal) instanceof PDFStream;
}

/** Copies how each page looks. Filled fields and earlier signatures become mere pictures of themselves. */
export function addReadingCopy(cover: PDFDocument, original: PDFDocument): void {
  const copier = PDFObjectCopier.for(original.context, cover.context);
  const copyInto = (
    target: PDFDict,
    keys: string[],
    read: (key: PDFName) => PDFObject | undefined,
  ): void => {
    for (const key of keys.map((name) => PDFName.of(name))) {
      const value = read(key);
      if (value) target.set(key, copier.copy(value));
    }
  };
  copyInto(cover.catalog, ['OCProperties'], (key) => original.catalog.get(key));
  for (const { node } of original.getPages()) {
    const page = cover.addPage().node;
    copyInto(page, pageKeys, (key) => node.getInheritableAttribute(key));
    const stamps = (node.Annots()?.asArray() ?? []).flatMap((ref) => {
      const annotation = original.context.lookup(ref);
      if (!(annotation instanceof PDFDict && isDrawn(annotation))) return [];
      const stamp = cover.context.obj({ Type: 'Annot', Subtype: 'Stamp' });
      copyInto(stamp, stampKeys, (key) => annotation.get(key));
      return cover.context.register(stamp);
    });
    page.set(PDFName.Annots, cover.context.obj(stamps));
  }
}
