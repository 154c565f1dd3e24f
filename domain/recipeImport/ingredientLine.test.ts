import fc from 'fast-check';
import { parseIngredientLine, parseIngredientList } from '.';
import { isStaple } from '../../shared/foods';

function parseAmount(line) {
  const { name, quantity, unit } = parseIngredientLine(line);
  return [name, quantity === null ? null : Number(quantity.toFixed(2)), unit];
}

describe('an amount is read in the ways that cooks write it', () => {
  test.each([
    ['200g rice', 'rice', 200, 'g'],
    ['1,5 kg potatoes', 'potatoes', 1.5, 'kg'],
    ['1,000 ml water', 'water', 1000, 'ml'],
    ['1½ cups milk', 'milk', 1.5, 'cup'],
    ['1-1/2 tsp. salt', 'salt', 1.5, 'tsp'],
    ['2 heaped tbsp flour', 'flour', 2, 'tbsp'],
    ['1 T sugar', 'sugar', 1, 'tbsp'],
    ['1 t sugar', 'sugar', 1, 'tsp'],
    ['half a lemon', 'lemon', 0.5, 'pcs'],
    ['half a dozen eggs', 'eggs', 6, 'pcs'],
    ['a third of a cup of honey', 'honey', 0.33, 'cup'],
    ['2–3 carrots', 'carrots', 2, 'pcs'],
    ['450g/1lb beef', 'beef', 450, 'g'],
    ['1 lb 4 oz beef', 'beef', 566.99, 'g'],
    ['1 cup plus 2 tbsp milk', 'milk', 1.13, 'cup'],
    ['Flour: 200 g', 'Flour', 200, 'g'],
    ['flour (200 g)', 'flour', 200, 'g'],
    ['eggs x2', 'eggs', 2, 'pcs'],
    ['▢ 2 eggs', 'eggs', 2, 'pcs'],
    ['salt', 'salt', null, null],
  ])('%s', (line, ...expected) => {
    expect(parseAmount(line)).toEqual(expected);
  });
});

describe('a part of a food is never counted as the whole', () => {
  test.each([
    ['3 cloves garlic', 'garlic', 9, 'g'],
    ['3 garlic cloves', 'garlic', 9, 'g'],
    ['garlic 3 cloves', 'garlic', 9, 'g'],
    ['2 slices of bread', 'bread', 80, 'g'],
    ['2 sticks butter', 'butter', 226, 'g'],
    ['1 stick butter', 'butter', 113, 'g'],
    ['4 lemon wedges', 'lemon', null, null],
    ['4 lettuce leaves', 'lettuce', null, null],
    ['5 cm piece of ginger', 'ginger', null, null],
    ['a pinch of salt', 'salt', null, null],
    ['a little oil', 'oil', null, null],
    ['1 head garlic', 'garlic', 1, 'pcs'],
  ])('%s', (line, ...expected) => {
    expect(parseAmount(line)).toEqual(expected);
  });
});

describe('packs give their total', () => {
  test.each([
    ['2 (400 g) cans chickpeas', 'chickpeas', 800, 'g'],
    ['2 x 400g tins of chickpeas', 'chickpeas', 800, 'g'],
    ['2 cans (400 g each) chickpeas', 'chickpeas', 800, 'g'],
    ['2 cans chickpeas (800 g total)', 'chickpeas', 800, 'g'],
    ['2 cans chickpeas, 300 g each', 'chickpeas', 600, 'g'],
    ['2-14 oz cans chickpeas', 'chickpeas', 793.79, 'g'],
    ['2 cans chickpeas', 'chickpeas', 800, 'g'],
    ['400 g can tomatoes', 'canned tomatoes', 400, 'g'],
    ['2 sticks (226 g) butter', 'butter', 226, 'g'],
    ['2 (150 g) salmon fillets', 'salmon fillets', 300, 'g'],
    ['2 chicken breasts (400 g)', 'chicken breasts', 400, 'g'],
    ['2 x 50 g house blend', 'house blend', 100, 'g'],
    ['1 packet tortillas', 'tortillas', null, null],
  ])('%s', (line, ...expected) => {
    expect(parseAmount(line)).toEqual(expected);
  });
});

describe('a name keeps the words that make it its food', () => {
  test.each([
    ['500 g minced beef', 'minced beef'],
    ['2 chopped tomatoes', 'tomatoes'],
    ['1 large onion finely chopped', 'onion'],
    ['2 boneless, skinless chicken breasts', 'boneless skinless chicken breasts'],
    ['500 ml chicken or vegetable stock', 'chicken stock'],
    ['4 cloves', 'cloves'],
    ['2 little gem lettuces', 'little gem lettuces'],
    ['2 strip steaks', 'strip steaks'],
    ['1 cup half and half', 'half and half'],
    ['five spice', 'five spice'],
    ['200 g 00 flour', '00 flour'],
    ['2 tbsp extra virgin olive oil', 'extra virgin olive oil'],
    ['Oil for frying', 'Oil'],
    ['To serve: rice', 'rice'],
  ])('%s', (line, name) => {
    expect(parseIngredientLine(line).name).toBe(name);
  });
});

test('of two amounts, the one in which the food is stocked is taken', () => {
  expect(parseIngredientLine('1 cup (120 g) flour')).toMatchObject({
    quantity: 120,
    note: '1 cup',
  });
});

test('the note keeps the measure, the preparation and the asides', () => {
  expect(parseIngredientLine('3 cloves garlic, crushed (or a shallot)').note).toBe(
    '3 cloves, crushed, or a shallot',
  );
});

test('the juice of a lemon asks for the lemon', () => {
  expect(parseIngredientLine('Juice of 1 lemon')).toMatchObject({
    name: 'lemon',
    quantity: 1,
    note: 'juice',
  });
});

test.each([
  'Salt & freshly ground black pepper',
  'flaky sea salt and cracked white pepper, to taste',
])('"%s" needs no stock', line => {
  expect(isStaple(parseIngredientLine(line).name)).toBe(true);
});

test('"optional" sets the flag and leaves no note', () => {
  expect(parseIngredientLine('1 chilli (optional)')).toMatchObject({ optional: true, note: null });
});

test('a list loses its bullets and subheadings', () => {
  const names = parseIngredientList('For the sauce:\n• 2 eggs\n\n- salt').map(({ name }) => name);
  expect(names).toEqual(['eggs', 'salt']);
});

test('any line gives a name, and a positive quantity with a unit or neither', () => {
  const word = fc.constantFrom(
    ...'0 1 1/0 2 ½ - x ( ) , / a of or g cans cloves cm garlic large chopped optional'.split(' '),
  );
  const line = fc.oneof(
    fc.array(word, { minLength: 1, maxLength: 12 }).map(words => words.join(' ')),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(line, text => {
      const { name, quantity, unit } = parseIngredientLine(text);
      expect(name === '').toBe(text.trim() === '');
      expect(quantity === null).toBe(unit === null);
      expect(quantity ?? 1).toBeGreaterThan(0);
    }),
    { numRuns: 2000 },
  );
});
