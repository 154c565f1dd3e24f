import { findExactFood } from '../foods/findExactFood.ts';
import { coversIngredient } from '../foods/index.ts';
import { splitWords } from '../foods/words.ts';
import { recipes } from './index.ts';
import { analyzeStep } from './steps.ts';

const steps = recipes.flatMap(recipe =>
  recipe.steps.map(text => ({ text, recipe, ...analyzeStep(text, recipe.ingredients) })),
);

const getSteps = recipe => steps.filter(step => step.recipe === recipe);
const listFailingSteps = isValid =>
  steps.filter(step => !isValid(step)).map(step => `${step.recipe.id}: ${step.text}`);

/** Names in the lexicon that steps use for something other than an ingredient. */
const NON_INGREDIENT_WORDS = new Set(
  [
    // Verbs and adjectives
    'bitter crisp fry green roll sandwich sprinkle sweet toast wrap',
    // What a step makes from its ingredients
    'cake cakes caramel chips croutons curry dip dough dressing gravy juice juices leftovers loaf',
    'marinade mash sandwiches sauce slaw soup syrup',
    // Listed ingredients as a group
    'fruit meat seasoning vegetables',
  ].flatMap(row => row.split(' ')),
);

/** Phrases that contain a food name and add no food. */
const NON_INGREDIENT_PHRASES = /\w+-sized|as \w+ as \w+|muffin tin|pasta water|the broth/g;

function listUnlistedFoods({ segments, recipe }) {
  const titleWords = splitWords(recipe.title);
  return segments
    .filter(segment => !segment.isIngredient)
    .flatMap(segment => segment.text.replace(NON_INGREDIENT_PHRASES, '').split(/[.,;:]/))
    .map(splitWords)
    .flatMap(words => words.flatMap((word, index) => [[word], words.slice(index, index + 2)]))
    .filter(words => findExactFood(words) && !words.every(word => titleWords.includes(word)))
    .map(words => words.join(' '))
    .filter(phrase => !NON_INGREDIENT_WORDS.has(phrase) && !coversIngredient(phrase, 'water'))
    .map(phrase => `${recipe.id}: ${phrase}`);
}

describe('the steps of every recipe', () => {
  it('mention each ingredient, apart from seasoning to taste', () => {
    const unusedLines = recipes.flatMap(recipe => {
      const usedIndexes = getSteps(recipe).flatMap(step => step.ingredientIndexes);
      return recipe.ingredients
        .filter((line, index) => line.quantity !== null && !usedIndexes.includes(index))
        .map(line => `${recipe.id}: ${line.name}`);
    });
    expect(unusedLines).toEqual([]);
  });

  it('mention no food that the ingredients lack', () => {
    expect([...new Set(steps.flatMap(listUnlistedFoods))]).toEqual([]);
  });

  it('have timers that fit in the total time, with "Meanwhile" steps in parallel', () => {
    const fitsTotalTime = recipe => {
      const timers = getSteps(recipe).filter(step => step.timerSeconds !== null);
      const sequentialSeconds = timers
        .filter(step => !step.text.startsWith('Meanwhile'))
        .reduce((sum, step) => sum + step.timerSeconds, 0);
      const longestSeconds = Math.max(sequentialSeconds, ...timers.map(step => step.timerSeconds));
      return longestSeconds <= recipe.totalMinutes * 60;
    };
    expect(recipes.filter(recipe => !fitsTotalTime(recipe)).map(recipe => recipe.id)).toEqual([]);
  });

  it.each([
    ['chicken', 74],
    ['ground meat', 71],
    ['sausages', 71],
    ['pork', 63],
    ['beef', 63],
    ['white fish', 63],
    ['salmon', 63],
  ])('give %s a core temperature of at least %d°C', (foodName, minCelsius) => {
    const isRawFood = ({ name }) => coversIngredient(name, foodName);
    const hasCoreTemperature = recipe =>
      [...recipe.steps.join(' ').matchAll(/\b(\d\d)°C/g)].some(match => match[1] >= minCelsius);

    const unsafeRecipes = recipes
      .filter(recipe => recipe.ingredients.some(isRawFood))
      .filter(recipe => !hasCoreTemperature(recipe));
    expect(unsafeRecipes.map(recipe => recipe.id)).toEqual([]);
  });
});

it('names no optional ingredient in a title', () => {
  const hasOptionalTitleFood = recipe =>
    analyzeStep(recipe.title, recipe.ingredients).ingredientIndexes.some(
      index => recipe.ingredients[index].optional,
    );
  expect(recipes.filter(hasOptionalTitleFood).map(recipe => recipe.id)).toEqual([]);
});

describe('every step', () => {
  it('fits one page of Cook Mode', () => {
    expect(listFailingSteps(step => step.text.length <= 200)).toEqual([]);
  });

  it('has at most one duration', () => {
    const countDurations = text => text.match(/\d+ (second|minute|hour)/g)?.length ?? 0;
    expect(listFailingSteps(step => countDurations(step.text) <= 1)).toEqual([]);
  });

  it('has no number but a duration or a temperature, since scaling would falsify it', () => {
    const hasAmount = text => /\d/.test(text.replace(/\d+( second| minute| hour|°[CF])/g, ''));
    expect(listFailingSteps(step => !hasAmount(step.text))).toEqual([]);
  });

  it('gives each temperature in °C and the matching °F', () => {
    const hasMatchingTemperatures = text =>
      [...text.matchAll(/(\d+)°C(?: \((\d+)°F\))?/g)].every(
        ([, celsius, fahrenheit]) => Math.abs(celsius * 1.8 + 32 - fahrenheit) <= 12,
      );
    expect(listFailingSteps(step => hasMatchingTemperatures(step.text))).toEqual([]);
  });
});
