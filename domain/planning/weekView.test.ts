import { buildStock } from '../../test-utils/matching';
import { buildDish, buildMeal, buildPlanContext } from '../../test-utils/planning';
import { buildWeekView } from './weekView';

const SAAG = buildDish('Saag', { spinach: 200 });
const SATAY = buildDish('Satay', { peanuts: 100, spinach: 200 });

function buildView(meals, items = [], preferences = {}) {
  const recipes = [SAAG, SATAY];
  return buildWeekView(buildPlanContext({ recipes, items, preferences }), meals, recipes);
}

function buildSpinach(quantity, daysLeft = 3) {
  return buildStock('Spinach', quantity, 'g', { daysLeft });
}

test('shows no meal before today', () => {
  expect(buildView([buildMeal(SAAG, -1)]).days.flatMap(day => day.meals)).toEqual([]);
});

test('gives shared stock to the earlier meal', () => {
  const { matches } = buildView([buildMeal(SAAG, 2), buildMeal(SAAG, 1)], [buildSpinach(300)]);
  expect(matches.map(match => match.lines[0].status)).toEqual(['have', 'short']);
});

test('cooks the servings of leftovers with their source', () => {
  const source = buildMeal(SAAG, 0);
  const { matches } = buildView([
    source,
    buildMeal(SAAG, 1, { sourceMealId: source.id, servings: 3 }),
  ]);
  expect(matches.map(match => match.servings)).toEqual([5]);
});

test.each([
  ['used up', buildSpinach(210), { outcome: 'usedUp', remainder: null }],
  ['partly used', buildSpinach(500), { outcome: 'partlyUsed', remainder: { quantity: 300 } }],
  [
    'used by an unknown amount',
    buildStock('Spinach', 1, 'pcs', { daysLeft: 3 }),
    { outcome: 'partlyUsed', remainder: null },
  ],
  ['expired before its meal', buildSpinach(200, 1), { outcome: 'unused' }],
])('reports food that is %s', (_description, item, expected) => {
  expect(buildView([buildMeal(SAAG, 2)], [item]).outlook).toMatchObject([expected]);
});

test.each([-1, 7])('food with %i days left is not at risk', daysLeft => {
  expect(buildView([], [buildSpinach(200, daysLeft)]).outlook).toEqual([]);
});

test.each([
  ['cooked', buildMeal(SAAG, 0, { cookEventId: 'event' })],
  ['excluded', buildMeal(SATAY, 0)],
  ['deleted', buildMeal(buildDish('Soup', { spinach: 200 }), 0)],
])('a meal that is %s draws no stock', (kind, meal) => {
  const { days, outlook } = buildView([meal], [buildSpinach(200)], { allergens: ['peanut'] });
  expect(days[0].meals[0].state).toEqual({ kind });
  expect(outlook[0].outcome).toBe('unused');
});

test('the leftovers of an excluded meal are excluded too', () => {
  const source = buildMeal(SATAY, -1, { cookEventId: 'event' });
  const { days } = buildView([source, buildMeal(SATAY, 0, { sourceMealId: source.id })], [], {
    allergens: ['peanut'],
  });
  expect(days[0].meals).toMatchObject([{ recipe: null, state: { kind: 'excluded' } }]);
});
