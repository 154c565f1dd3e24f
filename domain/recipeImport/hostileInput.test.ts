import fc from 'fast-check';
import { findLink, parseIngredientLine, parseRecipePage, parseRecipeText } from '.';
import { buildPage, buildRecipePage } from '../../test-utils/recipeSources';

// At this length a quadratic parser runs into Jest's timeout, and a recursive one overflows the stack.
const INPUT_LENGTH = 200_000;
const FRAGMENTS = [
  ...' \n\t([{<&,.:-/\\"1a',
  '1 ',
  'g/',
  '<b>',
  '</',
  '&amp',
  'or ',
  'step ',
  'serves 1',
  'a.',
  'Mix it. ',
];

const repeatedFragments = fc
  .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 3 })
  .map(fragments => ''.padEnd(INPUT_LENGTH, fragments.join('')));

test.each([
  ['an ingredient line', parseIngredientLine],
  ['a link', findLink],
  ['pasted ingredients', text => parseRecipeText(`Ingredients: ${text.slice(0, 20_000)}`)],
  ['pasted steps', text => parseRecipeText(`2 eggs\nMethod\n${text}x`)],
  ['a page', parseRecipePage],
  ['JSON-LD', text => parseRecipePage(buildPage(`{"@type":"Recipe","a":${text}}`))],
  [
    'the fields of a page',
    text =>
      parseRecipePage(
        buildRecipePage({
          name: text,
          totalTime: text,
          recipeYield: text,
          recipeInstructions: text,
        }),
      ),
  ],
])('long repetitive input as %s is parsed to the end', (_, parse) => {
  fc.assert(
    fc.property(repeatedFragments, text => {
      expect(() => parse(text)).not.toThrow();
    }),
    { numRuns: 15 },
  );
});

test('deeply nested JSON-LD has no recipe', () => {
  const nested = `${'{"a":'.repeat(5000)}{"@type":"Recipe"}${'}'.repeat(5000)}`;
  expect(parseRecipePage(buildPage(nested))).toBeNull();
});
