const weights = [31, 29, 23, 19, 17, 13, 7, 5, 3];

/** A 12-digit personal number has no check digit. */
export function hasValidCheckDigit(taxCode: string): boolean {
  const digits = taxCode.replace(/\D/g, '');
  if (digits.length === 12) return true;
  const sum = weights.reduce((total, weight, at) => total + weight * Number(digits[at]), 0);
  return 10 - (sum % 11) === Number(digits[9]);
}
