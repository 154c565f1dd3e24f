import { addAvoidedFoods, splitFoodNames } from './avoidedFoods';

test.each([
  ['  Olives ', ['Olives']],
  ['olives, leeks and celery', ['olives', 'leeks', 'celery']],
  ['olives, leeks, and celery', ['olives', 'leeks', 'celery']],
  ['toad and hole', ['toad and hole']],
  [' , ;', []],
])('%j names %j', (text, expectedNames) => {
  expect(splitFoodNames(text)).toEqual(expectedNames);
});

test('a food is not added again under another name', () => {
  expect(addAvoidedFoods(['Courgettes'], ['zucchini', 'olives'])).toEqual(['Courgettes', 'olives']);
});
