/** Returns "1 item" or "3 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "milk, eggs and rice". Hermes has no `Intl.ListFormat`. */
export function formatList(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.slice(-1).join('')}`;
}

/** Replaces the spaces in `text` with no-break spaces. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Returns "25 min" or "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "0:08", "11:42" or "1:05:00". */
export function formatDuration(totalSeconds: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(Math.floor(totalSeconds % 60));
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
