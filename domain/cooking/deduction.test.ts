import fc from 'fast-check';
import { toBaseQuantity } from '../../shared/units';
import { buildStock } from '../../test-utils/matching';
import { deductFromItem, deductFromStock, revertChange, sumSavings } from './deduction';

const inGrams = quantity => ({ quantity, unit: 'g' });

/** Deducts each amount in turn until the item is used up. */
function deductRepeatedly(item, amounts) {
  const changes = [];
  let remainingItem = item;
  for (const amount of amounts) {
    if (remainingItem === null) break;
    changes.push(deductFromItem(remainingItem, amount));
    remainingItem = changes.at(-1).nextItem;
  }
  return { changes, remainingItem };
}

const pricedItem = fc
  .tuple(fc.integer({ min: 1, max: 500 }), fc.integer({ min: 0, max: 5000 }))
  .map(([hundredths, pricePaid]) => buildStock('rice', hundredths / 100, 'kg', { pricePaid }));
const gramAmounts = fc.array(
  fc.integer({ min: 1, max: 90_000 }).map(hundredths => inGrams(hundredths / 100)),
  { minLength: 1, maxLength: 30 },
);

describe('quantity', () => {
  test('250 g from 2 kg leaves 1.75 kg', () => {
    const { nextItem } = deductFromItem(buildStock('flour', 2, 'kg'), inGrams(250));
    expect(nextItem).toMatchObject({ quantity: 1.75, unit: 'kg', initialQuantity: 2 });
  });

  test('0.7 l and then 0.3 l use up 1 l', () => {
    const amounts = [0.7, 0.3].map(quantity => ({ quantity, unit: 'l' }));
    expect(deductRepeatedly(buildStock('milk', 1, 'l'), amounts).remainingItem).toBeNull();
  });

  test('pieces are never taken from grams', () => {
    expect(
      deductFromItem(buildStock('tomatoes', 600, 'g'), { quantity: 3, unit: 'pcs' }),
    ).toBeNull();
  });

  test.each([0, -5, NaN])('an amount of %s changes nothing', quantity => {
    expect(deductFromItem(buildStock('rice', 500, 'g'), inGrams(quantity))).toBeNull();
  });

  test('a remainder below the smallest quantity moves to the smaller unit', () => {
    const { nextItem } = deductFromItem(buildStock('rice', 1, 'kg'), inGrams(995));
    expect(nextItem).toMatchObject({ quantity: 5, unit: 'g', initialQuantity: 1000 });
  });

  test('an item that has left the stock is skipped', () => {
    expect(deductFromStock([], new Map([['deleted', inGrams(100)]]))).toEqual([]);
  });

  test('deduction conserves quantity', () => {
    fc.assert(
      fc.property(pricedItem, gramAmounts, (item, amounts) => {
        const { changes, remainingItem } = deductRepeatedly(item, amounts);
        const total = changes.reduce(
          (sum, { deduction }) => sum + toBaseQuantity(deduction.amount, deduction.unit),
          remainingItem ? toBaseQuantity(remainingItem.quantity, remainingItem.unit) : 0,
        );
        expect(total).toBeCloseTo(toBaseQuantity(item.quantity, item.unit), 6);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('value', () => {
  test('is the share of the initial quantity', () => {
    const item = buildStock('rice', 300, 'g', { initialQuantity: 1000, pricePaid: 250 });
    expect(deductFromItem(item, inGrams(200)).deduction.value).toBe(50);
  });

  test('450 g from 400 g at 6.00 uses up the item and saves 6.00', () => {
    const change = deductFromItem(buildStock('beef', 400, 'g', { pricePaid: 600 }), inGrams(450));
    expect(change).toMatchObject({ nextItem: null, deduction: { amount: 400, value: 600 } });
  });

  test('is 0 without a price', () => {
    expect(deductFromItem(buildStock('rice', 500, 'g'), inGrams(200)).deduction.value).toBe(0);
  });

  test('is capped at the part of the price that is not yet counted', () => {
    const item = buildStock('rice', 500, 'g', { pricePaid: 200, countedValue: 150 });
    expect(deductFromItem(item, inGrams(500)).deduction.value).toBe(50);
  });

  test("an item's savings never exceed its price", () => {
    fc.assert(
      fc.property(pricedItem, gramAmounts, (item, amounts) => {
        const { changes } = deductRepeatedly(item, amounts);
        expect(sumSavings(changes)).toBeLessThanOrEqual(item.pricePaid);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('reverting', () => {
  test('restores every field', () => {
    fc.assert(
      fc.property(pricedItem, gramAmounts, (item, [amount]) => {
        const change = deductFromItem(item, amount);
        expect(revertChange(change, change.nextItem ?? undefined)).toEqual(item);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('keeps an edit made since the deduction', () => {
    const change = deductFromItem(buildStock('rice', 500, 'g'), inGrams(400));
    const editedItem = { ...change.nextItem, name: 'Jasmine rice', quantity: 50 };
    expect(revertChange(change, editedItem)).toMatchObject({ name: 'Jasmine rice', quantity: 450 });
  });

  test('returns only the deducted amount of an item deleted since', () => {
    const change = deductFromItem(buildStock('rice', 500, 'g'), inGrams(400));
    expect(revertChange(change, undefined).quantity).toBe(400);
  });

  test('adds no grams to an item that is now counted in pieces', () => {
    const change = deductFromItem(buildStock('onions', 500, 'g'), inGrams(400));
    const editedItem = { ...change.nextItem, quantity: 1, unit: 'pcs' };
    expect(revertChange(change, editedItem)).toMatchObject({ quantity: 1, unit: 'pcs' });
  });
});
