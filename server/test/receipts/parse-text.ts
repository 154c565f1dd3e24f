import type { ParsedLine, ParsedReceipt } from '../../../shared/parsedLine.js';
import { parseRows } from '../../src/receipts/pipeline/parse-rows.js';

export const TODAY = '2026-06-20';

/** Parses rows that were recognized with full confidence. */
export function parseText(...rows: string[]): ParsedReceipt {
  return parseRows(
    rows.map(text => ({ text, confidence: 1 })),
    TODAY,
  );
}

/** Parses a receipt that holds one product. */
export function parseProduct(description: string): ParsedLine | undefined {
  return parseText(`${description}  2.49`, 'TOTAL  2.49').lines[0];
}

export function getPrices(receipt: ParsedReceipt): (number | null)[] {
  return receipt.lines.map(line => line.price);
}
