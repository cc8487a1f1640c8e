const TONES = /[\u0300\u0301\u0303\u0309\u0323]/g;

/** Each word with its tone moved to the end, since "Hòa" and "Hoà" are one name. */
function spelling(name: string): string {
  const words = name
    .toLowerCase()
    .replace(/ð/g, 'đ')
    .normalize('NFD')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return (words ?? []).map((word) => word.replace(TONES, '') + (word.match(TONES) ?? '')).join(' ');
}

/** Case and spacing do not count. Accents do: Hùng and Hưng are different people. */
export function isSameName(first: string, second: string): boolean {
  return spelling(first) === spelling(second);
}
