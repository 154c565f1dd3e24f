import { scaleNote } from './ingredientNote';

test.each([
  ['3 cloves, sliced', 4, '6 cloves, sliced'],
  ['3 cloves, sliced', 1, '1½ cloves, sliced'],
  ['1 can, drained', 4, '2 cans, drained'],
  ['1 can, drained', 1, '½ can, drained'],
  ['2 thick slices', 1, '1 thick slice'],
  ['½ small bunch', 8, '2 small bunches'],
  ['2 large', 4, '4 large'],
  ['1½ tbsp', 4, '3 tbsp'],
  ['half a small head, shredded', 4, '1 small head, shredded'],
  ['a quarter of a head', 1, '¼ head'],
  ['a hard one, grated', 4, 'a hard one, grated'],
  ['1/2 bunch', 4, '1 bunch'],
  ['1 1/2 packets', 4, '3 packets'],
  ['1.5 cups', 4, '3 cups'],
  ['a few sprigs', 4, 'a few sprigs'],
  ['1/2 inch pieces', 4, '1/2 inch pieces'],
  ['2 cm cubes', 4, '2 cm cubes'],
  ['finely chopped', 4, 'finely chopped'],
])('"%s" for 2, at %i servings, reads "%s"', (note, servings, expected) => {
  expect(scaleNote(note, 2, servings)).toBe(expected);
});
