import { getExpectedCents } from '../classify/receipt-row.js';
import { getPaidTotal, type ReceiptItem } from './receipt-item.js';

/** Pairs of digits that worn thermal print makes alike. */
const LOOKALIKE_DIGITS = ['08', '06', '09', '38', '68', '89', '56', '17', '59', '58', '39'];

/**
 * Returns the items with the one correction that makes them add up to `subtotalCents`, or null when
 * no correction does, or several do.
 */
export function repairPrices(
  items: readonly ReceiptItem[],
  subtotalCents: number,
): ReceiptItem[] | null {
  const excessCents = getPaidTotal(items) - subtotalCents;
  for (const isPlausible of [isConfirmedByRate, hasMisreadCurrencySign, hasMisreadDigit]) {
    const [candidate, ...otherCandidates] = items.filter(item => {
      const cents = (item.cents ?? 0) - excessCents;
      return item.cents !== null && cents > item.discountCents && isPlausible(item, cents);
    });
    if (candidate && otherCandidates.length === 0) {
      return items.map(item =>
        item === candidate ? { ...item, cents: (item.cents ?? 0) - excessCents } : item,
      );
    }
  }
  return null;
}

function isConfirmedByRate(item: ReceiptItem, cents: number): boolean {
  return getExpectedCents(item.measure) === cents || item.measure?.rateCents === cents;
}

/** "£1.20" read as "21.20". */
function hasMisreadCurrencySign(item: ReceiptItem, cents: number): boolean {
  return String(item.cents).slice(1) === toDigits(cents);
}

function hasMisreadDigit(item: ReceiptItem, cents: number): boolean {
  const readDigits = toDigits(item.cents ?? 0);
  const digits = toDigits(cents);
  const differences = digits
    .split('')
    .map((digit, index) => [digit, readDigits.charAt(index)].sort().join(''))
    .filter(pair => pair.charAt(0) !== pair.charAt(1));
  return (
    digits.length === readDigits.length &&
    differences.length === 1 &&
    differences.every(pair => LOOKALIKE_DIGITS.includes(pair))
  );
}

function toDigits(cents: number): string {
  return String(cents).padStart(3, '0');
}
