import { commonFoodNames } from '../../../../../shared/foods/data/commonFoodNames.js';
import { foldName, foods, type Food } from '../../../../../shared/foods/index.js';
import { toPlural, toSingular } from '../../../../../shared/foods/words.js';

/** Decides which amounts a name tends to follow: "six", "a", "a kilo of" or "a litre of". */
export type FoodForm = 'plural' | 'singular' | 'solid' | 'liquid';

export interface SpokenFood {
  phrase: string;
  form: FoodForm;
  /** Relative frequency; 1 for the name of a common food. */
  weight: number;
}

const GENERAL_FOOD_WEIGHT = 0.1;
const VARIETY_WEIGHT = 0.05;
const ALIAS_FACTOR = 0.3;
const UNUSUAL_PLURAL_FACTOR = 0.2;

function getFoodWeight(food: Food): number {
  if (commonFoodNames.has(food.name)) return 1;
  return food.covers === null ? GENERAL_FOOD_WEIGHT : VARIETY_WEIGHT;
}

function inflectLastWord(phrase: string, inflect: (word: string) => string): string {
  return phrase.replace(/\w+$/, word => inflect(word));
}

function listForms(food: Food, phrase: string, weight: number): SpokenFood[] {
  const singular = inflectLastWord(phrase, toSingular);
  if (singular !== phrase) {
    return [
      { phrase, form: 'plural', weight },
      { phrase: singular, form: 'singular', weight },
    ];
  }
  const written: SpokenFood = {
    phrase,
    form: food.unit === 'ml' || food.unit === 'l' ? 'liquid' : 'solid',
    weight,
  };
  const plural = inflectLastWord(phrase, toPlural);
  const isCounted = food.unit === 'pcs';
  if (!isCounted && weight < GENERAL_FOOD_WEIGHT) return [written];
  return [
    written,
    { phrase: plural, form: 'plural', weight: isCounted ? weight : weight * UNUSUAL_PLURAL_FACTOR },
  ];
}

/** Lists each way to say a food of the lexicon, by phrase. Names with digits are left out. */
export function listSpokenFoods(): Map<string, SpokenFood> {
  const spokenFoods = new Map<string, SpokenFood>();
  for (const food of foods) {
    for (const name of [food.name, ...food.aliases]) {
      const phrase = foldName(name);
      if (!/^[a-z ]+$/.test(phrase)) continue;
      const weight = getFoodWeight(food) * (name === food.name ? 1 : ALIAS_FACTOR);
      for (const spokenFood of listForms(food, phrase, weight)) {
        const knownWeight = spokenFoods.get(spokenFood.phrase)?.weight ?? 0;
        if (spokenFood.weight > knownWeight) spokenFoods.set(spokenFood.phrase, spokenFood);
      }
    }
  }
  return spokenFoods;
}
