import fc from 'fast-check';
import { buildStock } from '../../test-utils/matching';
import {
  buildDish,
  buildMeal,
  buildPlanContext,
  buildSchedule,
  createIdSequence,
  getDate,
  householdArbitrary,
} from '../../test-utils/planning';
import { allocatePlan } from './allocatePlan';
import { compareMeals } from './plannedMeal';
import { planWeek } from './planWeek';
import { suggestMeals } from './rankMeals';
import { getMaxMinutes, getScheduleDay } from './schedule';

const SAAG = buildDish('Saag', { spinach: 200 });
const RISOTTO = buildDish('Risotto', { mushrooms: 200 });
const PILAF = buildDish('Pilaf', { rice: 200 });
const SATAY = buildDish('Satay', { peanuts: 100 });

function planHouseholdWeek(household, meals = []) {
  return [...planWeek(buildPlanContext(household), meals, createIdSequence())].sort(compareMeals);
}

function planTitles(household, meals = []) {
  return planHouseholdWeek(household, meals).map(meal => meal.recipeTitle);
}

function getPlannedAllocations(household) {
  const meals = planHouseholdWeek(household);
  const { matchesByMealId } = allocatePlan(buildPlanContext(household), meals);
  return meals.flatMap(({ id, date }) =>
    matchesByMealId
      .get(id)
      .lines.flatMap(line => line.allocations.map(allocation => ({ ...allocation, date }))),
  );
}

describe('choosing meals', () => {
  test('prefers another meat to a second cut of chicken', () => {
    const recipes = [
      buildDish('A roast', { 'chicken thighs': 300 }, { artwork: 'roast-tray' }),
      buildDish('B curry', { 'chicken breast': 300 }, { artwork: 'curry-rice' }),
      buildDish('C stew', { beef: 300 }, { artwork: 'pot-of-food' }),
    ];

    expect(planTitles({ recipes, schedule: buildSchedule([0, 1]) })).toContain('C stew');
  });

  test('uses the most urgent food first', () => {
    const items = [
      buildStock('Mushrooms', 200, 'g', { daysLeft: 4 }),
      buildStock('Spinach', 200, 'g', { daysLeft: 0 }),
    ];
    expect(
      planTitles({ recipes: [RISOTTO, SAAG], items, schedule: buildSchedule([0, 1]) }),
    ).toEqual(['Saag', 'Risotto']);
  });

  test('prefers the meal that needs no purchase', () => {
    const items = [buildStock('Spinach', 200, 'g')];
    expect(planTitles({ recipes: [PILAF, SAAG], items, schedule: buildSchedule([0]) })).toEqual([
      'Saag',
    ]);
  });

  test('prefers a chosen cuisine', () => {
    const recipes = [PILAF, { ...SAAG, cuisine: 'Indian' }];
    expect(
      planTitles({ recipes, preferences: { cuisines: ['Indian'] }, schedule: buildSchedule([0]) }),
    ).toEqual(['Saag']);
  });

  test('does not plan two dishes of one kind when another is as good', () => {
    const recipes = [PILAF, RISOTTO, { ...SAAG, artwork: 'curry-rice' }];
    expect(planTitles({ recipes, schedule: buildSchedule([0, 1]) })).toContain('Saag');
  });

  test('plans no dessert as the meal of a day', () => {
    expect(planTitles({ recipes: [{ ...PILAF, mealType: 'dessert' }] })).toEqual([]);
  });

  test('plans for the household size', () => {
    expect(
      planHouseholdWeek({ recipes: [PILAF], preferences: { householdSize: 5 } })[0].servings,
    ).toBe(5);
  });

  test('suggests swaps that are not in the plan', () => {
    const meals = [buildMeal(SAAG, 0), buildMeal(PILAF, 1)];
    const matches = suggestMeals(
      buildPlanContext({ recipes: [SAAG, PILAF, RISOTTO] }),
      meals,
      getDate(0),
      meals[0],
    );
    expect(matches.map(match => match.recipe.title)).toEqual(['Risotto']);
  });
});

