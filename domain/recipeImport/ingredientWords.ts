import type { UnitWord } from '../../shared/itemList/unitWords';

/** Spellings that only recipes use. `T` is the one case-sensitive key. */
export const RECIPE_UNIT_WORDS: ReadonlyMap<string, UnitWord> = new Map([
  ['T', { unit: 'tbsp', factor: 1 }],
  ['t', { unit: 'tsp', factor: 1 }],
  ['c', { unit: 'cup', factor: 1 }],
  ...['tb', 'tbl', 'tbls', 'tblsp', 'tablespoonful', 'tablespoonfuls'].map(
    word => [word, { unit: 'tbsp', factor: 1 }] as const,
  ),
  ...['teaspoonful', 'teaspoonfuls'].map(word => [word, { unit: 'tsp', factor: 1 }] as const),
  ...['dsp', 'dessertspoon', 'dessertspoons'].map(
    word => [word, { unit: 'tsp', factor: 2 }] as const,
  ),
]);

export const LENGTH_WORDS = ['cm', 'mm', 'in', 'inch', 'inches', 'centimetre', 'centimeter'];

export const APPROXIMATIONS = ['about', 'approx', 'approximately', 'around', 'roughly', 'at least'];

/** Words between a number and its unit or noun: "2 heaped tbsp", "1 small bunch". */
export const SIZE_WORDS = (
  'small,medium,large,big,extra large,very large,very small,jumbo,sized,size,thumb,thick,thin,fat,' +
  'heaped,heaping,level,rounded,scant,generous,good,packed,slightly,evenly,med,lg'
).split(',');

/** Singular nouns for less than one of what is bought, or for an amount without a fixed size. */
export const PART_NOUNS: ReadonlySet<string> = new Set(
  (
    'clove slice rasher stick stalk rib sprig leaf wedge strip sheet piece chunk cube square ring ' +
    'floret segment twist pinch dash drop splash drizzle squeeze sprinkle sprinkling grating ' +
    'grind knob pat dollop glug handful scoop spoonful glass shot bit little bunch'
  ).split(' '),
);

/** Singular nouns for exactly one piece of a food. */
export const WHOLE_NOUNS: ReadonlySet<string> = new Set([
  'head',
  'bulb',
  'loaf',
  'ear',
  'fillet',
  'link',
]);

/** Singular nouns for packs that the shared `CONTAINER_WORDS` lack. */
export const RECIPE_CONTAINER_NOUNS: ReadonlySet<string> = new Set(['envelope', 'sachet', 'ball']);

/** Typical masses of parts. `food` also stands for its varieties. */
export const PART_MASSES = [
  { food: 'garlic', nouns: ['clove'], grams: 3 },
  { food: 'bread', nouns: ['slice', 'piece'], grams: 40 },
  { food: 'bacon', nouns: ['rasher', 'slice', 'strip'], grams: 25 },
  { food: 'ham', nouns: ['slice'], grams: 20 },
  { food: 'celery', nouns: ['stick', 'stalk', 'rib'], grams: 40 },
  { food: 'butter', nouns: ['stick'], grams: 113 },
  { food: 'butter', nouns: ['knob', 'pat'], grams: 15 },
];

/** Words that say what the cook does to a food, and so belong in the note and not in the name. */
export const PREPARATION_WORDS: ReadonlySet<string> = new Set(
  (
    'chopped diced sliced minced grated shredded crushed cubed halved quartered torn cut julienned ' +
    'peeled seeded deseeded pitted stoned cored stemmed hulled trimmed shelled deveined cleaned ' +
    'washed rinsed drained scrubbed sifted sieved packed melted softened beaten whisked mashed ' +
    'crumbled cracked shaved snipped squeezed smashed toasted thawed defrosted divided separated ' +
    'zested juiced chilled warmed cooled freshly finely thinly roughly coarsely thickly lightly ' +
    'firmly loosely tightly very well'
  ).split(' '),
);
