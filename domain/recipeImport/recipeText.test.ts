import { parseRecipeText } from '.';
import { PASTED_RECIPE } from '../../test-utils/recipeSources';

const getNames = recipe => recipe.ingredients.map(({ name }) => name);

test('a recipe with headings gives every field', () => {
  const recipe = parseRecipeText(PASTED_RECIPE);
  expect(recipe).toMatchObject({
    title: 'Spinach and lemon rice',
    baseServings: 2,
    totalMinutes: 25,
  });
  expect(getNames(recipe)).toEqual(['rice', 'garlic', 'butter', 'lemon', 'spinach']);
  expect(recipe.steps).toHaveLength(3);
});

test.each([
  ['no headings', PASTED_RECIPE.replace(/Ingredients|Method/g, '')],
  ['no headings, bullets or numbers', PASTED_RECIPE.replace(/Ingredients|Method|^- |^\d\. /gm, '')],
  ['Windows line endings', `\ufeff${PASTED_RECIPE.replace(/\n/g, '\r\n')}`],
  [
    'Markdown',
    `# ${PASTED_RECIPE.replace('Ingredients', '## Ingredients').replace('Method', '**Method:**')}`,
  ],
  ['"Step 1" labels', PASTED_RECIPE.replace(/^(\d)\. /gm, 'Step $1\n')],
  ['wrapped steps', PASTED_RECIPE.replace('simmer for 12', 'simmer for\n12')],
  [
    'details on one line',
    PASTED_RECIPE.replace('\nTotal time:', ' | Prep: 10 min | Cook: 15 min | Total:'),
  ],
  [
    'only partial times',
    PASTED_RECIPE.replace('Total time: 25 minutes', 'Prep time: 10 mins\nCook time: 15 mins'),
  ],
  [
    'values under their labels',
    PASTED_RECIPE.replace('Serves ', 'Servings:\n').replace('time: ', 'time:\n'),
  ],
  [
    'a description',
    PASTED_RECIPE.replace('Serves', 'Makes a fine supper with 2 eggs on top.\nServes'),
  ],
  [
    'emoji',
    PASTED_RECIPE.replace('Serves', '🍽 Serves')
      .replace('Method', '👩‍🍳 METHOD:')
      .replace(/^(\d)\./gm, '$1️⃣'),
  ],
  [
    'a site’s controls',
    PASTED_RECIPE.replace('Ingredients', 'Ingredients\n1x 2x 3x').replace(/^- /gm, '▢\n'),
  ],
  ['amounts on rows of their own', PASTED_RECIPE.replace('- 200 g rice', '200\ng\nrice')],
  [
    'unseparated times',
    PASTED_RECIPE.replace('Total time: 25 minutes', 'Prep 10 mins Cook 15 mins'),
  ],
  ['a NUL', PASTED_RECIPE.replace('rice', 'rice\0')],
  ['a subheading', PASTED_RECIPE.replace('- Juice', 'To finish:\n- Juice')],
  ['notes', `${PASTED_RECIPE}\nNotes\nKeeps for 2 days.`],
])('the same recipe is read with %s', (_, text) => {
  expect(parseRecipeText(text)).toEqual(parseRecipeText(PASTED_RECIPE));
});

test('ingredients and steps can follow their heading on one line', () => {
  const recipe = parseRecipeText(
    'Omelette\nIngredients: 2 eggs, beaten, salt\nMethod: Heat a pan. Fry the eggs.',
  );
  expect([getNames(recipe), recipe.steps]).toEqual([
    ['eggs', 'salt'],
    ['Heat a pan.', 'Fry the eggs.'],
  ]);
});

test('a title that names a food is not an ingredient', () => {
  expect(getNames(parseRecipeText('Pancakes\n2 eggs\nflour'))).toEqual(['eggs', 'flour']);
});

test('a title that starts with a number is not an ingredient', () => {
  expect(parseRecipeText('15 minute noodles\n\n200 g noodles').title).toBe('15 minute noodles');
});

test('an unknown food at the top of a list without headings is kept', () => {
  expect(getNames(parseRecipeText('Dip\n\nHouse blend\n200 g yogurt'))).toEqual([
    'House blend',
    'yogurt',
  ]);
});

test('a bare list has no title', () => {
  expect(parseRecipeText('2 eggs\n100 g flour').title).toBe('');
});

test('a step that starts like a detail stays a step', () => {
  const { steps } = parseRecipeText(`${PASTED_RECIPE}4. Bake: 20 minutes, covered.`);
  expect(steps[3]).toBe('Bake: 20 minutes, covered.');
});

test('a link on its own line becomes the source', () => {
  expect(parseRecipeText(`${PASTED_RECIPE}\nSource: http://food.example/rice`).sourceUrl).toBe(
    'https://food.example/rice',
  );
});

test('prose has no recipe', () => {
  expect(parseRecipeText('Hello Sam,\nSee you on Friday at the station.')).toBeNull();
});
