import { isSameAmount } from '../classify/receipt-row.js';
import type { ReceiptItem } from './receipt-item.js';

const MAX_COUNT = 48;
/** A larger count that the price contradicts has taken in a misread "@". */
const MAX_UNCONFIRMED_COUNT = 9;

/** A price that its rate divides exactly is better evidence of the count than one small digit. */
export function correctCount(item: ReceiptItem): ReceiptItem {
  const { measure, cents } = item;
  if (measure?.unit !== 'pcs' || !measure.rateCents || !cents) return item;
  const count = Math.round(cents / measure.rateCents);
  if (count >= 1 && count <= MAX_COUNT && isSameAmount(count * measure.rateCents, cents)) {
    return { ...item, measure: { ...measure, quantity: count } };
  }
  return measure.quantity > MAX_UNCONFIRMED_COUNT ? { ...item, measure: null } : item;
}
