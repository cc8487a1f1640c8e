/** A signer's box in points: the field for their record, above a strip for a PAdES signature. */
export const box = { width: 216, recordHeight: 118, stripHeight: 16 };
