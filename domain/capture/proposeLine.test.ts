import fc from 'fast-check';
import { addDays } from '../../shared/dates';
import { findFood } from '../../shared/foods';
import { buildParsedLine } from '../../test-utils/captures';
import { foodNameSchema, isQuantityInRange } from '../inventory/fieldSchemas';
import { proposeLine } from './proposeLine';
import { isAmountEstimated } from './reviewLine';

const PURCHASED_AT = '2026-05-10';
const ONE_PACK = { quantity: 1, unit: 'pcs', isPackCount: true };

function proposeTestLine(overrides) {
  return proposeLine(buildParsedLine(overrides), PURCHASED_AT);
}

test.each([
  [{ confidence: 0.6 }, true, null],
  [{ confidence: 0.59 }, false, 'not_sure'],
  [{ isFood: false }, false, 'not_food'],
])('a line with %j has isIncluded %s and doubt %s', (overrides, isIncluded, doubt) => {
  expect(proposeTestLine(overrides)).toMatchObject({ isIncluded, doubt });
});

test('the lexicon proposes the category, the location and an estimated date', () => {
  expect(proposeTestLine({ name: 'Spinach' }).draft).toMatchObject({
    category: 'produce',
    location: 'fridge',
    useBy: addDays(PURCHASED_AT, findFood('spinach').shelfLifeDays.fridge),
    isUseByEstimated: true,
  });
});

test('a stated location and date override the lexicon', () => {
  expect(
    proposeTestLine({ name: 'Spinach', location: 'freezer', useBy: '2026-06-01' }).draft,
  ).toMatchObject({ location: 'freezer', useBy: '2026-06-01', isUseByEstimated: false });
});

test('packs of an unstated size become an estimate from the typical pack', () => {
  const { quantity, unit } = findFood('rice').packSize;

  const line = proposeTestLine({ ...ONE_PACK, quantity: 2 });

  expect(line.draft).toMatchObject({ quantity: 2 * quantity, unit });
  expect(isAmountEstimated(line)).toBe(true);
});

test('a carton of eggs is about twelve', () => {
  expect(proposeTestLine({ ...ONE_PACK, name: 'Eggs' }).draft).toMatchObject({
    quantity: 12,
    unit: 'pcs',
  });
});

test('a stated count of eggs is not multiplied', () => {
  expect(proposeTestLine({ name: 'Eggs', quantity: 6, unit: 'pcs' }).draft.quantity).toBe(6);
});

test('a pack of an unknown food stays one piece and is no estimate', () => {
  const line = proposeTestLine({ ...ONE_PACK, name: 'Xyzzy' });

  expect(line.draft).toMatchObject({ quantity: 1, unit: 'pcs' });
  expect(isAmountEstimated(line)).toBe(false);
});

test.each([
  [{ name: 'x'.repeat(61) }, { name: 'x'.repeat(60) }],
  [{ name: '  ' }, { name: 'Unnamed item' }],
  [{ quantity: 100_000 }, { quantity: 1, unit: 'pcs' }],
  [{ quantity: 0.001 }, { quantity: 1, unit: 'pcs' }],
  [{ price: -0.5 }, { pricePaid: null }],
  [{ price: 1e9 }, { pricePaid: null }],
])('an invalid value in %j is replaced and the line starts unchecked', (overrides, draft) => {
  expect(proposeTestLine(overrides)).toMatchObject({ draft, isIncluded: false });
});

test('any parsed line gives a valid item', () => {
  const lines = fc.record({
    name: fc.oneof(fc.string({ maxLength: 100, size: 'max' }), fc.constantFrom('Rice', 'Milk')),
    quantity: fc.oneof(fc.double(), fc.integer({ min: 1, max: 100_000 })),
    unit: fc.constantFrom('pcs', 'g', 'l'),
    isPackCount: fc.boolean(),
    price: fc.option(fc.double()),
  });
  fc.assert(
    fc.property(lines, overrides => {
      const { name, quantity, pricePaid } = proposeTestLine(overrides).draft;
      expect(foodNameSchema.parse(name)).toBe(name);
      expect(isQuantityInRange(quantity)).toBe(true);
      expect(pricePaid ?? 0).toBeGreaterThanOrEqual(0);
    }),
  );
});

test.each([
  ['Garlic', { quantity: 50, unit: 'g' }],
  ['Sourdough bread', { quantity: 700, unit: 'g' }],
  ['Cumin', { quantity: 20, unit: 'tsp' }],
])('a pack of %s is proposed in the unit kind that recipes use', (name, amount) => {
  expect(proposeTestLine({ ...ONE_PACK, name }).draft).toMatchObject(amount);
});
