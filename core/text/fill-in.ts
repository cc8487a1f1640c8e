/** Puts each value in the place of its {name}. `blank` stands for one that is not given. */
export function fillIn(
  pattern: string,
  values: Record<string, string | number | false | null | undefined>,
  blank = '',
): string {
  return pattern.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = values[name];
    return value || value === 0 ? String(value) : blank;
  });
}
