import Papa from 'papaparse';
import type { DecimalSeparator } from '../../shared/numbers';
import type { InventoryItem } from '../inventory/item';
import { getUrgency } from '../inventory/urgency';
import { toMajorUnits } from '../money';

const COLUMN_TITLES = [
  'Name',
  'Quantity',
  'Unit',
  'Category',
  'Location',
  'Purchased',
  'Use by',
  'Use by is an estimate',
  'Price paid',
];

/** Papa's default pattern misses leading spaces, full-width signs and text of several lines. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
/** Without it Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets expect semicolons between cells where the decimal separator is a comma. */
export function serializeInventoryCsv(
  items: readonly InventoryItem[],
  decimalSeparator: DecimalSeparator,
): string {
  const rows = items.map(item => {
    const { useBy, isEstimate } = getUrgency(item, item.purchasedAt);
    const price = item.pricePaid === null ? '' : toMajorUnits(item.pricePaid).toFixed(2);
    return [
      item.name,
      String(Number(item.quantity.toFixed(6))).replace('.', decimalSeparator),
      item.unit,
      item.category,
      item.location,
      item.purchasedAt,
      useBy,
      isEstimate ? 'yes' : 'no',
      price.replace('.', decimalSeparator),
    ];
  });
  const csv = Papa.unparse([COLUMN_TITLES, ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csv;
}
