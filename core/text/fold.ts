/** Lets "hop dong" find "Hợp đồng" and "kí" find "ký". Never for comparing names or versions. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .toLowerCase()
    .replace(/[đð]/g, 'd')
    .replace(/\b([hklmst]|qu)y\b/g, '$1i')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}
