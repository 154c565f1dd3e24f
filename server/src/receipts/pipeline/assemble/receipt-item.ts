import type { Department } from '../classify/departments.js';
import type { Measure } from '../classify/receipt-row.js';
import { getSum } from '../statistics.js';

/** One purchase, put together from the rows that describe it. */
export interface ReceiptItem {
  /** The index of the row that holds the description. */
  rowIndex: number;
  description: string;
  /** The text of the unpriced rows that follow, which may be the rest of a wrapped description. */
  continuation: string;
  code: string | null;
  department: Department | null;
  measure: Measure | null;
  /** The printed line total. */
  cents: number | null;
  /** The amount to subtract from `cents`. */
  discountCents: number;
  /** The recognizer's confidence, from 0 to 1. */
  confidence: number;
}

export function getPaidCents(item: ReceiptItem): number {
  return (item.cents ?? 0) - item.discountCents;
}

export function getPaidTotal(items: readonly ReceiptItem[]): number {
  return getSum(items.map(getPaidCents));
}
