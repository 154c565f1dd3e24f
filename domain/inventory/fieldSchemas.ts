import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '../../shared/limits';
import { parseNumber, type DecimalSeparator } from '../../shared/numbers';
import { toMinorUnits } from '../money';
import { collapseWhitespace } from '../whitespace';

export const QUANTITY_RANGE_MESSAGE = `Enter an amount from ${MIN_QUANTITY} to ${MAX_QUANTITY}`;

export function isQuantityInRange(quantity: number): boolean {
  return quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY;
}

export const foodNameSchema = z
  .string()
  .transform(collapseWhitespace)
  .pipe(
    z
      .string()
      .min(1, 'Enter a name')
      .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  );

/** Parses a typed price, with or without a currency sign, to minor units. Blank gives null. */
export function createPriceSchema(decimalSeparator: DecimalSeparator) {
  const priceSchema = z
    .number(`Enter a price such as 2${decimalSeparator}49`)
    .max(MAX_PRICE, `Enter a price up to ${MAX_PRICE}`)
    .transform(toMinorUnits);
  return z
    .string()
    .transform(text => text.replace(/[$£€¥₹]/g, '').trim())
    .transform(text => (text === '' ? null : (parseNumber(text, decimalSeparator) ?? NaN)))
    .pipe(priceSchema.nullable());
}
