/** Returns '' for a value that is not text: rate limits read the body before validation. */
export function normalizeEmail(value: unknown): string {
  // An unpaired surrogate would make class-validator's IsEmail throw.
  if (typeof value !== 'string' || !value.isWellFormed()) return '';
  return value.trim().toLowerCase().normalize('NFC');
}
