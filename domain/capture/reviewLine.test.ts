import { addDays } from '../../shared/dates';
import { findFood } from '../../shared/foods';
import { buildParsedLine } from '../../test-utils/captures';
import { proposeLine } from './proposeLine';
import { sumLinePrices } from './review';
import { applyInclusion, applyLineEdit, applyPurchaseDate, isAmountEstimated } from './reviewLine';

const PURCHASED_AT = '2026-05-10';
const ONE_PACK = { quantity: 1, unit: 'pcs', isPackCount: true };

function buildLine(overrides) {
  return proposeLine(buildParsedLine(overrides), PURCHASED_AT);
}

test('checking a doubtful line ends the doubt', () => {
  expect(applyInclusion(buildLine({ confidence: 0.2 }), true)).toMatchObject({
    isIncluded: true,
    doubt: null,
  });
});

test('an edited amount is no longer an estimate', () => {
  const line = buildLine(ONE_PACK);

  const editedLine = applyLineEdit(line, { ...line.draft, quantity: 750, unit: 'g' });

  expect(editedLine.draft.quantity).toBe(750);
  expect(isAmountEstimated(editedLine)).toBe(false);
});

test('naming an unknown pack proposes the typical pack of that food', () => {
  const line = buildLine({ ...ONE_PACK, name: 'Xyzzy' });

  expect(applyLineEdit(line, { ...line.draft, name: 'Butter' }).draft).toMatchObject(
    findFood('butter').packSize,
  );
});

test('an estimated use-by date follows the purchase date', () => {
  const line = buildLine({ name: 'Spinach' });

  expect(applyPurchaseDate(line, addDays(PURCHASED_AT, -2)).draft.useBy).toBe(
    addDays(line.draft.useBy, -2),
  );
});

test('a stated use-by date does not follow the purchase date', () => {
  const line = buildLine({ useBy: '2026-06-01' });

  expect(applyPurchaseDate(line, '2026-05-01').draft.useBy).toBe('2026-06-01');
});

test('the sum counts unchecked lines and refunds', () => {
  const lines = [{ price: 2.5 }, { price: 0.1, isFood: false }, { price: -0.25 }, { price: null }];

  expect(sumLinePrices(lines.map(buildLine))).toBe(235);
});
