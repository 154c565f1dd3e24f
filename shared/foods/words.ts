import pluralize from 'pluralize';
import { memoize } from './memoize.ts';

const FOLDED_TEXT = /^[a-z]+(?: [a-z]+)*$/;
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200d]/g;
const APOSTROPHES = /['`‘’ʼ]/g;
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u2010-\u205e]+/g;

/** Lower-cases `text`, removes accents and reduces punctuation and spacing to single spaces. */
export function foldName(text: string): string {
  if (FOLDED_TEXT.test(text)) return text;
  return text
    .replace(/[™®©´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(APOSTROPHES, '')
    .replace(/&/g, ' and ')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Variants that can occur inside any name, and the spelling that they are compared in. */
const STANDARD_SPELLINGS = new Map(
  Object.entries({
    chilli: 'chili',
    chile: 'chili',
    chilly: 'chili',
    chillies: 'chilies',
    chillis: 'chilies',
    chiles: 'chilies',
    chilis: 'chilies',
    yoghurt: 'yogurt',
    yoghurts: 'yogurts',
    yogourt: 'yogurt',
    tinned: 'canned',
    soya: 'soy',
    groundnut: 'peanut',
    groundnuts: 'peanuts',
    filet: 'fillet',
    filets: 'fillets',
    flavour: 'flavor',
    flavoured: 'flavored',
    flavouring: 'flavoring',
    colouring: 'coloring',
    savoury: 'savory',
    barbeque: 'barbecue',
    bbq: 'barbecue',
    broth: 'stock',
    mayo: 'mayonnaise',
    choc: 'chocolate',
    wholemeal: 'wholewheat',
    litre: 'liter',
    sulfite: 'sulphite',
    sulfites: 'sulphites',
    n: 'and',
    tumeric: 'turmeric',
    brocolli: 'broccoli',
    brocoli: 'broccoli',
    zuchini: 'zucchini',
    mozarella: 'mozzarella',
    marscapone: 'mascarpone',
    penut: 'peanut',
    hazlenut: 'hazelnut',
    hazlenuts: 'hazelnuts',
    omlette: 'omelette',
    samon: 'salmon',
    tomatos: 'tomatoes',
    potatos: 'potatoes',
    avocadoes: 'avocados',
    cardamon: 'cardamom',
    expresso: 'espresso',
  }),
);

/** Returns the folded words of `name` in their standard spelling. */
export function splitWords(name: string): string[] {
  const foldedName = foldName(name);
  if (foldedName === '') return [];
  return foldedName
    .replace('whole wheat', 'wholewheat')
    .split(' ')
    .map(word => STANDARD_SPELLINGS.get(word) ?? word);
}

/** Singular and plural forms that pluralize gets wrong ("chily", "cooky", "quich"). */
const IRREGULAR_NOUNS = [
  ['chili', 'chilies'],
  ['cookie', 'cookies'],
  ['brownie', 'brownies'],
  ['blondie', 'blondies'],
  ['smoothie', 'smoothies'],
  ['veggie', 'veggies'],
  ['quiche', 'quiches'],
  ['brioche', 'brioches'],
  ['brie', 'bries'],
  ['kiwi', 'kiwis'],
  ['rutabaga', 'rutabagas'],
  ['mango', 'mangoes'],
  ['pita', 'pitas'],
  ['pasta', 'pastas'],
  ['feta', 'fetas'],
  ['ricotta', 'ricottas'],
  ['ciabatta', 'ciabattas'],
  ['salmon', 'salmons'],
  ['molasses', 'molasses'],
  ['hummus', 'hummus'],
  ['couscous', 'couscous'],
  ['asparagus', 'asparagus'],
] as const;

function findIrregularNoun(word: string) {
  return IRREGULAR_NOUNS.find(([singular, plural]) => word === singular || word === plural);
}

/** Idempotent. Words without a final "s" are kept, since pluralize alters "tilapia" and "feta". */
export const toSingular = memoize((word): string => {
  const irregularNoun = findIrregularNoun(word);
  if (irregularNoun) return irregularNoun[0];
  if (word.length < 3 || !word.endsWith('s')) return word;
  const singular = pluralize.singular(word);
  return singular === word ? word : toSingular(singular);
});

/** Returns `text` folded, with every word in the singular. */
export const toSingularText = memoize(text => splitWords(text).map(toSingular).join(' '));

export const toPlural = memoize(
  (word): string => findIrregularNoun(word)?.[1] ?? pluralize.plural(word),
);
