import fc from 'fast-check';
import {
  buildIngredient,
  buildRecipe,
  buildRestrictions,
  buildStock,
  MATCH_DATE,
} from '../../test-utils/matching';
import {
  buildDish,
  buildMeal,
  buildPlanContext,
  createIdSequence,
  householdArbitrary,
} from '../../test-utils/planning';
import { allocatePlan } from '../planning/allocatePlan';
import { planWeek } from '../planning/planWeek';
import { sumNeeds } from './amounts';
import { addNeeds, toggleEntry } from './listEdits';
import { isListBehindPlan } from './listView';
import { toReviewLines } from './parsedLines';
import { listPlanNeeds, listRecipeNeeds } from './recipeNeeds';

const PILAF = buildDish('Pilaf', { rice: 200 });
const RISOTTO = buildDish('Risotto', { rice: 300 });
const RECIPES = [PILAF, RISOTTO];
const RICE = buildStock('Rice', 100, 'g');
const createId = createIdSequence();

function addRecipe(entries, recipe, items = [], servings = 2) {
  const listing = {
    recipe,
    servings,
    storedRecipes: RECIPES,
    items,
    restrictions: buildRestrictions(),
    today: MATCH_DATE,
  };
  return listRecipeNeeds(entries, listing, createId);
}

function addPlan(entries, meals, items = []) {
  const { ledger } = allocatePlan(buildPlanContext({ recipes: RECIPES, items }), meals);
  return listPlanNeeds(entries, ledger.matches, createId);
}

function getTotals(entries) {
  return entries.map(({ name, needs }) =>
    [name, ...sumNeeds(needs).amounts.map(({ quantity, unit }) => `${quantity} ${unit}`)].join(' '),
  );
}

describe('a recipe', () => {
  test('lists what is short, net of stock', () => {
    expect(getTotals(addRecipe([], PILAF, [RICE]))).toEqual(['rice 100 g']);
  });

  test('lists no staple and no optional ingredient', () => {
    const ingredients = [
      buildIngredient('salt', 1, 'tsp'),
      buildIngredient('basil', 5, 'g', { optional: true }),
    ];
    expect(addRecipe([], buildRecipe({ ingredients }))).toEqual([]);
  });

  test('lists an ingredient without a quantity by name alone', () => {
    expect(
      getTotals(addRecipe([], buildRecipe({ ingredients: [buildIngredient('basil')] }))),
    ).toEqual(['basil']);
  });

  test('added again at other servings replaces its amounts', () => {
    expect(getTotals(addRecipe(addRecipe([], PILAF), PILAF, [], 4))).toEqual(['rice 400 g']);
  });

  test('counts stock once with another recipe on the list', () => {
    expect(getTotals(addRecipe(addRecipe([], PILAF, [RICE]), RISOTTO, [RICE]))).toEqual([
      'rice 400 g',
    ]);
  });

  test('added again after another keeps the total', () => {
    const entries = [PILAF, RISOTTO, PILAF].reduce(
      (list, recipe) => addRecipe(list, recipe, [RICE]),
      [],
    );
    expect(getTotals(entries)).toEqual(['rice 400 g']);
  });

  test('that the plan has listed is not listed again', () => {
    const entries = addPlan(
      [],
      [buildMeal(PILAF, 0), buildMeal(PILAF, 2), buildMeal(RISOTTO, 3)],
      [RICE],
    );
    expect(addRecipe(entries, PILAF, [RICE])).toEqual(entries);
  });
});

describe('the plan', () => {
  const meals = [buildMeal(PILAF, 0), buildMeal(RISOTTO, 3)];

  test('sums its meals per food, net of stock', () => {
    expect(getTotals(addPlan([], meals, [RICE]))).toEqual(['rice 400 g']);
  });

  test('does not count on stock that expires before the meal', () => {
    expect(getTotals(addPlan([], meals, [buildStock('Rice', 900, 'g', { daysLeft: 1 })]))).toEqual([
      'rice 300 g',
    ]);
  });

  test('drops the needs of a removed meal', () => {
    expect(getTotals(addPlan(addPlan([], meals), [meals[0]]))).toEqual(['rice 200 g']);
  });

  test('keeps a typed amount of the same food', () => {
    const need = { amount: { quantity: 1, unit: 'kg' }, isPackCount: false, source: null };
    const entries = addPlan(addNeeds([], [{ name: 'Rice', need }], createId), meals);
    expect(getTotals(addPlan(entries, []))).toEqual(['Rice 1 kg']);
  });

  test('does not repeat a recipe that was added by itself', () => {
    expect(getTotals(addPlan(addRecipe([], PILAF), meals))).toEqual(['rice 500 g']);
  });

  test('lists only what a ticked entry does not cover', () => {
    const entries = addPlan([], [meals[0]]);
    expect(getTotals(addPlan(toggleEntry(entries, entries[0].id), meals))).toEqual([
      'rice 200 g',
      'rice 300 g',
    ]);
  });

  test('of any household is fully listed after one update', () => {
    fc.assert(
      fc.property(householdArbitrary, household => {
        const context = buildPlanContext(household);
        const { matches } = allocatePlan(context, planWeek(context, [], createId)).ledger;
        expect(isListBehindPlan(listPlanNeeds([], matches, createId), matches)).toBe(false);
      }),
    );
  });
});

test('a shortfall in grams rounds up to a whole number', () => {
  const [entry] = addRecipe([], PILAF, [buildStock('Rice', 141.75, 'g')]);
  expect(sumNeeds(entry.needs).amounts).toEqual([{ quantity: 59, unit: 'g' }]);
});

test.each([
  [2, 1],
  [12, 2],
])('the rice for %i servings goes to the review as %i typical packs', (servings, quantity) => {
  const lines = addRecipe([], PILAF, [], servings).flatMap(toReviewLines);
  expect(lines).toMatchObject([{ quantity, unit: 'pcs', isPackCount: true }]);
});
