import type { InputUnit } from '../../../../../shared/units.js';

export type RowKind =
  /** A description, with or without a price. */
  | 'item'
  /** A weight, a multiplier or a price that belongs to an item on a neighbouring row. */
  | 'detail'
  | 'discount'
  /** A reduction that the item's price usually includes already ("You saved 0.50"). */
  | 'saving'
  | 'regular_price'
  | 'void'
  | 'department'
  | 'subtotal'
  | 'total'
  | 'tax'
  | 'payment'
  | 'other';

/** How much was bought at a printed rate: "1.2 lb @ 0.99/lb" or "3 @ 4.29". */
export interface Measure {
  quantity: number;
  unit: InputUnit;
  /** The price of one `unit`, or null when it was not read. */
  rateCents: number | null;
}

export function getExpectedCents(measure: Measure | null): number | null {
  return measure?.rateCents ? Math.round(measure.quantity * measure.rateCents) : null;
}

export interface ReceiptRow {
  kind: RowKind;
  /** The row's words, without codes, flags, measure and price. */
  description: string;
  /** The article number, barcode or PLU. */
  code: string | null;
  /** The amount in the price column, without its sign. */
  cents: number | null;
  measure: Measure | null;
  /** The recognizer's confidence, from 0 to 1. */
  confidence: number;
}

/** Allows for the different ways in which tills round a quantity times a rate. */
export function isSameAmount(firstCents: number, secondCents: number): boolean {
  return Math.abs(firstCents - secondCents) <= 1;
}
