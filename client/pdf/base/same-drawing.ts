import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { equalBytes } from '@noble/curves/utils.js';

type Value = PDFObject | undefined;

/**
 * Whether pages hold the very same drawing commands, fonts and pictures, however these are
 * compressed. The walk follows `ours`, so nothing in `theirs` can lead it in a circle.
 */
export function drawTheSame(ours: PDFPage[], theirs: PDFPage[]): boolean {
  // Every page names the same fonts.
  const compared = new Map<Value, Value>();
  const isSame = (our: Value, their: Value): boolean => {
    if (our instanceof PDFRawStream) {
      if (!(their instanceof PDFRawStream)) return false;
      if (compared.get(our) === their) return true;
      compared.set(our, their);
      return isSame(our.dict, their.dict) && equalBytes(inflated(our), inflated(their));
    }
    if (our instanceof PDFDict)
      return (
        their instanceof PDFDict &&
        [...new Set([...our.keys(), ...their.keys()])].every(
          (key) => key === PDFName.Length || isSame(our.lookup(key), their.lookup(key)),
        )
      );
    if (our instanceof PDFArray)
      return (
        their instanceof PDFArray &&
        our.size() === their.size() &&
        our.asArray().every((_, at) => isSame(our.lookup(at), their.lookup(at)))
      );
    return our?.constructor === their?.constructor && String(our) === String(their);
  };
  return (
    ours.length === theirs.length &&
    ours.every(({ node }, at) =>
      [PDFName.Contents, PDFName.Resources].every((key) =>
        isSame(node.lookup(key), theirs[at]?.node.lookup(key)),
      ),
    )
  );
}

function inflated(stream: PDFRawStream): Uint8Array {
  const isDeflated = stream.dict.get(PDFName.of('Filter')) === PDFName.FlateDecode;
  return isDeflated ? decodePDFRawStream(stream).decode() : stream.contents;
}
