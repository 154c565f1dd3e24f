import { buildRecipe } from '../../test-utils/matching';
import { NO_RECIPE_FILTERS, passesFilters } from './filters';

const recipe = buildRecipe({
  totalMinutes: 30,
  seasons: ['summer'],
  mealType: 'lunch',
  cuisine: 'Greek',
});

test.each([
  [{}, true],
  [{ maxMinutes: 30 }, true],
  [{ maxMinutes: 15 }, false],
  [{ season: 'summer' }, true],
  [{ season: 'winter' }, false],
  [{ mealType: 'lunch' }, true],
  [{ mealType: 'dinner' }, false],
  [{ cuisines: ['Thai', 'Greek'] }, true],
  [{ cuisines: ['Thai'] }, false],
])('a 30-minute Greek summer lunch under %j gives %s', (filters, expected) => {
  expect(passesFilters(recipe, { ...NO_RECIPE_FILTERS, ...filters })).toBe(expected);
});

test('a recipe for all seasons passes any season', () => {
  const filters = { ...NO_RECIPE_FILTERS, season: 'winter' };
  expect(passesFilters(buildRecipe({ seasons: ['all'] }), filters)).toBe(true);
});
