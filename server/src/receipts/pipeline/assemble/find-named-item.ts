import type { ReceiptRow } from '../classify/receipt-row.js';
import type { ReceiptItem } from './receipt-item.js';

const WORD_PREFIX_LENGTH = 4;

/** Returns the item that a discount or void row names by code or by words. The last one wins a tie. */
export function findNamedItem(
  row: ReceiptRow,
  items: readonly ReceiptItem[],
): ReceiptItem | undefined {
  const rowPrefixes = getWordPrefixes(row.description);
  let best: { item?: ReceiptItem; score: number } = { score: 1 };
  for (const item of items) {
    const hasSameCode =
      item.code !== null && (row.code === item.code || row.description.includes(item.code));
    const score = hasSameCode
      ? Infinity
      : getWordPrefixes(item.description).filter(prefix => rowPrefixes.includes(prefix)).length;
    if (score >= best.score) best = { item, score };
  }
  return best.item;
}

function getWordPrefixes(description: string): string[] {
  const words = description.toUpperCase().match(/[A-Z]{3,}/g) ?? [];
  return words.map(word => word.slice(0, WORD_PREFIX_LENGTH));
}