describe('planning again', () => {
  const household = {
    recipes: [PILAF, SAAG],
    items: [buildStock('Spinach', 200, 'g')],
    schedule: buildSchedule([0]),
  };

  test('replaces an unlocked meal', () => {
    expect(planTitles(household, [buildMeal(PILAF, 0)])).toEqual(['Saag']);
  });

  test('keeps the servings of a replaced meal', () => {
    expect(planHouseholdWeek(household, [buildMeal(PILAF, 0, { servings: 6 })])[0].servings).toBe(
      6,
    );
  });

  test.each([{ isLocked: true }, { cookEventId: 'event' }])('keeps a meal with %j', fields => {
    const meal = buildMeal(PILAF, 0, fields);
    expect(planHouseholdWeek(household, [meal])).toEqual([meal]);
  });

  test('plans a meal beside a locked dessert', () => {
    const tart = buildDish('Tart', { apples: 300 }, { mealType: 'dessert' });
    const meals = [buildMeal(tart, 0, { isLocked: true }), buildMeal(PILAF, 0)];
    expect(planHouseholdWeek({ ...household, recipes: [PILAF, SAAG, tart] }, meals)).toMatchObject([
      { id: 'Pilaf:0', recipeTitle: 'Saag' },
      { id: 'Tart:0', recipeTitle: 'Tart' },
    ]);
  });

  test('keeps the leftovers of a meal that was cooked yesterday', () => {
    const source = buildMeal(PILAF, -1, { cookEventId: 'event' });
    const meals = [source, buildMeal(PILAF, 0, { sourceMealId: source.id })];
    expect(planHouseholdWeek(household, meals)).toEqual(meals);
  });

  test('reserves stock for a locked meal later in the week', () => {
    const recipes = [SAAG, buildDish('Omelette', { spinach: 200 }), PILAF];
    const items = [...household.items, buildStock('Rice', 200, 'g')];
    expect(
      planTitles({ ...household, recipes, items }, [buildMeal(SAAG, 3, { isLocked: true })]),
    ).toEqual(['Pilaf', 'Saag']);
  });

  test('replaces a locked meal that an allergy now excludes', () => {
    const allergic = {
      ...household,
      recipes: [SATAY, SAAG],
      preferences: { allergens: ['peanut'] },
    };
    expect(planTitles(allergic, [buildMeal(SATAY, 0, { isLocked: true })])).toEqual(['Saag']);
  });

  test('drops the meals of past weeks', () => {
    expect(planTitles(household, [buildMeal(PILAF, -8, { cookEventId: 'event' })])).toEqual([
      'Saag',
    ]);
  });
});

describe('for any household', () => {
  function assertProperty(check) {
    fc.assert(fc.property(householdArbitrary, check));
  }

  test('the plan does not depend on the order of items or recipes', () => {
    assertProperty(household => {
      const items = [...household.items].reverse();
      const recipes = [...household.recipes].reverse();
      expect(planHouseholdWeek({ ...household, items, recipes })).toEqual(
        planHouseholdWeek(household),
      );
    });
  });

  test('planning again changes nothing', () => {
    assertProperty(household => {
      expect(planHouseholdWeek(household, planHouseholdWeek(household))).toEqual(
        planHouseholdWeek(household),
      );
    });
  });

  test('no item gives more than it holds', () => {
    assertProperty(household => {
      const allocations = getPlannedAllocations(household);
      for (const { id, quantity } of household.items) {
        const drawnQuantity = allocations
          .filter(({ entry }) => entry.item.id === id)
          .reduce((total, { baseQuantity }) => total + baseQuantity, 0);
        expect(drawnQuantity).toBeLessThanOrEqual(quantity);
      }
    });
  });

  test('no item is used after its date, even an estimated one', () => {
    assertProperty(household => {
      expect(
        getPlannedAllocations(household).filter(({ entry, date }) => date > entry.item.useBy),
      ).toEqual([]);
    });
  });

  test('no meal has an allergen of the household', () => {
    assertProperty(household => {
      for (const { recipeId } of planHouseholdWeek({
        ...household,
        preferences: { allergens: ['peanut'] },
      })) {
        const { ingredients } = household.recipes.find(({ id }) => id === recipeId);
        expect(ingredients.map(({ name }) => name)).not.toContain('peanuts');
      }
    });
  });

  test('every meal fits the schedule', () => {
    assertProperty(household => {
      for (const { recipeId, date } of planHouseholdWeek(household)) {
        const { totalMinutes } = household.recipes.find(({ id }) => id === recipeId);
        const maxMinutes = getMaxMinutes(household.schedule, date, { defaultMaxMinutes: null });
        expect(getScheduleDay(household.schedule, date).isCookingDay).toBe(true);
        expect(totalMinutes).toBeLessThanOrEqual(maxMinutes ?? Infinity);
      }
    });
  });

  test('no recipe repeats', () => {
    assertProperty(household => {
      const titles = planTitles(household);
      expect(new Set(titles).size).toBe(titles.length);
    });
  });

  test('the stock is not changed', () => {
    assertProperty(household => {
      const serializedItems = JSON.stringify(household.items);
      planHouseholdWeek(household);
      expect(JSON.stringify(household.items)).toBe(serializedItems);
    });
  });
});
