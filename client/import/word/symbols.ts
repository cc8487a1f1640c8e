import type { Reading } from './reading';

/** The signs of symbol fonts that carry meaning in a contract, by font and code. */
const symbols: Record<string, string> = {
  'Wingdings 6F': '☐',
  'Wingdings 71': '☐',
  'Wingdings A8': '☐',
  'Wingdings 2 A3': '☐',
  'Wingdings 78': '☒',
  'Wingdings FD': '☒',
  'Wingdings FE': '☑',
  'Wingdings 2 52': '☑',
  'Wingdings FC': '✓',
  'Symbol 2D': '−',
  'Symbol 46': 'Φ',
  'Symbol 57': 'Ω',
  'Symbol 66': 'φ',
  'Symbol 6D': 'μ',
  'Symbol A3': '≤',
  'Symbol AE': '→',
  'Symbol B0': '°',
  'Symbol B1': '±',
  'Symbol B3': '≥',
  'Symbol B4': '×',
  'Symbol B7': '•',
  'Symbol B8': '÷',
  'Symbol C6': '∅',
};

const symbolFonts = /^(Symbol|Webdings|Wingdings( \d)?)$/;
const sameInSymbol = /[\d!#%&()+,./:;<=>?[\]_{|}]/;

/** What a text shows in its font. A symbol font draws signs for letters and for private codes. */
export function shownIn(font: string | undefined, text: string, { note }: Reading): string {
  return text.replace(
    symbolFonts.test(font ?? '') ? /[!-\xff\uf020-\uf0ff]/g : /[\uf020-\uf0ff]/g,
    (stored) => {
      const code = stored.charCodeAt(0) % 256;
      const letter = String.fromCharCode(code);
      if (letter === ' ' || (font === 'Symbol' && sameInSymbol.test(letter))) return letter;
      const sign = symbols[`${font} ${code.toString(16).toUpperCase()}`];
      if (!sign) note('symbols');
      return sign ?? '';
    },
  );
}
