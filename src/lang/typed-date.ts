/** A day-first date as YYYY-MM-DD. Other text comes back as typed, for the form's rule to refuse. */
export function readTypedDate(text: string): string | null {
  const typed = text.normalize('NFKC').trim();
  if (!typed) return null;
  const [, day, month, year] =
    /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/.exec(typed) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(typed) ??
    [];
  return day && month ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : typed;
}

export function showTypedDate(value: string | null): string {
  return (value ?? '').replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1');
}
