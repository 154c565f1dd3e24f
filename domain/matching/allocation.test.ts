import { buildIngredient, buildStock, matchIngredients } from '../../test-utils/matching';
import { getShortfall } from './explanation';

function getStatuses(...parameters) {
  return matchIngredients(...parameters).lines.map(line => line.status);
}

describe('names', () => {
  test.each([
    ['Chilies', 'chili', 'have'],
    ['Courgette', 'zucchini', 'have'],
    ['Basmati rice', 'rice', 'have'],
    ['Zorblies', 'zorblies', 'have'],
    ['Rice', 'basmati rice', 'missing'],
    ['Coconut milk', 'milk', 'missing'],
    ['Peach', 'pear', 'missing'],
  ])('stock %s for ingredient %s gives %s', (stockName, ingredientName, expected) => {
    const statuses = getStatuses(
      [buildIngredient(ingredientName)],
      [buildStock(stockName, 1, 'g')],
    );
    expect(statuses).toEqual([expected]);
  });

  test.each(['salt', 'black pepper', 'water', 'olive oil'])('%s needs no stock', name => {
    expect(getStatuses([buildIngredient(name, 1, 'tsp')], [])).toEqual(['staple']);
  });

  test.each(['bell pepper', 'peppers', 'sesame oil', 'coconut water'])('%s needs stock', name => {
    expect(getStatuses([buildIngredient(name)], [])).toEqual(['missing']);
  });
});

describe('amounts', () => {
  test('2 kg of flour covers 250 g', () => {
    const statuses = getStatuses(
      [buildIngredient('flour', 250, 'g')],
      [buildStock('flour', 2, 'kg')],
    );
    expect(statuses).toEqual(['have']);
  });

  test('supply is summed across items', () => {
    const items = [buildStock('milk', 0.2, 'l'), buildStock('milk', 40, 'ml')];
    expect(getStatuses([buildIngredient('milk', 1, 'cup')], items)).toEqual(['have']);
  });

  test('120 g of butter is 30 g short of lines of 100 g and 50 g', () => {
    const { lines } = matchIngredients(
      [buildIngredient('butter', 100, 'g'), buildIngredient('butter', 50, 'g')],
      [buildStock('butter', 120, 'g')],
    );
    expect(lines.map(getShortfall)).toEqual([null, { quantity: 30, unit: 'g' }]);
  });

  test('demand is scaled to the servings', () => {
    const items = [buildStock('rice', 300, 'g')];
    expect(getStatuses([buildIngredient('rice', 200, 'g')], items, { servings: 4 })).toEqual([
      'short',
    ]);
  });

  test('stock of another unit kind covers, with the amount unknown', () => {
    const items = [buildStock('tomatoes', 600, 'g')];
    expect(getStatuses([buildIngredient('tomatoes', 3, 'pcs')], items)).toEqual(['checkAmount']);
  });

  test('stock of another unit kind makes up a short amount', () => {
    const items = [buildStock('tomatoes', 600, 'g'), buildStock('tomatoes', 1, 'pcs')];
    expect(getStatuses([buildIngredient('tomatoes', 3, 'pcs')], items)).toEqual(['checkAmount']);
  });

  test('an item that one line uses up does not cover a line of another unit kind', () => {
    const ingredients = [
      buildIngredient('tomatoes', 100, 'g'),
      buildIngredient('tomatoes', 2, 'pcs'),
    ];
    expect(getStatuses(ingredients, [buildStock('tomatoes', 2, 'pcs')])).toEqual([
      'missing',
      'have',
    ]);
  });

  test('the earliest use-by date is allocated first', () => {
    const laterItem = buildStock('rice', 500, 'g', { daysLeft: 20 });
    const earlierItem = buildStock('rice', 150, 'g', { daysLeft: 10 });
    const { lines } = matchIngredients(
      [buildIngredient('rice', 200, 'g')],
      [laterItem, earlierItem],
    );
    expect(lines[0].allocations).toMatchObject([
      { entry: { item: earlierItem }, baseQuantity: 150 },
      { entry: { item: laterItem }, baseQuantity: 50 },
    ]);
  });
});

describe('a general and a specific line', () => {
  const ingredients = [buildIngredient('cheese', 100, 'g'), buildIngredient('cheddar', 100, 'g')];

  test('the general line leaves the specific stock, even when that expires first', () => {
    const items = [
      buildStock('cheddar', 100, 'g', { daysLeft: 1 }),
      buildStock('cheese', 100, 'g', { daysLeft: 9 }),
    ];
    expect(getStatuses(ingredients, items)).toEqual(['have', 'have']);
  });

  test('no stock is counted for both', () => {
    expect(getStatuses(ingredients, [buildStock('cheddar', 150, 'g')])).toEqual(['short', 'have']);
  });

  test('an optional specific line leaves the stock to a required general line', () => {
    const lines = [buildIngredient('cheddar', 100, 'g', { optional: true }), ingredients[0]];
    expect(getStatuses(lines, [buildStock('cheddar', 100, 'g')])).toEqual(['missing', 'have']);
  });
});

describe('stock that does not cover', () => {
  test.each([
    ['produce', false, 'missing'],
    ['meat', true, 'missing'],
    ['fish', true, 'missing'],
    ['dairy', true, 'missing'],
    ['produce', true, 'have'],
  ])('%s past its date (estimated: %s) gives %s', (category, isUseByEstimated, expected) => {
    const item = buildStock('zorbly', 1, 'g', { daysLeft: -1, category, isUseByEstimated });
    expect(getStatuses([buildIngredient('zorbly')], [item])).toEqual([expected]);
  });

  test.each([
    ['frozen prawns', 'missing'],
    ['frozen chicken breasts', 'missing'],
    ['frozen peas', 'have'],
  ])('thawed %s past an estimate gives %s', (name, expected) => {
    const item = buildStock(name, 1, 'g', {
      daysLeft: -1,
      category: 'frozen',
      location: 'fridge',
      isUseByEstimated: true,
    });
    expect(getStatuses([buildIngredient(name)], [item])).toEqual([expected]);
  });

  test('an item still covers on its use-by date', () => {
    const item = buildStock('milk', 1, 'l', { daysLeft: 0, category: 'dairy' });
    expect(getStatuses([buildIngredient('milk')], [item])).toEqual(['have']);
  });

  test.each([
    ['egg noodles', 'noodles', { allergens: ['egg'] }],
    ['chicken stock', 'stock', { diets: ['vegan'] }],
  ])('%s does not cover %s under %j', (stockName, ingredientName, restrictions) => {
    const item = buildStock(stockName, 500, 'g');
    const { lines } = matchIngredients([buildIngredient(ingredientName)], [item], restrictions);
    expect(lines).toMatchObject([{ status: 'missing', supply: { restricted: [{ item }] } }]);
  });
});
