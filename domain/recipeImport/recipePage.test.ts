import fc from 'fast-check';
import { parseRecipePage } from '.';
import { buildPage, buildRecipePage } from '../../test-utils/recipeSources';

const MINIMAL_JSON = '{"@type":"Recipe","name":"Toast","recipeIngredient":["bread"]}';

const parseFields = fields => parseRecipePage(buildRecipePage(fields));

test('a page gives its title, servings, time, cuisine, ingredients and steps', () => {
  const recipe = parseFields();
  expect(recipe).toMatchObject({
    title: 'Chickpea and spinach curry',
    baseServings: 4,
    totalMinutes: 35,
    cuisine: 'Indian',
  });
  expect([recipe.ingredients.length, recipe.steps.length]).toEqual([6, 3]);
});

test.each([
  ['in a graph', `{"@graph":[{"@type":"WebSite"},${MINIMAL_JSON}]}`],
  ['in a list', `[${MINIMAL_JSON}]`],
  ['with several types', MINIMAL_JSON.replace('"Recipe"', '["Article","Recipe"]')],
  ['after a teaser without ingredients', `[{"@type":"Recipe","name":"Other"},${MINIMAL_JSON}]`],
  ['in a CDATA wrapper', `//<![CDATA[\n${MINIMAL_JSON}\n//]]>`],
  ['with a trailing comma', MINIMAL_JSON.replace(']', ',]')],
  ['with a raw line break', MINIMAL_JSON.replace('Toast', 'Toast\n')],
])('a recipe is found %s', (_, jsonLd) => {
  expect(parseRecipePage(buildPage(jsonLd)).title).toBe('Toast');
});

test.each([
  ['no JSON-LD', '<h1>Recipe</h1>'],
  ['another type', buildPage('{"@type":"Article","name":"A recipe for success"}')],
  ['truncated JSON', buildPage(MINIMAL_JSON.slice(0, 30))],
])('a page with %s has no recipe', (_, html) => {
  expect(parseRecipePage(html)).toBeNull();
});

test('tags and doubly escaped entities become plain text', () => {
  expect(parseFields({ name: '<b>Mac</b> &amp;amp; cheese&#8217;s' }).title).toBe('Mac & cheese’s');
});

test.each([
  [{ totalTime: 'P0DT1H15M' }, 75],
  [{ totalTime: '1 hour 15 mins' }, 75],
  [{ totalTime: 'PT0M', prepTime: 'PT10M', cookTime: 'PT20M' }, 30],
  [{ totalTime: 'PT' }, null],
])('the time of %j is %s', (fields, minutes) => {
  expect(parseFields(fields).totalMinutes).toBe(minutes);
});

test.each([
  [6, 6],
  ['Serves 4-6', 4],
  [['1 loaf', '8 servings'], 8],
  ['2 dozen', 24],
  [null, null],
])('a yield of %j serves %s', (recipeYield, servings) => {
  expect(parseFields({ recipeYield }).baseServings).toBe(servings);
});

test.each([
  [
    'sections',
    [
      {
        '@type': 'HowToSection',
        name: 'Base',
        itemListElement: [{ text: 'Mix it.' }, { name: 'Bake it.' }],
      },
    ],
  ],
  ['an HTML list', '<ol><li>Mix it.</li><li>Bake it.</li></ol>'],
  ['one numbered paragraph', '1. Mix it. 2. Bake it.'],
])('steps are read from %s', (_, recipeInstructions) => {
  expect(parseFields({ recipeInstructions }).steps).toEqual(['Mix it.', 'Bake it.']);
});

test('a photo is taken only over https', () => {
  expect(parseFields({ image: [{ url: 'https://food.example/a.jpg' }] }).imageUrl).toBe(
    'https://food.example/a.jpg',
  );
  expect(parseFields({ image: 'http://food.example/a.jpg' }).imageUrl).toBeNull();
});

test('no JSON value in any field makes the parser throw', () => {
  const field = fc.constantFrom(
    'name',
    'image',
    'totalTime',
    'recipeYield',
    'recipeInstructions',
    'recipeIngredient',
  );
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      expect(() => parseFields({ [name]: value })).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
