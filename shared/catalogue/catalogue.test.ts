import { DRAWN_ARTWORK_NAMES, NOTO_ARTWORK_NAMES } from '../artwork.ts';
import { CUISINES, MEAL_TYPES, SEASONS } from '../enums.ts';
import { coversIngredient, findFood, isStaple } from '../foods/index.ts';
import { getUnitKind, toBaseQuantity } from '../units.ts';
import { recipes } from './index.ts';

const lines = recipes.flatMap(recipe => recipe.ingredients.map(line => ({ ...line, recipe })));
const measuredLines = lines.filter(line => line.quantity !== null);

const listFailingRecipes = isValid =>
  recipes.filter(recipe => !isValid(recipe)).map(recipe => recipe.id);
const formatLine = line => `${line.recipe.id}: ${line.name}`;
const findDuplicates = values => values.filter((value, index) => values.indexOf(value) !== index);
const countRecipes = predicate => recipes.filter(predicate).length;
const getRequiredLines = recipe =>
  recipe.ingredients.filter(line => !line.optional && !isStaple(line.name));
const getAmountPerServing = line =>
  toBaseQuantity(line.quantity, line.unit) / line.recipe.baseServings;
const isIntegerBetween = (value, min, max) =>
  Number.isInteger(value) && value >= min && value <= max;

describe('every recipe', () => {
  const artworkNames = [...NOTO_ARTWORK_NAMES, ...DRAWN_ARTWORK_NAMES];

  it.each([
    ['a slug as its id', recipe => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(recipe.id)],
    ['a title of at most 50 characters', recipe => /^[A-Z].{2,49}$/.test(recipe.title)],
    ['5 to 480 total minutes', recipe => isIntegerBetween(recipe.totalMinutes, 5, 480)],
    ['1 to 12 base servings', recipe => isIntegerBetween(recipe.baseServings, 1, 12)],
    ['a season', recipe => recipe.seasons.length > 0],
    ['existing artwork', recipe => artworkNames.includes(recipe.artwork)],
    ['a required ingredient that is no staple', recipe => getRequiredLines(recipe).length > 0],
    ['2 to 8 steps', recipe => isIntegerBetween(recipe.steps.length, 2, 8)],
  ])('has %s', (_, isValid) => {
    expect(listFailingRecipes(isValid)).toEqual([]);
  });

  it('has a unique id', () => {
    expect(findDuplicates(recipes.map(recipe => recipe.id))).toEqual([]);
  });

  it('has a unique title', () => {
    expect(findDuplicates(recipes.map(recipe => recipe.title.toLowerCase()))).toEqual([]);
  });

  it('shares at most one step with any other recipe', () => {
    const hasCopiedSteps = recipe =>
      recipes.some(
        other =>
          other !== recipe && other.steps.filter(step => recipe.steps.includes(step)).length > 1,
      );
    expect(listFailingRecipes(recipe => !hasCopiedSteps(recipe))).toEqual([]);
  });
});

describe('every ingredient', () => {
  it('is a known food', () => {
    expect(lines.filter(line => !findFood(line.name)).map(formatLine)).toEqual([]);
  });

  it('appears once in its recipe', () => {
    expect(findDuplicates(lines.map(line => `${line.recipe.id}: ${line.normalizedName}`))).toEqual(
      [],
    );
  });

  it('has an amount unless it is a staple', () => {
    const invalidLines = lines.filter(line => !(line.quantity > 0) && !isStaple(line.name));
    expect(invalidLines.map(formatLine)).toEqual([]);
  });

  it('can be deducted from a typical pack of its food, unless it is a staple', () => {
    const invalidLines = measuredLines.filter(
      ({ name, unit }) =>
        !isStaple(name) && getUnitKind(unit) !== getUnitKind(findFood(name).packSize.unit),
    );
    expect(invalidLines.map(formatLine)).toEqual([]);
  });

  it('stays under the limit per serving for its unit', () => {
    const maxBaseQuantityByUnit = { g: 400, ml: 450, pcs: 3, tbsp: 40, tsp: 10 };
    const invalidLines = measuredLines.filter(
      line => !(getAmountPerServing(line) <= maxBaseQuantityByUnit[line.unit]),
    );
    expect(invalidLines.map(formatLine)).toEqual([]);
  });

  it.each([
    ['pasta', 20, 110],
    ['noodles', 60, 110],
    ['rice', 5, 100],
    ['lentils', 40, 80],
    ['potatoes', 60, 300],
    ['chicken', 90, 400],
    ['ground meat', 50, 160],
    ['fish', 40, 180],
    ['cheese', 5, 90],
    ['butter', 2, 25],
    ['sugar', 1, 30],
    ['garlic', 1, 15],
    ['soy sauce', 2, 25],
    ['salt', 0, 1],
  ])('that is %s has %d to %d g or ml per serving', (foodName, min, max) => {
    const invalidLines = measuredLines
      .filter(line => coversIngredient(line.name, foodName))
      .filter(line => getAmountPerServing(line) < min || getAmountPerServing(line) > max);
    expect(invalidLines.map(formatLine)).toEqual([]);
  });
});

