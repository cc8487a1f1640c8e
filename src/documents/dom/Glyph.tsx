import type { ReactNode } from 'react';

const paths = {
  undo: 'M8 5 4 9l4 4M4 9h10a5 5 0 0 1 0 10h-4',
  redo: 'm16 5 4 4-4 4M20 9H10a5 5 0 0 0 0 10h4',
  bold: 'M7 5h6a3.5 3.5 0 0 1 0 7H7zM7 12h7a3.5 3.5 0 0 1 0 7H7z',
  italic: 'M10 5h8M6 19h8M14 5l-4 14',
  underline: 'M7 4v7a5 5 0 0 0 10 0V4M6 20h12',
  left: 'M4 6h16M4 10h10M4 14h16M4 18h10',
  center: 'M4 6h16M7 10h10M4 14h16M7 18h10',
  right: 'M4 6h16M10 10h10M4 14h16M10 18h10',
  justify: 'M4 6h16M4 10h16M4 14h16M4 18h16',
  indent: 'M4 5h16M12 10h8M12 14h8M4 19h16M4 9l3 3-3 3',
  outdent: 'M4 5h16M12 10h8M12 14h8M4 19h16M7 9l-3 3 3 3',
  table: 'M4 5h16v14H4zM4 10h16M4 14.5h16M10 5v14',
  picture: 'M4 5h16v14H4zM4 16l5-5 4 4 2-2 5 5M15.5 9h.01',
  footnote: 'm3 19 5-12 5 12M5 15h6M17 6l2-2v7',
  more: 'M5 12h1M11.5 12h1M18 12h1',
  comment: 'M4 5h16v11H11l-4 4v-4H4z',
  zoomIn: 'M12 6v12M6 12h12',
  zoomOut: 'M6 12h12',
};
export type GlyphName = keyof typeof paths;

/** Ionicons has no icons for formatting text. */
export function Glyph({ name, size = 22 }: { name: GlyphName; size?: number }): ReactNode {
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke="currentColor"
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={paths[name]} />
    </svg>
  );
}
