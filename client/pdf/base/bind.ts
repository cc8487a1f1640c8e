import {
  PDFArray,
  PDFHexString,
  PDFName,
  PDFObjectCopier,
  PDFString,
  type PDFDocument,
  type PDFPage,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { BasePdfSource } from '../../device';
import { page } from '../../export/page';
import { lastPositionOf } from '../bytes';
import { savePdf } from '../load-pdf';
import { endingOf, writeRevision } from '../revision';
import { box } from '../signing/box';
import { addWidget, formMarker, printFlag } from '../signing/form';
import type { Host } from './hosts';
import type { Place, Sheets } from './sheets';

const readOnlyAndMultiline = 1 + 4096;

/** Takes nothing from a sheet but what it draws, and inherits nothing from the host's pages. */
function addSheets({ context, catalog }: PDFDocument, sheets: PDFPage[]): PDFRef[] {
  const treeRef = catalog.get(PDFName.of('Pages')) as PDFRef;
  const tree = catalog.Pages();
  const size = [0, 0, page.width, page.height];
  let copier: PDFObjectCopier | undefined;
  const added = sheets.map(({ node }) => {
    copier ??= PDFObjectCopier.for(node.context, context);
    const sheet = context.obj({
      Type: 'Page',
      Parent: treeRef,
      MediaBox: size,
      CropBox: size,
      Rotate: 0,
      Annots: [],
    });
    for (const key of [PDFName.Contents, PDFName.Resources])
      sheet.set(key, copier.copy(node.get(key) ?? context.obj(null)));
    return context.register(sheet);
  });
  tree.set(PDFName.of('Kids'), context.obj([...tree.Kids().asArray(), ...added]));
  tree.set(PDFName.of('Count'), context.obj(tree.Count().asNumber() + added.length));
  return [treeRef];
}

function addFields({ context, catalog }: PDFDocument, places: Place[], code: string): PDFRef[] {
  const acroForm = catalog.AcroForm()?.clone() ?? context.obj({});
  const existing = acroForm.lookupMaybe(PDFName.of('Fields'), PDFArray)?.asArray() ?? [];
  acroForm.set(PDFName.of('Fields'), context.obj(existing));
  acroForm.delete(PDFName.of('NeedAppearances'));
  const acroFormRef = context.register(acroForm);
  catalog.set(PDFName.of('AcroForm'), acroFormRef);

  const pages = catalog.Pages().Kids().asArray();
  const changed = places.flatMap(({ sheet, x, y }, index) =>
    addWidget(
      { context, acroForm, acroFormRef },
      context.obj({
        Type: 'Annot',
        Subtype: 'Widget',
        FT: 'Tx',
        T: PDFString.of(`signer-${index + 1}-${code.slice(0, 8)}`),
        Ff: readOnlyAndMultiline,
        DA: PDFString.of('/Helv 9 Tf 0 g'),
        P: pages.at(sheet),
        F: printFlag,
        Rect: [x, y + box.stripHeight, x + box.width, y + box.stripHeight + box.recordHeight],
      }),
    ),
  );
  return [context.trailerInfo.Root as PDFRef, ...changed];
}

/** The host, the sheets after it, and the signing form. The same input gives the same bytes. */
export async function bind(
  { statement }: BasePdfSource,
  { document, original }: Host,
  { pages, places }: Sheets,
): Promise<Uint8Array> {
  const { context } = document;
  const code = lookUpCode(statement);
  let parts: Uint8Array[];
  if (original) {
    parts = [
      original,
      await writeRevision(context, endingOf(original), () => addSheets(document, pages)),
    ];
  } else {
    document.setTitle(statement.terms.title);
    context.trailerInfo.ID = context.obj([PDFHexString.of(code), PDFHexString.of(code)]);
    addSheets(document, pages);
    parts = [await savePdf(document)];
  }
  const pdf = concatBytes(...parts, utf8ToBytes(formMarker));
  const form = await writeRevision(context, endingOf(pdf), () => addFields(document, places, code));
  // The form repeats the original's catalogue, which must not imitate what signing looks for.
  refuseUnless(
    [formMarker, '/ByteRange'].every((text) => lastPositionOf(form, text) < 0),
    'pdf_damaged',
  );
  return concatBytes(pdf, form);
}
