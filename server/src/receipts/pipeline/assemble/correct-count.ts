import type { ReceiptItem } from './receipt-item.js';

const MAX_COUNT = 48;

/** A price that its rate divides exactly is better evidence of the count than one small digit. */
export function correctCount(item: ReceiptItem): ReceiptItem {
  const { measure, cents } = item;
  if (measure?.unit !== 'pcs' || !measure.rateCents || !cents) return item;
  const count = cents / measure.rateCents;
  const isWholeCount = Number.isInteger(count) && count <= MAX_COUNT;
  return isWholeCount ? { ...item, measure: { ...measure, quantity: count } } : item;
}
