import pluralize from 'pluralize';
import { parseNumber } from '../../shared/numbers';
import { scaleIngredient } from './scaling';

const PART_NOUNS =
  'clove|slice|stick|stalk|can|tin|jar|rasher|sprig|fillet|sheet|head|bunch|handful|nest|block|' +
  'ball|breast|thigh|chop|steak|pod|cube|pack|bag';
const SIZE_WORDS = 'small|medium|large';
// A length such as "2 cm cubes" describes the cut, not a count.
const LEADING_COUNT = new RegExp(
  `^(\\d+½?|½) (?!cm|mm|inch)(?:((?:[a-z]+ ){0,2})((?:${PART_NOUNS})(?:e?s)?)\\b|(?=(?:${SIZE_WORDS})(?:,|$)))`,
);

/** Scales the count that starts a note, as in "3 cloves, sliced". Other notes are returned as is. */
export function scaleNote(note: string, baseServings: number, servings: number): string {
  const [prefix, countText = '', adjectives = '', noun] = LEADING_COUNT.exec(note) ?? [];
  const count = { quantity: parseNumber(countText), unit: null };
  const amount = scaleIngredient(count, baseServings, servings);
  if (prefix === undefined || amount === null || servings === baseServings) return note;

  const { quantity } = amount;
  const scaledCountText = `${Math.floor(quantity) || ''}${Number.isInteger(quantity) ? '' : '½'}`;
  const inflectedNoun = noun === undefined ? '' : pluralize(noun, Math.ceil(quantity));
  return `${scaledCountText} ${adjectives}${inflectedNoun}${note.slice(prefix.length)}`;
}
