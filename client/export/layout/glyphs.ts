/** What each font can draw. A test holds these ranges to the font files. */
const regular =
  '\\n -~\\xa0-\\u052f\\u1d00-\\u1df5\\u1e00-\\u20be\\u2100-\\u214f⅓⅔⅛-⅞←-↕∂∆∏∑−∕∙√∞∩∫≈≠≡≤≥─│■□▪▫▲►▼◄◊○●◦☺♦ﬁ-ﬄ';
const hangul = '\\u1100-\\u11ff\\u3131-\\u318e\\uac00-\\ud7a3';
const han =
  'Ⅰ-Ⅻⅰ-ⅻ↖-↙⇐⇒⇔⇦-⇩∅∈∠≦≧⊥⋯△▶▷▽◀◁◆◇◉◎◯★☆☎☏☜-☟⚠✓❖❶-➓➡\\u2460-\\u24ff\\u2501\\u2503-\\u259f' +
  '\\u2e80-\\u2ffb\\u3000-\\u312f\\u31f0-\\u332b\\u332d-\\u4db5\\u4e00-\\u9fef\\ufe30-\\ufe6b\\uff01-\\uff9f\\uffe0-\\uffee';

const lookAlikes: [RegExp, string][] = [
  [/\t/g, '    '],
  [/[☐◻⬜❏-❒]/g, '[\u00a0\u00a0]'],
  [/[☑☒]/g, '[x]'],
  [/[✔✅🗸]/gu, '✓'],
  [/[✕-✘❌]/g, '×'],
  [/[➔➢➤]/g, '→'],
  [/⌀/g, 'Ø'],
  [/\r|\p{Variation_Selector}/gu, ''],
];

const unprintable = new RegExp(`[^${regular}${hangul}${han}]+`, 'g');
const runsByFont = new RegExp(`([${hangul}]+)|([${han}]+)|[${regular}]+`, 'g');

const withLookAlikes = (text: string): string =>
  lookAlikes.reduce((changed, [signs, other]) => changed.replace(signs, other), text);

export const unprintableIn = (text: string): string[] =>
  withLookAlikes(text).match(unprintable) ?? [];

/** What no font has becomes "[?]", since a font's own stand-in looks like a tick box. */
export function splitByFont(text: string): { text: string; font: 'regular' | 'han' | 'hangul' }[] {
  const printable = withLookAlikes(text).replace(unprintable, '[?]');
  return [...printable.matchAll(runsByFont)].map(([run, isHangul, isHan]) => ({
    text: run,
    font: isHangul ? 'hangul' : isHan ? 'han' : 'regular',
  }));
}
