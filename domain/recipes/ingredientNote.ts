import pluralize from 'pluralize';
import { parseNumber } from '../../shared/numbers';

const WORD_COUNTS = new Map([
  ['a quarter of a', 0.25],
  ['half a', 0.5],
  ['a', 1],
]);
const PART_NOUNS =
  'clove|slice|stick|stalk|can|tin|jar|rasher|sprig|fillet|sheet|head|bunch|handful|nest|block|' +
  'ball|breast|thigh|chop|steak|pod|cube|pack|bag|wedge|fruit|cup|piece|package|packet|bottle|' +
  'box|carton|tub|bar|bulb|ear|rib|strip|knob|pinch|dash|drop|glass|sachet|tablespoon|teaspoon';
const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

const COUNT = `(?:\\d+ )?\\d+/\\d+|\\d+(?:\\.\\d+|[¼½¾])?|[¼½¾]|${[...WORD_COUNTS.keys()].join('|')}`;
const NOUN_PHRASE = `((?:[a-z]+ ){0,2})((?:${PART_NOUNS})(?:e?s)?)\\b`;
const UNINFLECTED_WORD = '(?=(?:small|medium|large|tbsp|tsp)(?:,|$))';
// A length such as "2 cm cubes" describes the cut, and "a few" is no count of one.
const LEADING_COUNT = new RegExp(
  `^(${COUNT}) (?!(?:cm|mm|in|inch|few|couple)\\b)(?:${NOUN_PHRASE}|${UNINFLECTED_WORD})`,
);

/** Scales the count that starts a note, as in "3 cloves, sliced". Other notes are returned as is. */
export function scaleNote(note: string, baseServings: number, servings: number): string {
  const [prefix, countText = '', adjectives = '', noun] = LEADING_COUNT.exec(note) ?? [];
  const baseCount = WORD_COUNTS.get(countText) ?? parseNumber(countText);
  if (prefix === undefined || baseCount === null || servings === baseServings) return note;

  const count = roundCount((baseCount * servings) / baseServings);
  const scaledCountText = `${Math.floor(count) || ''}${QUARTER_GLYPHS[(count % 1) * 4] ?? ''}`;
  const inflectedNoun = noun === undefined ? '' : pluralize(noun, Math.ceil(count));
  return `${scaledCountText} ${adjectives}${inflectedNoun}${note.slice(prefix.length)}`;
}

/** Rounds to a quarter below 1, never to 0, and to a half above it. */
function roundCount(count: number): number {
  return count < 1 ? Math.max(1, Math.round(count * 4)) / 4 : Math.round(count * 2) / 2;
}
