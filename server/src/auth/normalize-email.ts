/** Returns '' for a value that is not a string: rate limits read the body before validation. */
export function normalizeEmail(value: unknown): string {
  return typeof value === 'string' ? value.trim().toLowerCase().normalize('NFC') : '';
}
