import { splitRows, type Row } from '../../shared/itemList/rows';
import { UNIT_WORDS } from '../../shared/itemList/unitWords';
import { parseNumber } from '../../shared/numbers';
import { removeControlCharacters } from './controlCharacters';
import { isDetailLabel } from './textDetails';

/** Bullets and emoji that `splitRows` leaves at the start of a row. */
const DECORATION = /^(?:[\u2190-\u2bff\ud800-\udfff ]|\ufe0f)+/;
const KEYCAP_NUMBER = /(\d)\ufe0f?\u20e3/g;
/** Rules, hashtags, and the controls of a recipe site that are copied with its text. */
const NOISE =
  /^(?:[\s=_*#~.-]*$|#\w+ #|1x ?2x ?3x$|cook mode\b|(?:jump to|print|pin|save) recipe$|advertisement$)/i;

/** True for a label, a number or a unit that a page laid out apart from what follows it. */
function isFragment(text: string, nextText: string): boolean {
  // A number before a sentence numbers a step.
  const isQuantity = parseNumber(text) !== null && !/[.!]$/.test(nextText);
  return isQuantity || isDetailLabel(text) || UNIT_WORDS.has(text.toLowerCase());
}

function joinFragments(rows: readonly Row[]): Row[] {
  const joinedRows: Row[] = [];
  let fragments: string[] = [];
  for (const [index, row] of rows.entries()) {
    fragments.push(row.text);
    const nextText = rows[index + 1]?.text;
    if (nextText !== undefined && isFragment(row.text, nextText)) continue;
    joinedRows.push({ ...row, text: fragments.join(' ') });
    fragments = [];
  }
  return joinedRows;
}

/** Splits pasted text into rows, without what copying from a page or a post adds to a recipe. */
export function splitRecipeRows(text: string): Row[] {
  const rows = splitRows(removeControlCharacters(text).replace(KEYCAP_NUMBER, '$1.'))
    .map(row => ({ ...row, text: row.text.replace(DECORATION, '') }))
    .filter(row => !NOISE.test(row.text));
  return joinFragments(rows);
}
