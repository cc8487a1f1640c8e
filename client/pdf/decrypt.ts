import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFParser,
  PDFStream,
  PDFString,
  typedArrayFor,
  type PDFDocument,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { loadPdf } from './load-pdf';

/** pdf-lib leaves decrypted strings unescaped, so one bracket or backslash would corrupt the file. */
function withHexStrings(object: PDFObject): PDFObject {
  if (object instanceof PDFString) return PDFHexString.fromBytes(typedArrayFor(object.asString()));
  if (object instanceof PDFStream) withHexStrings(object.dict);
  if (object instanceof PDFDict)
    for (const [key, value] of object.entries()) object.set(key, withHexStrings(value));
  if (object instanceof PDFArray)
    object.asArray().forEach((value, at) => object.set(at, withHexStrings(value)));
  return object;
}

/** Opens a PDF, encrypted or not, as one that can be written without a trace of its encryption. */
export async function decryptPdf(bytes: Uint8Array, password = ''): Promise<PDFDocument> {
  const document = await loadPdf(bytes, password);
  const { context, catalog } = document;
  if (!context.isDecrypted) return document;

  // Without the key, object streams stay shut, which leaves the objects that were encrypted singly.
  const locked = await PDFParser.forBytesWithOptions(bytes).parseDocument();
  const encryption = locked.lookup(locked.trailerInfo.Encrypt, PDFDict);
  for (const [ref, original] of locked.enumerateIndirectObjects()) {
    const decrypted = context.lookup(ref);
    const isXref =
      original instanceof PDFStream && original.dict.get(PDFName.Type) === PDFName.of('XRef');
    const wasInClear =
      ref === catalog.get(PDFName.of('Metadata')) &&
      encryption.get(PDFName.of('EncryptMetadata')) === PDFBool.False;
    if (isXref || original === encryption) context.delete(ref);
    else if (decrypted) context.assign(ref, wasInClear ? original : withHexStrings(decrypted));
  }
  return document;
}
