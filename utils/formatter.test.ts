import fc from 'fast-check';
import { UNIT_SYSTEMS } from '../domain/displaySettings';
import { UNITS } from '../shared/enums';
import { createFormatter } from './formatter';

const US_LOCALE = { languageTag: 'en-US', region: 'US', currency: 'USD', decimalSeparator: '.' };
const GERMAN_LOCALE = {
  languageTag: 'de-DE',
  region: 'DE',
  currency: 'EUR',
  decimalSeparator: ',',
};
const TODAY = '2026-05-13';

test.each([
  [1750, 'g', '1.75 kg'],
  [0.25, 'kg', '250 g'],
  [125, 'g', '125 g'],
  [1, 'l', '1 L'],
  [0.33, 'cup', '⅓ cup'],
  [1.5, 'cup', '1½ cups'],
  [1.3, 'tbsp', '1¼ tbsp'],
  [0.5, 'pcs', '½ pc'],
  [12, 'pcs', '12 pcs'],
])('%d %s shows as %s in metric units', (quantity, unit, expected) => {
  expect(createFormatter(US_LOCALE, 'metric', TODAY).formatAmount({ quantity, unit })).toBe(
    expected,
  );
});

test.each([
  [453.592, 'g', '1 lb'],
  [141.748, 'g', '5 oz'],
  [160, 'g', '5.6 oz'],
  [120, 'ml', '4.1 fl oz'],
  [3785.41, 'ml', '1 gallon'],
  [2, 'tbsp', '2 tbsp'],
])('%d %s shows as %s in US units', (quantity, unit, expected) => {
  expect(createFormatter(US_LOCALE, 'us', TODAY).formatAmount({ quantity, unit })).toBe(expected);
});

test('a positive amount never shows as 0', () => {
  const amounts = fc.record({
    quantity: fc.double({ min: 0.0001, max: 99_999, noNaN: true }),
    unit: fc.constantFrom(...UNITS),
  });
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...UNIT_SYSTEMS),
      (amount, unitSystem) =>
        !createFormatter(US_LOCALE, unitSystem, TODAY).formatAmount(amount).startsWith('0 '),
    ),
  );
});

test('money follows the device locale', () => {
  expect(createFormatter(GERMAN_LOCALE, 'metric', TODAY).formatMoney(249)).toBe('2,49\u00a0€');
});

test.each([
  ['2026-05-12', 'Yesterday'],
  ['2026-05-16', 'Saturday'],
  ['2026-08-12', 'Aug 12'],
  ['2027-08-12', 'Aug 12, 2027'],
])('%s shows as %s', (date, expected) => {
  expect(createFormatter(US_LOCALE, 'metric', TODAY).formatRelativeDate(date)).toBe(expected);
});
