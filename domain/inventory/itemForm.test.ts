import fc from 'fast-check';
import { countDaysBetween } from '../../shared/dates';
import { TODAY } from '../../test-utils/fakeDevice';
import { buildDraft } from '../../test-utils/items';
import { createItemFormSchema, PROPOSED_USE_BY } from './itemForm';

function parseForm(values, storedItem = null) {
  const schema = createItemFormSchema({ today: TODAY, decimalSeparator: '.', storedItem });
  return schema.safeParse({
    name: 'Rice',
    quantity: '500',
    unit: 'g',
    category: 'grain',
    location: 'pantry',
    purchasedAt: TODAY,
    useBy: null,
    price: '',
    ...values,
  });
}

test('decimal commas are accepted in the quantity and the price', () => {
  expect(parseForm({ quantity: '1,5', price: '2,49' }).data).toMatchObject({
    quantity: 1.5,
    pricePaid: 249,
  });
});

test.each([
  ['2 x 400 g', 'pcs', 800, 'g'],
  ['2×400', 'ml', 800, 'ml'],
  ['1 1/2', 'cup', 1.5, 'cup'],
  ['2 LBS.', 'pcs', 907.184, 'g'],
  ['1', 'dozen', 12, 'pcs'],
])('%j with %s selected is %d %s', (text, selectedUnit, quantity, unit) => {
  expect(parseForm({ quantity: text, unit: selectedUnit }).data).toMatchObject({ quantity, unit });
});

test.each([
  ['name', '   '],
  ['name', 'a'.repeat(61)],
  ['quantity', '0'],
  ['quantity', '0.009'],
  ['quantity', '100000'],
  ['quantity', '-2'],
  ['quantity', '2 handfuls'],
  ['price', 'free'],
  ['price', '-1'],
])('%s %j is refused on that field', (fieldName, text) => {
  expect(parseForm({ [fieldName]: text }).error.issues.map(issue => issue.path)).toEqual([
    [fieldName],
  ]);
});

test('a price may have a currency sign', () => {
  expect(parseForm({ price: '£ 3.50' }).data.pricePaid).toBe(350);
});

test('onions get an estimate of weeks, not the produce default', () => {
  const { data } = parseForm({ name: 'Onions', category: 'produce', useBy: PROPOSED_USE_BY });

  expect(data.isUseByEstimated).toBe(true);
  expect(countDaysBetween(TODAY, data.useBy)).toBeGreaterThanOrEqual(14);
});

test('an unknown food gets no proposed date', () => {
  expect(parseForm({ name: 'Zorp', useBy: PROPOSED_USE_BY }).data).toMatchObject({
    useBy: null,
    isUseByEstimated: false,
  });
});

test('a cleared date stays cleared when another field is edited', () => {
  expect(
    parseForm({ quantity: '300', useBy: PROPOSED_USE_BY }, buildDraft()).data.useBy,
  ).toBeNull();
});

test('a thawed unknown food keeps its estimate when it is renamed', () => {
  const thawedItem = buildDraft({
    name: 'Zorp',
    location: 'fridge',
    useBy: TODAY,
    isUseByEstimated: true,
  });
  const values = { name: 'Zorbly', location: 'fridge', useBy: PROPOSED_USE_BY };

  expect(parseForm(values, thawedItem).data.useBy).toBe(TODAY);
});

test('an item that is renamed as cooked gets an estimate of days', () => {
  const dryItem = buildDraft({ name: 'Quinoa', useBy: '2028-01-01', isUseByEstimated: true });

  const { data } = parseForm({ name: 'Cooked quinoa', useBy: PROPOSED_USE_BY }, dryItem);

  expect(countDaysBetween(TODAY, data.useBy)).toBe(4);
});

test('any quantity text is refused or in range', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,/ x½gklb') });
  fc.assert(
    fc.property(texts, quantity => {
      const { data } = parseForm({ quantity });
      return data === undefined || (data.quantity >= 0.01 && data.quantity <= 99_999);
    }),
    { numRuns: 500 },
  );
});
