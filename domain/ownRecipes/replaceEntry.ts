/** Removes the entry at `index`, and inserts `replacements`, which may be none, at `targetIndex`. */
export function replaceEntry<Entry>(
  entries: readonly Entry[],
  index: number,
  replacements: readonly Entry[],
  targetIndex = index,
): Entry[] {
  const others = entries.filter((_, entryIndex) => entryIndex !== index);
  return [...others.slice(0, targetIndex), ...replacements, ...others.slice(targetIndex)];
}
