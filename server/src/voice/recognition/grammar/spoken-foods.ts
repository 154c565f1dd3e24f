import { recipes } from '../../../../../shared/catalogue/index.js';
import { commonFoodNames } from '../../../../../shared/foods/data/commonFoodNames.js';
import { findFood, foldName, foods, type Food } from '../../../../../shared/foods/index.js';
import { toPlural, toSingular } from '../../../../../shared/foods/words.js';
import { EVERYDAY_PHRASES } from './everyday-phrases.js';

/**
 * Decides which amounts a name tends to follow: "six", "a", "a kilo of" or "a litre of". A `piece`,
 * such as cabbage or pizza, follows "a" and also stands alone.
 */
export type FoodForm = 'plural' | 'singular' | 'piece' | 'solid' | 'liquid';

export interface SpokenFood {
  phrase: string;
  form: FoodForm;
  /** Relative frequency; 1 for the name of a common food. */
  weight: number;
}

export type SpokenFoods = ReadonlyMap<string, SpokenFood>;

const EVERYDAY_WEIGHT = 0.4;
const RECIPE_FOOD_WEIGHT = 0.02;
const OTHER_FOOD_WEIGHT = 0.004;
const ALIAS_FACTOR = 0.1;
/** For an alias that shortens the name, as "tuna" does "canned tuna". */
const SHORT_NAME_FACTOR = 0.5;
/** For "two yogurts", where the lexicon has the singular and sells the food by mass or volume. */
const PACK_PLURAL_FACTOR = 0.05;
/** For "two lettuces", where it has the singular and sells the food by the piece. */
const PIECE_PLURAL_FACTOR = 0.2;
/** For "a strawberry", where it has the plural and sells the food by mass. */
const LOOSE_SINGULAR_FACTOR = 0.1;

function getFoodWeight(food: Food, recipeFoods: ReadonlySet<Food | null>): number {
  if (commonFoodNames.has(food.name)) return 1;
  return recipeFoods.has(food) ? RECIPE_FOOD_WEIGHT : OTHER_FOOD_WEIGHT;
}

function getNameFactor(food: Food, name: string): number {
  if (name === food.name) return 1;
  if (` ${food.name} `.includes(` ${name} `)) return SHORT_NAME_FACTOR;
  return ALIAS_FACTOR;
}

function inflectLastWord(phrase: string, inflect: (word: string) => string): string {
  return phrase.replace(/\w+$/, word => inflect(word));
}

/** The list has each phrase in one number, and the other can be another food: "mint", "mints". */
function isEverydayPhrase(phrase: string, food: Food): boolean {
  return [toSingular, toPlural]
    .map(inflect => inflectLastWord(phrase, inflect))
    .some(form => EVERYDAY_PHRASES.has(form) && findFood(form) === food);
}

function getUninflectedForm({ unit }: Food): FoodForm {
  if (unit === 'pcs') return 'piece';
  return unit === 'ml' || unit === 'l' ? 'liquid' : 'solid';
}

function listForms(food: Food, phrase: string, weight: number): SpokenFood[] {
  const isCounted = food.unit === 'pcs';
  const singular = inflectLastWord(phrase, toSingular);
  if (singular !== phrase) {
    const isSoldSingly = isCounted || ['produce', 'meat', 'fish'].includes(food.category);
    const singularWeight = weight * (isCounted ? 1 : LOOSE_SINGULAR_FACTOR);
    const written: SpokenFood = { phrase, form: 'plural', weight };
    return isSoldSingly
      ? [written, { phrase: singular, form: 'singular', weight: singularWeight }]
      : [written];
  }

  const written: SpokenFood = { phrase, form: getUninflectedForm(food), weight };
  if (!isCounted && weight < EVERYDAY_WEIGHT) return [written];
  const pluralWeight = weight * (isCounted ? PIECE_PLURAL_FACTOR : PACK_PLURAL_FACTOR);
  return [
    written,
    { phrase: inflectLastWord(phrase, toPlural), form: 'plural', weight: pluralWeight },
  ];
}

/** Lists each way to say a food of the lexicon, by phrase. Names with digits are left out. */
export function listSpokenFoods(): SpokenFoods {
  const recipeFoods = new Set(
    recipes.flatMap(recipe => recipe.ingredients.map(({ name }) => findFood(name))),
  );
  const spokenFoods = new Map<string, SpokenFood>();
  for (const food of foods) {
    for (const name of [food.name, ...food.aliases]) {
      const phrase = foldName(name);
      if (!/^[a-z ]+$/.test(phrase)) continue;
      const weight = Math.max(
        getFoodWeight(food, recipeFoods) * getNameFactor(food, name),
        isEverydayPhrase(phrase, food) ? EVERYDAY_WEIGHT : 0,
      );
      for (const spokenFood of listForms(food, phrase, weight)) {
        const knownWeight = spokenFoods.get(spokenFood.phrase)?.weight ?? 0;
        if (spokenFood.weight > knownWeight) spokenFoods.set(spokenFood.phrase, spokenFood);
      }
    }
  }
  return spokenFoods;
}