describe('the catalogue', () => {
  it.each([
    [300, 'recipes', () => true],
    [60, 'recipes within 15 minutes', recipe => recipe.totalMinutes <= 15],
    [170, 'recipes within 30 minutes', recipe => recipe.totalMinutes <= 30],
    [100, 'vegetarian recipes', recipe => recipe.tags.includes('vegetarian')],
    [50, 'vegan recipes', recipe => recipe.tags.includes('vegan')],
    [100, 'gluten-free recipes', recipe => recipe.tags.includes('gluten_free')],
    [40, 'batch recipes', recipe => recipe.isBatchFriendly],
    [5, 'recipes with peanuts', recipe => recipe.allergens.includes('peanut')],
  ])('has at least %d %s', (minCount, _, predicate) => {
    expect(countRecipes(predicate)).toBeGreaterThanOrEqual(minCount);
  });

  it.each(CUISINES)('has at least 10 %s recipes', cuisine => {
    expect(countRecipes(recipe => recipe.cuisine === cuisine)).toBeGreaterThanOrEqual(10);
  });

  it.each(MEAL_TYPES)('has at least 20 %s recipes', mealType => {
    expect(countRecipes(recipe => recipe.mealType === mealType)).toBeGreaterThanOrEqual(20);
  });

  it.each(SEASONS)('has at least 20 recipes meant for %s', season => {
    expect(countRecipes(recipe => recipe.seasons.includes(season))).toBeGreaterThanOrEqual(20);
  });

  it.each([
    'bread',
    'milk',
    'salad greens',
    'fresh herbs',
    'bananas',
    'potatoes',
    'yogurt',
    'ground meat',
  ])('has at least 8 recipes that use up %s', foodName => {
    const requiresFood = recipe =>
      getRequiredLines(recipe).some(line => coversIngredient(line.name, foodName));
    expect(countRecipes(requiresFood)).toBeGreaterThanOrEqual(8);
  });

  it('requires four or more foods besides staples in most recipes', () => {
    expect(countRecipes(recipe => getRequiredLines(recipe).length >= 4)).toBeGreaterThan(
      recipes.length / 2,
    );
  });
});

describe('a built recipe', () => {
  const findRecipe = id => recipes.find(recipe => recipe.id === id);

  it('takes its cuisine and meal type from its file', () => {
    expect(findRecipe('egg-fried-rice')).toMatchObject({ cuisine: 'Chinese', mealType: 'dinner' });
  });

  it('suits all seasons when its definition names none', () => {
    expect(findRecipe('egg-fried-rice').seasons).toEqual(['all']);
  });

  it('keeps the authored ingredient name beside the normalized one', () => {
    expect(findRecipe('ratatouille').ingredients).toContainEqual(
      expect.objectContaining({ name: 'courgettes', normalizedName: 'zucchini' }),
    );
  });

  it('declares the allergen of an optional ingredient', () => {
    expect(findRecipe('pork-lettuce-cups').allergens).toContain('peanut');
  });
});
