type LegacyFont = 'TCVN3' | 'VNI';

/** Latin-1 sequences that these fonts draw as Vietnamese letters, and that real words rarely hold. */
const telltales: Record<LegacyFont, RegExp> = {
  VNI: /[aeouyôö][øùûõïä]|[aeo][âå]|[ae][àáã]|öô|aê|^ñ./i,
  TCVN3:
    /^[®§][a-zA-Z¡-þ]|[a-zA-Z][¨©ª«¬µ¶·¸¹¾Ç-Ö×Ø][a-z]|\u00ad[¬êëíîì]|[a-z][µ¶¸¹]$|^(?:[hH]îp|cña)$/,
};

/** Recognises text typed in an old 8-bit font, such as "Hîp ®ång" or "Hôïp ñoàng". */
export function legacyFontOf(text: string): LegacyFont | null {
  const words = text
    .normalize('NFC')
    .split('\n')
    .filter((line) => !/[ăđơưĩũ\u1ea0-\u1ef9]/i.test(line))
    .flatMap((line) => line.match(/\S+/g) ?? []);
  const hits = (font: LegacyFont): number =>
    words.filter((word) => telltales[font].test(word)).length;
  const [vni, tcvn3] = [hits('VNI'), hits('TCVN3')];
  if (Math.max(vni, tcvn3) < Math.max(2, words.length / 5)) return null;
  return vni >= tcvn3 ? 'VNI' : 'TCVN3';
}
