import { MATCH_DATE } from '../../test-utils/matching';
import { createIdSequence } from '../../test-utils/planning';
import { sumNeeds } from './amounts';
import { addNeeds, markPurchased, toggleEntry } from './listEdits';
import { buildShoppingView } from './listView';
import { parseTypedEntries, toReviewLines, toTypedNeed } from './parsedLines';

const createId = createIdSequence();

function typeEntries(text, entries = []) {
  const { lines } = parseTypedEntries(text, { today: MATCH_DATE });
  return addNeeds(entries, lines.map(toTypedNeed), createId);
}

test.each([
  ['milk', { amounts: [], packCount: 0 }],
  ['2 bags of rice', { amounts: [], packCount: 2 }],
  ['200 ml milk, 1 l Milk', { amounts: [{ quantity: 1.2, unit: 'l' }], packCount: 0 }],
  ['1 courgette, 2 zucchini', { amounts: [{ quantity: 3, unit: 'pcs' }], packCount: 0 }],
  ['½ lemon', { amounts: [{ quantity: 1, unit: 'pcs' }], packCount: 0 }],
  [
    '3 tomatoes, 500 g tomatoes',
    {
      amounts: [
        { quantity: 500, unit: 'g' },
        { quantity: 3, unit: 'pcs' },
      ],
      packCount: 0,
    },
  ],
])('"%s" is one entry with its total', (text, expected) => {
  expect(typeEntries(text).map(({ needs }) => sumNeeds(needs))).toEqual([expected]);
});

test.each([
  ['blank text', '  ', 'Type what to buy'],
  ['a zero amount', 'bread, 0 apples', 'Check “Apples”'],
  ['more than 200 lines', 'milk, '.repeat(201), 'up to 200'],
])('refuses %s', (_description, text, expected) => {
  expect(parseTypedEntries(text, { today: MATCH_DATE }).error).toContain(expected);
});

test('groups entries by category and sorts them by name', () => {
  const { groups } = buildShoppingView(typeEntries('milk, spinach, candles, apples'));
  expect(
    groups.map(({ category, entries }) => [category, ...entries.map(({ name }) => name)]),
  ).toEqual([
    ['produce', 'Apples', 'Spinach'],
    ['dairy', 'Milk'],
    ['other', 'Candles'],
  ]);
});

test('an unticked entry merges with a newer one of the same food', () => {
  const [eggs] = typeEntries('6 eggs');
  const entries = toggleEntry(typeEntries('4 eggs', toggleEntry([eggs], eggs.id)), eggs.id);
  expect(entries.map(({ needs }) => sumNeeds(needs).amounts)).toEqual([
    [{ quantity: 10, unit: 'pcs' }],
  ]);
});

test('a purchase ticks the foods that it covers and no others', () => {
  const entries = markPurchased(typeEntries('rice, cheddar, milk'), [
    'Basmati rice',
    'Cheese',
    'Coconut milk',
  ]);
  expect(entries.map(({ status }) => status)).toEqual(['stocked', 'needed', 'needed']);
});

test.each([
  ['500 g rice', { quantity: 500, unit: 'g', isPackCount: false }],
  ['rice', { quantity: 1, unit: 'pcs', isPackCount: true }],
  ['2 tsp cumin', { quantity: 1, unit: 'pcs', isPackCount: true }],
])('"%s" goes to the review as %j', (text, expected) => {
  expect(typeEntries(text).flatMap(toReviewLines)).toMatchObject([expected]);
});

test('a household good goes to the review as not food', () => {
  expect(typeEntries('toilet roll').flatMap(toReviewLines)).toMatchObject([{ isFood: false }]);
});
