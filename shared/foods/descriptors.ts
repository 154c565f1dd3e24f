import type { Food } from './types.ts';

/**
 * Words that describe a food without making it another one. None may add an allergen or a trait:
 * "buttered", "breaded" and "creamed" are not descriptors.
 */
const NEUTRAL_DESCRIPTORS = [
  // Quality and origin
  'organic fresh freshly natural pure premium finest best good quality fine fancy select choice',
  'classic original traditional regular standard ordinary basic plain simple real homemade',
  'bought storebought prepared ready local seasonal farm farmhouse farmed wild caught pasture',
  'pastured raised grassfed outdoor bred reared fairtrade kosher halal grade value essential',
  'essentials everyday deli artisan style british english scottish irish welsh french italian',
  'spanish greek mexican american australian californian california atlantic pacific alaskan',
  'asian chinese japanese korean thai indian heirloom heritage vine ripened ripe overripe unripe',
  'unwaxed washed unwashed loose mixed assorted leftover stale unopened opened imported',
  // Size and amount
  'large small medium big little mini baby jumbo giant extra very super thick thin long short',
  'sized size bite bitesize whole half heaped heaping level scant generous about approx',
  'additional more some few several a an the of each per family',
  // Preparation
  'chopped diced sliced minced grated shredded crushed cubed halved quartered torn cut julienned',
  'peeled unpeeled seeded deseeded seedless pitted stoned cored stemmed hulled husked trimmed',
  'shelled deveined cleaned rinsed drained scrubbed sifted packed melted softened beaten whisked',
  'mashed crumbled cracked shaved snipped squeezed smashed finely thinly roughly coarsely thickly',
  'lightly firmly loosely well slivered flaked blanched toasted boneless skinless skinned boned',
  'raw uncooked cold chilled warm lukewarm boiling thawed defrosted divided optional coarse',
  'steamed boiled grilled soaked split rindless unsmoked uncured',
  // Composition
  'unsalted salted unsweetened unbleached bleached enriched refined unrefined filtered virgin',
  'pasteurized pasteurised homogenized homogenised uht lean light lite lowfat nonfat skim',
  'skimmed mild mature sharp aged vintage strong firm soft crisp crunchy smooth chunky tender',
  'young unflavored unseasoned wholegrain wholewheat multigrain decaf decaffeinated instant quick',
  // Packaging and portions
  'pack packs packet packets package packaged pk multipack bag bags box boxes bottle bottles',
  'bottled jar jars carton cartons tub tubs punnet punnets bunch bunches head heads block blocks',
  'piece pieces slice slices chunk chunks strip strips wedge wedges halves quarters sprig sprigs',
  'stalk stalks floret florets spear spears fillet fillets portion portions pinch dash handful',
  'knob splash drizzle g kg ml l oz lb lbs ct count dozen pint pints quart gallon liter x inch',
  // Retailers
  'tesco sainsburys asda morrisons waitrose aldi lidl coop kroger kirkland costco walmart',
  'safeway publix wegmans coles woolworths heinz kraft kelloggs barilla hellmanns mccormick',
];

/** Descriptors of several words, whose single words would change or hide a food. */
const DESCRIPTOR_PHRASES = [
  'free range, cage free, grass fed, corn fed, line caught, store bought, shop bought',
  'low fat, reduced fat, full fat, fat free, non fat, half fat, part skim, low moisture',
  'low sodium, reduced sodium, lower sodium, less sodium, low salt, reduced salt, no salt added',
  'no added salt, no added sugar, no sugar added, sugar free, low sugar, reduced sugar',
  'bone in, skin on, shell on, tail on, on the vine, room temperature, at room temperature',
  'whole wheat, whole grain, long life, cold pressed, stone ground, day old, hard boiled',
  'soft boiled, to taste, to serve, for serving, for garnish, for frying, for dusting',
  'for greasing, for drizzling, as needed, to eat, to cook, easy cook, quick cooking, food grade',
  'in water, in brine, in juice, in syrup, in oil, in olive oil, with juice, great value',
  'trader joes, old fashioned, high quality, all natural, dry roasted, fire roasted',
];

/** Forms that keep the food usable as itself. They are dropped only if the lexicon lacks the form. */
const PRESERVING_FORMS = ['frozen', 'canned', 'jarred', 'smoked', 'cooked', 'roasted', 'baked'];

/** Forms that make a perishable food another one: dried strawberries are not strawberries. */
const DRY_FORMS = ['dried', 'dry', 'ground', 'powdered', 'granulated'];

const FORMS = new Set([...PRESERVING_FORMS, ...DRY_FORMS]);
const DESCRIPTORS = new Set([
  ...NEUTRAL_DESCRIPTORS.join(' ').split(' '),
  ...DESCRIPTOR_PHRASES.join(', ').split(', '),
  ...FORMS,
]);
const SIZE_OR_NUMBER = /^x?\d+(?:x\d+)?(?:g|kg|ml|cl|l|oz|lbs?|ct|pk|pt|x|s)?$/;
const DESCRIPTOR_PHRASE_LENGTHS = [3, 2];

export function isDescriptor(term: string): boolean {
  return DESCRIPTORS.has(term) || SIZE_OR_NUMBER.test(term);
}

export function isForm(term: string): boolean {
  return FORMS.has(term);
}

/** Returns `words` with each descriptor phrase joined into one term. */
export function groupTerms(words: readonly string[]): string[] {
  const terms: string[] = [];
  for (let start = 0; start < words.length;) {
    const joinWords = (length: number) => words.slice(start, start + length).join(' ');
    const wordCount =
      DESCRIPTOR_PHRASE_LENGTHS.find(length => DESCRIPTORS.has(joinWords(length))) ?? 1;
    terms.push(joinWords(wordCount));
    start += wordCount;
  }
  return terms;
}

/** Returns false when a name with `descriptor` cannot mean `food`. */
export function canDescribe(descriptor: string, food: Food): boolean {
  if (descriptor === 'fresh') return food.category !== 'canned';
  if (!DRY_FORMS.includes(descriptor)) return true;
  return food.location === 'pantry' && food.category !== 'produce';
}
