/** Whether these bytes spell the text, one byte to a character, from a position on. */
export function spellsAt(bytes: Uint8Array, text: string, start = 0): boolean {
  for (let at = 0; at < text.length; at += 1)
    if (bytes[start + at] !== text.charCodeAt(at)) return false;
  return true;
}

export function lastPositionOf(bytes: Uint8Array, text: string): number {
  const first = text.charCodeAt(0);
  let at = bytes.lastIndexOf(first);
  while (at >= 0 && !spellsAt(bytes, text, at))
    at = at === 0 ? -1 : bytes.lastIndexOf(first, at - 1);
  return at;
}

export function textAt(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}
