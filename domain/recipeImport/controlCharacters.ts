/** Removes control characters other than tabs and line breaks. A NUL would truncate stored text. */
export function removeControlCharacters(text: string): string {
  return text.replace(/[^\t\n\r -\uffff]/g, '');
}
