import { buildIngredient, buildRecipe, buildRestrictions } from '../../test-utils/matching';
import { createExclusionCheck } from './exclusions';

function getExclusion(recipeFields, restrictions) {
  return createExclusionCheck(buildRestrictions(restrictions))(buildRecipe(recipeFields));
}

const PEANUT_ALLERGY = { allergens: ['peanut'] };

test('a declared allergen excludes', () => {
  expect(getExclusion({ allergens: ['peanut'] }, PEANUT_ALLERGY)).toBe('restricted');
});

test('another allergen does not exclude', () => {
  expect(getExclusion({ allergens: ['egg'] }, PEANUT_ALLERGY)).toBeNull();
});

test('an undeclared allergen in an optional ingredient excludes', () => {
  const ingredients = [buildIngredient('peanuts', 20, 'g', { optional: true })];
  expect(getExclusion({ ingredients }, PEANUT_ALLERGY)).toBe('restricted');
});

test('an unknown name is scanned for allergen terms', () => {
  const ingredients = [buildIngredient('zorbly peanut drizzle')];
  expect(getExclusion({ ingredients }, PEANUT_ALLERGY)).toBe('restricted');
});

test('declared gluten excludes for a gluten intolerance', () => {
  expect(getExclusion({ allergens: ['gluten'] }, { intolerances: ['gluten'] })).toBe('restricted');
});

test.each([
  ['onions', { intolerances: ['alliums'] }],
  ['mushrooms', { avoidedFoods: ['Mushroom'] }],
  ['olive oil', { avoidedFoods: ['olive oil'] }],
])('%s excludes under %j', (name, restrictions) => {
  expect(getExclusion({ ingredients: [buildIngredient(name)] }, restrictions)).toBe('restricted');
});

test.each([
  ['vegan', 'vegetarian', null],
  ['vegan', 'pescatarian', null],
  ['vegetarian', 'pescatarian', null],
  ['vegetarian', 'vegan', 'restricted'],
  ['pescatarian', 'vegetarian', 'restricted'],
])('a %s recipe for a %s gives %s', (tag, diet, expected) => {
  expect(getExclusion({ tags: [tag] }, { diets: [diet] })).toBe(expected);
});

test("an allergen in the note of an own recipe's ingredient excludes", () => {
  const ingredients = [buildIngredient('rice', 100, 'g', { note: 'tossed with peanuts' })];
  expect(getExclusion({ sourceId: 'user', ingredients }, PEANUT_ALLERGY)).toBe('restricted');
});

describe('an own recipe with an unrecognized ingredient', () => {
  const ownRecipe = { sourceId: 'user', ingredients: [buildIngredient('zorbly')] };

  test('is withheld from a user with a restriction', () => {
    expect(getExclusion(ownRecipe, PEANUT_ALLERGY)).toBe('unconfirmed');
  });

  test('is allowed once the ingredient is confirmed', () => {
    const confirmedRecipe = { ...ownRecipe, confirmedIngredientNames: ['zorbly'] };
    expect(getExclusion(confirmedRecipe, PEANUT_ALLERGY)).toBeNull();
  });

  test('is allowed for a user without restrictions', () => {
    expect(getExclusion(ownRecipe, {})).toBeNull();
  });
});
