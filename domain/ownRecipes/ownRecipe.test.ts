import { buildRestrictions } from '../../test-utils/matching';
import { parseRecipeText } from '../recipeImport';
import { createExclusionCheck } from '../recipes/exclusions';
import { createOwnRecipe, getDraftIngredients } from './ownRecipe';
import { recipeFormSchema, toImportedFormValues, toStoredFormValues } from './recipeForm';

const NOW = '2026-03-10T12:00:00.000Z';

function buildValues(line = '200 g rice') {
  return toImportedFormValues(
    parseRecipeText(`Bean soup\nServes 2\nTime: 20 min\nIngredients\n${line}\nMethod\nCook it.`),
  );
}

function buildOwnRecipe(line, isConfirmed = false) {
  const draft = recipeFormSchema.parse(buildValues(line));
  const ingredients = draft.ingredients.map(ingredient => ({ ...ingredient, isConfirmed }));
  return createOwnRecipe({ ...draft, ingredients }, 'own', NOW);
}

const getExclusion = (recipe, restrictions) =>
  createExclusionCheck(buildRestrictions(restrictions))(recipe);

test('allergens and diets are derived from the ingredients', () => {
  const { allergens, tags } = buildOwnRecipe('50 g butter');
  expect(allergens).toEqual(['milk']);
  expect([tags.includes('vegetarian'), tags.includes('vegan')]).toEqual([true, false]);
});

test.each([
  ['2 tbsp sunflower or peanut oil', { allergens: ['peanut'] }],
  ['100 g chocolate with hazelnuts', { allergens: ['tree_nut'] }],
  ['1 l vegetable or chicken stock', { diets: ['vegetarian'] }],
  ['200 g rice, fried with onion', { intolerances: ['alliums'] }],
])('the food in the note of "%s" excludes the recipe', (line, restrictions) => {
  expect(getExclusion(buildOwnRecipe(line), restrictions)).toBe('restricted');
});

test('an unknown ingredient withholds the recipe until it is confirmed', () => {
  expect(getExclusion(buildOwnRecipe('1 tsp house blend'), { diets: ['vegan'] })).toBe(
    'unconfirmed',
  );
  expect(getExclusion(buildOwnRecipe('1 tsp house blend', true), { diets: ['vegan'] })).toBeNull();
});

test('confirming does not hide an allergen that the name reveals', () => {
  expect(
    getExclusion(buildOwnRecipe('1 tsp house peanut blend', true), { allergens: ['peanut'] }),
  ).toBe('restricted');
});

test('a confirmation is kept for the next edit', () => {
  expect(getDraftIngredients(buildOwnRecipe('1 tsp house blend', true))).toMatchObject([
    { isConfirmed: true },
  ]);
});

test('saving an unedited recipe changes nothing', () => {
  const recipe = buildOwnRecipe('1 lb beef, diced');
  expect(createOwnRecipe(recipeFormSchema.parse(toStoredFormValues(recipe)), 'own', NOW)).toEqual(
    recipe,
  );
});

test('the picture follows the title', () => {
  expect(buildOwnRecipe().artwork).toBe('soup-bowl');
});

test.each([
  ['title', ' '],
  ['baseServings', ''],
  ['baseServings', '2.5'],
  ['totalMinutes', '0'],
  ['totalMinutes', 'soon'],
  ['steps', []],
  ['ingredients', []],
  ['ingredients', buildValues('100000 g rice').ingredients],
])('%s of %j is refused', (name, value) => {
  const { error } = recipeFormSchema.safeParse({ ...buildValues(), [name]: value });
  expect(error.issues[0].path).toEqual([name]);
});
