/** Pen strokes in the manner of OCR-B, so that a specimen reads the same whatever fonts a machine has. */
const strokes: Record<string, string> = {
  0: 'M21 0C4 0 0 10 0 34S4 68 21 68S42 58 42 34S38 0 21 0',
  1: 'M3 17L24 0V68',
  2: 'M2 5C20 -6 46 2 37 23C30 37 0 42 2 68H39',
  3: 'M1 0H38L15 26C48 28 50 80 0 65',
  4: 'M22 0L0 50H42M30 34V68',
  5: 'M36 0H7L5 27C46 18 50 68 4 68',
  6: 'M27 0C12 16 0 32 0 48A21 20 0 1 0 0 47',
  7: 'M0 0H42C38 22 12 32 12 68',
  8: 'M21 0C2 0 -2 18 21 29S44 68 21 68S-2 40 21 29S40 0 21 0',
  9: 'M15 68C30 52 42 36 42 20A21 20 0 1 0 42 21',
  '<': 'M42 6L0 33L42 60',
  A: 'M1 68L21 6L41 68M7 50H35',
  B: 'M2 7H20C42 7 42 36 20 36H2H20C48 36 48 68 20 68H2Z',
  C: 'M37 14C28 -2 4 6 4 37S28 76 37 60',
  D: 'M5 7C50 4 50 71 5 68Z',
  E: 'M40 7H5V68H40M5 36H36',
  F: 'M39 7H8V68M8 36H34',
  G: 'M38 14C28 -2 2 6 2 37S20 72 39 65V40H23',
  H: 'M4 6V68M38 6V68M4 36H38',
  I: 'M7 7H35M21 7V68M5 68H37',
  J: 'M31 6V52C31 74 3 74 3 53',
  K: 'M4 6V68M40 6L8 36L42 68',
  L: 'M5 6V68H41',
  M: 'M1 68V6H5L21 40L37 6H41V68',
  N: 'M2 68V6H5L37 68H40V6',
  O: 'M21 6A20 31 0 1 0 22 6',
  P: 'M3 68V7H20C47 7 47 41 20 41H3',
  Q: 'M19 6A18 27 0 1 0 20 6M19 42L41 68',
  R: 'M3 68V7H18C43 7 43 37 18 37H3H19L38 68',
  S: 'M37 14C26 -2 -4 8 6 26C12 36 32 36 38 48C46 70 10 76 3 58',
  T: 'M0 7H42M21 7V68',
  U: 'M2 6V48C2 75 40 75 40 48V6',
  V: 'M0 6L21 68L42 6',
  W: 'M0 6L7 68L21 32L35 68L42 6',
  X: 'M3 6L39 68M39 6L3 68',
  Y: 'M1 6L21 39L41 6M21 39V68',
  Z: 'M4 7H37L4 68H39',
};

const PITCH = 72;

/** SVG for lines of characters, one unit apart. */
export function letterMrz(lines: string[]): string {
  const glyphs = lines.flatMap((line, row) =>
    [...line].map(
      (character, column) =>
        `<path transform="translate(${column * PITCH} ${row * 120})" d="${strokes[character]}"/>`,
    ),
  );
  return `<g transform="scale(${1 / PITCH})" fill="none" stroke="#16181c" stroke-width="10"
    stroke-linecap="round" stroke-linejoin="round">${glyphs.join('')}</g>`;
}
