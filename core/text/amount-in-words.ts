import type { Language } from '../language';

type Words = (string | false | undefined)[];

const viDigits = 'không một hai ba bốn năm sáu bảy tám chín'.split(' ');
const viScales = [
  [1e9, 'tỷ'],
  [1e6, 'triệu'],
  [1e3, 'nghìn'],
] as const;

/** After a larger unit the hundreds are always spoken: "không trăm linh năm". */
function vietnamese(value: number, followsUnit = false): Words {
  const scale = viScales.find(([size]) => value >= size);
  if (scale) {
    const rest = value % scale[0];
    const head = vietnamese((value - rest) / scale[0], followsUnit);
    return [...head, scale[1], ...(rest ? vietnamese(rest, true) : [])];
  }
  const [hundreds, tens, ones] = [Math.floor(value / 100), Math.floor(value / 10) % 10, value % 10];
  const hasHundreds = followsUnit || hundreds > 0;
  const last = ones === 1 && tens > 1 ? 'mốt' : ones === 5 && tens > 0 ? 'lăm' : viDigits[ones];
  return [
    hasHundreds && `${viDigits[hundreds]} trăm`,
    hasHundreds && tens === 0 && ones > 0 && 'linh',
    tens === 1 && 'mười',
    tens > 1 && `${viDigits[tens]} mươi`,
    (ones > 0 || value === 0) && last,
  ];
}

const enUnits = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const enTens = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const enScales = [
  [1e15, 'quadrillion'],
  [1e12, 'trillion'],
  [1e9, 'billion'],
  [1e6, 'million'],
  [1e3, 'thousand'],
  [100, 'hundred'],
] as const;

function english(value: number): Words {
  const scale = enScales.find(([size]) => value >= size);
  if (scale) {
    const rest = value % scale[0];
    return [...english((value - rest) / scale[0]), scale[1], ...(rest ? english(rest) : [])];
  }
  if (value < 20) return [enUnits[value]];
  const tens = enTens[Math.floor(value / 10) - 2];
  return [value % 10 ? `${tens}-${enUnits[value % 10]}` : tens];
}

/** "Một tỷ hai trăm năm mươi triệu đồng". */
export function amountInWords(value: number, language: Language): string {
  const words = language === 'vi' ? [...vietnamese(value), 'đồng'] : [...english(value), 'dong'];
  const text = words.filter(Boolean).join(' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}
