/** "Hợp đồng" becomes "Hop dong". Đ does not decompose, and nor does its look-alike Ð. */
export function withoutMarks(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd')
    .replace(/[ĐÐ]/g, 'D');
}

/** Lets "hop dong" find "Hợp đồng" and "kí" find "ký". Never for comparing names or versions. */
export function foldForSearch(text: string): string {
  return withoutMarks(text)
    .replace(/\p{Cf}/gu, '')
    .toLowerCase()
    .replace(/\b([hklmst]|qu)y\b/g, '$1i')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}
