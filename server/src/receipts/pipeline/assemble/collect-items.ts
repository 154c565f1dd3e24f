import { findDepartment, type Department } from '../classify/departments.js';
import type { ReceiptRow } from '../classify/receipt-row.js';
import type { ReceiptItem } from './receipt-item.js';

const LEADING_NUMBER = /^(\d{1,3}) +(?=\S)/;
const MIN_NUMBERED_ITEM_COUNT = 3;

/** Returns an item for every row with a description, priced or not. */
export function collectItems(body: readonly ReceiptRow[]): ReceiptItem[] {
  const items: ReceiptItem[] = [];
  let department: Department | null = null;
  body.forEach(({ kind, ...fields }, rowIndex) => {
    if (kind === 'department') department = findDepartment(fields.description);
    if (kind === 'item')
      items.push({ ...fields, rowIndex, department, continuation: '', discountCents: 0 });
  });
  return hasLineNumbers(items)
    ? items.map(item => ({ ...item, description: item.description.replace(LEADING_NUMBER, '') }))
    : items;
}

/** Tells a column of line numbers (1, 2, 3) from a column of quantities (1, 2, 1). */
function hasLineNumbers(items: readonly ReceiptItem[]): boolean {
  const numbers = items
    .flatMap(item => LEADING_NUMBER.exec(item.description)?.[1] ?? [])
    .map(Number);
  const successorCount = numbers.filter(
    (number, index) => numbers[index - 1] === number - 1,
  ).length;
  return numbers.length >= MIN_NUMBERED_ITEM_COUNT && successorCount >= 0.65 * numbers.length;
}
