import { expandFractions } from '../numbers.ts';
import { UNIT_WORDS } from './unitWords.ts';

export interface Row {
  text: string;
  /** True when the row had a bullet, a number or a checkbox. */
  hasMarker: boolean;
  isHeading: boolean;
  isBeforeBlankRow: boolean;
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const BULLET = /^(?:[-*+>•◦‣▪●○·–—☐☑☒✓✔✅□]\s*|\[[ x]?\]\s*|o\s+)/i;
const NUMBERING = /^(?:\(?\d{1,3}\)|\d{1,3}\.(?!\d)|[a-z][.)](?=\s))\s*/i;
const HEADING = /^#{1,6}\s|:$/;
/** The delimiter between a quantity column and a unit column, in rows from a spreadsheet. */
const DELIMITER_BEFORE_UNIT = /(\d)"? ?[\t,;|] ?"?([a-z]+)(?="? ?(?:[\t,;|]|$))/gi;

function joinUnitColumn(text: string): string {
  return text.replace(DELIMITER_BEFORE_UNIT, (columns, digit: string, word: string) =>
    UNIT_WORDS.has(word.toLowerCase()) ? `${digit} ${word}` : columns,
  );
}

function readRow(text: string, nextText: string | undefined): Row {
  const content = text.replace(BULLET, '').replace(NUMBERING, '').replace(BULLET, '');
  return {
    text: joinUnitColumn(content),
    hasMarker: content !== text,
    isHeading: HEADING.test(content),
    isBeforeBlankRow: nextText === '',
  };
}

/** Splits pasted text into its non-blank rows, without bullets, numbering and emphasis. */
export function splitRows(text: string): Row[] {
  const rowTexts = expandFractions(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\*\*|__/g, '')
    .replace(/ {2,}/g, ' ')
    .split(/\r\n|[\n\r\u0085\u2028\u2029]/)
    .map(rowText => rowText.trim());
  return rowTexts
    .map((rowText, index) => readRow(rowText, rowTexts[index + 1]))
    .filter(row => row.text !== '' && !row.text.startsWith('```'));
}

const TITLE_WORD =
  /\b(list|shop|shopping|grocery|groceries|haul|run|trip|order|aldi|asda|coles|costco|kroger|lidl|tesco|walmart|inventory|items?|products?|to buy|week|weekly|weekend|(?:mon|tues|wednes|thurs|fri|satur|sun)day|total|qty|quantity)\b/i;
const SECTION_NAME =
  /^(produce|dairy|bakery|frozen|drinks|snacks|other|misc|(fruits? (and|&) )?veg(etables)?)$/i;

/** Decides whether a row that names no known food is a title, and not an unknown food. */
export function isTitle(rows: readonly Row[], index: number): boolean {
  const [row, nextRow] = [rows[index], rows[index + 1]];
  if (!row || row.hasMarker) return false;
  if (TITLE_WORD.test(row.text)) return true;
  if (!nextRow) return false;
  const standsApart = index === 0 && row.isBeforeBlankRow && !nextRow.isBeforeBlankRow;
  const isAboveList = standsApart || nextRow.hasMarker || TITLE_WORD.test(nextRow.text);
  return SECTION_NAME.test(row.text) || (isAboveList && !/^\d/.test(row.text));
}
