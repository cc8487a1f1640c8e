/** The browser's font size setting, which sizes in pixels would ignore. */
export const textScale: number = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16,
);
