import type { FoodForm, SpokenFood } from './spoken-foods.js';
import { connectStates, type Transition } from './transitions.js';

const FORMS: readonly FoodForm[] = ['plural', 'singular', 'solid', 'liquid'];

/** The probability of each form of food, by the state that precedes it. */
const FORM_PROBABILITIES: Record<string, Record<FoodForm, number>> = {
  noAmount: { plural: 0.33, singular: 0.02, solid: 0.5, liquid: 0.15 },
  oneOf: { plural: 0.002, singular: 0.55, solid: 0.4, liquid: 0.05 },
  severalOf: { plural: 0.88, singular: 0.02, solid: 0.09, liquid: 0.01 },
  massOf: { plural: 0.35, singular: 0.02, solid: 0.62, liquid: 0.01 },
  volumeOf: { plural: 0.02, singular: 0.002, solid: 0.13, liquid: 0.85 },
  measureOf: { plural: 0.2, singular: 0.01, solid: 0.55, liquid: 0.24 },
  containerOf: { plural: 0.3, singular: 0.01, solid: 0.5, liquid: 0.19 },
};

const MODIFIERS = 'fresh, frozen, large, small, big, organic, ripe, whole, sliced, red, green';
const MODIFIER_PROBABILITY = 0.01;

/**
 * The decoder applies a word's probability only at its last phone. Foods are therefore entered
 * through a state for each frequency tier, which lets it drop rare foods early.
 */
const TIER_MIN_WEIGHTS = [0.2, 0];

function sumWeights(spokenFoods: readonly SpokenFood[]): number {
  return spokenFoods.reduce((sum, { weight }) => sum + weight, 0);
}

function connectForm(form: FoodForm, formFoods: readonly SpokenFood[]): Transition[] {
  const formWeight = sumWeights(formFoods);
  return TIER_MIN_WEIGHTS.flatMap((minWeight, tierIndex) => {
    const tierFoods = formFoods.filter(
      ({ weight }) => weight >= minWeight && weight < (TIER_MIN_WEIGHTS[tierIndex - 1] ?? Infinity),
    );
    if (tierFoods.length === 0) return [];
    const tierState = `${form}Tier${tierIndex}`;
    const maxWeight = Math.max(...tierFoods.map(({ weight }) => weight));
    return [
      ...connectStates(form, tierState, maxWeight / formWeight),
      ...tierFoods.flatMap(({ phrase, weight }) =>
        connectStates(tierState, 'afterFood', weight / maxWeight, [phrase]),
      ),
    ];
  });
}

/** From each state that expects a food, through the food, to `afterFood`. */
export function createFoodTransitions(spokenFoods: readonly SpokenFood[]): Transition[] {
  const formChoices = Object.entries(FORM_PROBABILITIES).flatMap(([state, probabilities]) => [
    ...connectStates(state, state, MODIFIER_PROBABILITY, MODIFIERS),
    ...FORMS.flatMap(form => connectStates(state, form, probabilities[form])),
  ]);
  const foodChoices = FORMS.flatMap(form =>
    connectForm(
      form,
      spokenFoods.filter(spokenFood => spokenFood.form === form),
    ),
  );
  return [...formChoices, ...foodChoices];
}
