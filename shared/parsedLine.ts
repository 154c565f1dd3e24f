import type { CalendarDate } from './dates.ts';
import type { Location, Unit } from './enums.ts';

/** One item read from a receipt, a recording or a typed list. */
export interface ParsedLine {
  /** The printed description, or the words that the item was read from. */
  rawText: string;
  name: string;
  quantity: number;
  unit: Unit;
  /**
   * True when `quantity` counts packs of an unstated size ("MILK", "two bags of rice").
   * False when it is an amount of the food itself ("12CT", "six eggs", "500 g").
   */
  isPackCount: boolean;
  /** The line total in major currency units, after `discount`. */
  price: number | null;
  discount: number;
  /** From 0 to 1. */
  confidence: number;
  isFood: boolean;
  /** Null unless the source states it. */
  location: Location | null;
  /** Null unless the source states it. */
  useBy: CalendarDate | null;
}

export interface ParsedReceipt {
  lines: ParsedLine[];
  /** The printed amount that the line prices should add up to, in major currency units. */
  subtotal: number | null;
  purchasedAt: CalendarDate | null;
}

export interface ParsedRecording {
  transcript: string;
  lines: ParsedLine[];
}

export const MIN_INCLUDED_CONFIDENCE = 0.6;

export function isIncludedByDefault(line: Pick<ParsedLine, 'isFood' | 'confidence'>): boolean {
  return line.isFood && line.confidence >= MIN_INCLUDED_CONFIDENCE;
}
