import type { FoodForm, SpokenFood } from './spoken-foods.js';
import { addEntryState, connectStates, type Transition } from './transitions.js';

const FORMS: readonly FoodForm[] = ['plural', 'singular', 'piece', 'solid', 'liquid'];

/** The probability of each form of food, by the state that precedes it. */
const FORM_PROBABILITIES: Record<string, Record<FoodForm, number>> = {
  noAmount: { plural: 0.33, singular: 0.02, piece: 0.1, solid: 0.4, liquid: 0.15 },
  oneOf: { plural: 0.002, singular: 0.45, piece: 0.35, solid: 0.15, liquid: 0.05 },
  severalOf: { plural: 0.88, singular: 0.02, piece: 0.04, solid: 0.05, liquid: 0.01 },
  massOf: { plural: 0.35, singular: 0.02, piece: 0.04, solid: 0.58, liquid: 0.01 },
  volumeOf: { plural: 0.02, singular: 0.002, piece: 0.002, solid: 0.13, liquid: 0.85 },
  measureOf: { plural: 0.2, singular: 0.01, piece: 0.03, solid: 0.52, liquid: 0.24 },
  containerOf: { plural: 0.3, singular: 0.01, piece: 0.1, solid: 0.4, liquid: 0.19 },
};

const MODIFIERS = 'fresh, frozen, large, small, big, organic, ripe, whole, sliced, red, green';
const MODIFIER_PROBABILITY = 0.02;

/** Foods of a similar frequency share an entry state. */
const TIER_MIN_WEIGHTS = [0.1, 0.008, 0];

function connectForm(form: FoodForm, formFoods: readonly SpokenFood[]): Transition[] {
  const formWeight = formFoods.reduce((sum, { weight }) => sum + weight, 0);
  return TIER_MIN_WEIGHTS.flatMap((_, tier) => {
    const transitions = formFoods
      .filter(({ weight }) => TIER_MIN_WEIGHTS.findIndex(minWeight => weight >= minWeight) === tier)
      .flatMap(({ phrase, weight }) =>
        connectStates(form, 'afterFood', weight / formWeight, [phrase]),
      );
    return addEntryState(`${form}Tier${tier}`, transitions);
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
