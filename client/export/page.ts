const mm = (length: number): number => Math.round((length * 72) / 25.4);

/** A4 in points, with the margins and type size of Vietnamese official documents. */
export const page = { width: 595.28, height: 841.89 };
export const margins = { left: mm(30), top: mm(20), right: mm(20), bottom: mm(20) };
export const textWidth = Math.floor(page.width - margins.left - margins.right);
export const textHeight = Math.floor(page.height - margins.top - margins.bottom);
export const fontSize = 13;
export const titleSize = 15;
export const paragraphGap = 6;
export const indentStep = mm(10);
export const headerFill = 'EEEFF1';
