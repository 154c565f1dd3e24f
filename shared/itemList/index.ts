import type { Location } from '../enums.ts';
import type { ParsedLine } from '../parsedLine.ts';
import { collectItems } from './items.ts';
import { groupNames } from './names.ts';
import { readPhrases, type ItemListOptions } from './phrases.ts';
import { isTitle, splitRows } from './rows.ts';
import { toParsedLine } from './toParsedLine.ts';

export type { ItemListOptions };

/** Parses a typed, pasted or spoken list of foods, in time linear in the length of `text`. */
export function parseItemList(text: string, options: ItemListOptions): ParsedLine[] {
  const rows = splitRows(text);
  const lines: ParsedLine[] = [];
  let sectionLocation: Location | undefined;

  for (const [index, row] of rows.entries()) {
    const isDelimited = rows.length > 1 || row.hasMarker || row.text.includes(',');
    const phrases = groupNames(readPhrases(row.text, options), isDelimited);
    const items = collectItems(phrases, sectionLocation);
    const hasFood = items.some(item => item.name.hasFood);

    if (row.isHeading || items.length === 0 || (!hasFood && isTitle(rows, index))) {
      const location = phrases.find(phrase => phrase.kind === 'location')?.location;
      // "Pantry list" is a title; "Pantry:" sets the location of the next items.
      if (row.isHeading || location) sectionLocation = items.length === 0 ? location : undefined;
      continue;
    }
    for (const item of items) lines.push(toParsedLine(row.text, item, options.region));
  }
  return lines;
}
