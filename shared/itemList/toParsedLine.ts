import pluralize from 'pluralize';
import { capitalize } from '../capitalize.ts';
import { findFood } from '../foods/index.ts';
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '../limits.ts';
import type { ParsedLine } from '../parsedLine.ts';
import { convertAmount, fromBaseQuantity, toAmount, toBaseQuantity } from '../units.ts';
import { isHouseholdGood } from './householdGoods.ts';
import type { StatedItem } from './items.ts';
import type { StatedAmount } from './readAmount.ts';
import type { StatedPrice } from './readPrice.ts';

const KNOWN_FOOD_CONFIDENCE = 1;
const UNKNOWN_FOOD_CONFIDENCE = 0.7;
/** For a doubtful item, or one with a value that is out of range or unreadable: it starts unchecked. */
const DOUBTFUL_CONFIDENCE = 0.3;

const CAN = /\b(cans?|tins?)\b/i;

/** "Two tins of tomatoes" are canned tomatoes, which keep for years and not for a week. */
function readName(row: string, { name, start, end }: StatedItem): string {
  const writtenName = row
    .slice(name.start, name.end)
    .replace(/\s+/g, ' ')
    // A name ends with a word, so its closing bracket lies outside it.
    .replace(/\([^)]*$/, '$&)');
  if (!CAN.test(`${row.slice(start, name.start)} ${row.slice(name.end, end)}`)) return writtenName;
  const cannedName = `canned ${writtenName}`;
  const cannedFood = findFood(cannedName);
  return cannedFood && cannedFood !== findFood(writtenName) ? cannedName : writtenName;
}

function toSentenceCase(name: string): string {
  return capitalize(name.toLowerCase());
}

/** A bare number counts packs of a food that has no pieces: "2 milk", but not "2 carrots". */
function isPackCount(name: string, amount: StatedAmount | undefined): boolean {
  if (!amount) return true;
  if (amount.unit !== null) return false;
  if (amount.hasContainer) return true;
  const food = findFood(name);
  if (!food || food.unit === 'pcs') return false;
  if (['produce', 'meat', 'fish'].includes(food.category)) {
    return pluralize.singular(name) === name && pluralize.singular(food.name) === food.name;
  }
  return true;
}

/** Returns how many times `price` was paid, or null when `amount` is not of its unit's kind. */
function getPriceMultiplier({ per }: StatedPrice, amount: StatedAmount | undefined): number | null {
  if (per === null) return 1;
  if (per === 'item') return amount?.unit === null ? amount.quantity : (amount?.packCount ?? 1);
  if (!amount) return null;
  const pricedAmount = toAmount(per.factor, per.unit);
  const quantity = convertAmount(
    toAmount(amount.quantity, amount.unit ?? 'pcs'),
    pricedAmount.unit,
  );
  return quantity === null ? null : quantity / pricedAmount.quantity;
}

function getLineTotal({ price, amount }: StatedItem): number | null {
  const multiplier = price ? getPriceMultiplier(price, amount) : null;
  return price && multiplier !== null ? Math.round(price.value * multiplier * 100) / 100 : null;
}

export function toParsedLine(row: string, item: StatedItem, region?: string): ParsedLine {
  const name = toSentenceCase(readName(row, item));
  const { quantity, unit } = toAmount(
    item.amount?.quantity ?? 1,
    item.amount?.unit ?? 'pcs',
    region,
  );
  const price = getLineTotal(item);

  const isQuantityValid = quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY;
  const isPriceValid = price === null || price <= MAX_PRICE;
  const isValid =
    isQuantityValid && isPriceValid && name.length <= MAX_NAME_LENGTH && item.useBy !== null;
  const nameConfidence = item.name.hasFood ? KNOWN_FOOD_CONFIDENCE : UNKNOWN_FOOD_CONFIDENCE;

  return {
    rawText: row.slice(item.start, item.end),
    name: name.slice(0, MAX_NAME_LENGTH).trim(),
    quantity: isQuantityValid ? fromBaseQuantity(toBaseQuantity(quantity, unit), unit) : 1,
    unit,
    isPackCount: isPackCount(name, item.amount),
    price: isPriceValid ? price : null,
    discount: 0,
    confidence: isValid && !item.isDoubtful ? nameConfidence : DOUBTFUL_CONFIDENCE,
    isFood: !isHouseholdGood(name),
    location: item.location ?? null,
    useBy: item.useBy ?? null,
  };
}
