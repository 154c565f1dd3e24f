import type { RecognizedText } from '../recognize/decode-characters.js';
import { findDepartment } from './departments.js';
import { extractDescription } from './extract-description.js';
import { extractMeasure } from './extract-measure.js';
import { extractPrice } from './extract-price.js';
import { normalizeText } from './normalize-text.js';
import type { ReceiptRow, RowKind } from './receipt-row.js';
import { findKindByKeyword } from './row-keywords.js';

/** The container's weight, printed after the food's or on a row of its own. */
const TARE = /\btare\b[^\d]*[\d.]*(?: ?(?:lb|kg))?/i;

/** "$2.99 ea or 2/$5.00" states an offer; the row after it says what was charged. */
const OFFER_TERMS = /\d ?(?:ea )?(?:or|lmt|limit) ?\d{1,2}[/,]/i;

/** Three letters in a row, two pairs of letters, or one of the few shorter names of products. */
const PRODUCT_TEXT = /\p{L}{3}|\p{L}{2}.*\p{L}{2}|\b(?:7 ?UP|V8|OJ|M ?& ?M)/iu;

/** Splits a recognized row into its fields, and decides what it is without regard to its neighbours. */
export function classifyRow({ text, confidence }: RecognizedText): ReceiptRow {
  const { remainingText: textWithoutMeasure, measure } = extractMeasure(
    normalizeText(text).replace(TARE, ''),
  );
  const { remainingText, cents, isNegative } = extractPrice(textWithoutMeasure);
  const fields = { ...extractDescription(remainingText), cents, measure, confidence };
  return { ...fields, kind: OFFER_TERMS.test(text) ? 'other' : getKind(fields, isNegative) };
}

function getKind(row: Omit<ReceiptRow, 'kind'>, isNegative: boolean): RowKind {
  const keywordKind = findKindByKeyword(row.description);
  if (isNegative && [null, 'saving', 'detail'].includes(keywordKind)) return 'discount';
  if (keywordKind === 'other' && row.measure && !/gross/i.test(row.description)) return 'detail';
  if (keywordKind) return keywordKind;

  const hasWord = PRODUCT_TEXT.test(row.description);
  if (!hasWord) return row.measure || row.cents !== null ? 'detail' : 'other';
  return row.cents === null && findDepartment(row.description) ? 'department' : 'item';
}

/** Some tills print the tax and the balance on one row: "TAX .93 BAL 45.44". */
export function splitSummaryRow(row: RecognizedText): RecognizedText[] {
  const [, taxText, balanceText] = /^(.{0,9}TAX {1,9}[\d. ]{3,9})(BAL.*)/.exec(row.text) ?? [];
  return taxText && balanceText ? [taxText, balanceText].map(text => ({ ...row, text })) : [row];
}
