import { capitalize } from '../../../../../shared/capitalize.js';
import { MAX_NAME_LENGTH } from '../../../../../shared/limits.js';
import { MIN_INCLUDED_CONFIDENCE, type ParsedLine } from '../../../../../shared/parsedLine.js';
import { getPaidCents, type ReceiptItem } from '../assemble/receipt-item.js';
import { clamp } from '../statistics.js';
import { extractSize } from './extract-size.js';
import { getAmount } from './get-amount.js';
import { identifyProduct } from './identify-product.js';

/** Legible print is recognized with at least this confidence. */
const LEGIBLE_CONFIDENCE = 0.85;
const MISSING_PRICE_FACTOR = 0.55;

export function isProductName(description: string): boolean {
  return (
    identifyProduct(extractSize(description).remainingText, null).confidence >=
    MIN_INCLUDED_CONFIDENCE
  );
}

export function resolveLine(item: ReceiptItem): ParsedLine {
  const { rawText, printedSize, product } = readDescription(item);
  const legibility = clamp(item.confidence / LEGIBLE_CONFIDENCE, 0, 1);
  const confidence =
    product.confidence * legibility * (item.cents === null ? MISSING_PRICE_FACTOR : 1);
  return {
    rawText,
    name: toSentenceCase(product.name.trim() || rawText),
    ...getAmount(printedSize, item.measure, product.food),
    price: item.cents === null ? null : getPaidCents(item) / 100,
    discount: item.discountCents / 100,
    confidence: Math.round(confidence * 100) / 100,
    isFood: product.isFood,
    location: product.isFood && product.isFrozen ? 'freezer' : null,
    useBy: null,
  };
}

/** Includes the row below when it completes the description, with a size or with the product's name. */
function readDescription({ description, continuation, department }: ReceiptItem) {
  const readText = (rawText: string) => {
    const printedSize = extractSize(rawText);
    return {
      rawText,
      printedSize,
      product: identifyProduct(printedSize.remainingText, department),
    };
  };
  const firstRow = readText(description);
  if (continuation === '') return firstRow;

  const bothRows = readText(`${description} ${continuation}`);
  const addsSize =
    !firstRow.printedSize.size && (bothRows.printedSize.size ?? bothRows.printedSize.pieceCount);
  const addsName =
    firstRow.product.confidence < MIN_INCLUDED_CONFIDENCE &&
    bothRows.product.confidence >= MIN_INCLUDED_CONFIDENCE;
  return addsSize || addsName ? bothRows : firstRow;
}

function toSentenceCase(name: string): string {
  return capitalize(name).slice(0, MAX_NAME_LENGTH).trim();
}
