import type { RecognizedText } from '../recognize/decode-characters.js';
import { findDepartment } from './departments.js';
import { extractDescription } from './extract-description.js';
import { extractMeasure } from './extract-measure.js';
import { extractPrice } from './extract-price.js';
import { normalizeText } from './normalize-text.js';
import type { ReceiptRow, RowKind } from './receipt-row.js';
import { findKindByKeyword } from './row-keywords.js';

/** Splits a recognized row into its fields, and decides what it is without regard to its neighbours. */
export function classifyRow({ text, confidence }: RecognizedText): ReceiptRow {
  const { remainingText: textWithoutMeasure, measure } = extractMeasure(normalizeText(text));
  const { remainingText, cents, isNegative } = extractPrice(textWithoutMeasure);
  const fields = { ...extractDescription(remainingText), cents, measure, confidence };
  return { ...fields, kind: getKind(fields, isNegative) };
}

function getKind(row: Omit<ReceiptRow, 'kind'>, isNegative: boolean): RowKind {
  const keywordKind = findKindByKeyword(row.description);
  if (isNegative && (keywordKind === null || keywordKind === 'saving')) return 'discount';
  if (keywordKind === 'other' && row.measure && !/gross/i.test(row.description)) return 'detail';
  if (keywordKind) return keywordKind;

  const hasWord = /\p{L}{3}|\p{L}{2}.*\p{L}{2}/u.test(row.description);
  if (!hasWord) return row.measure || row.cents !== null ? 'detail' : 'other';
  return row.cents === null && findDepartment(row.description) ? 'department' : 'item';
}
