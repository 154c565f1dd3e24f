import { distance } from 'fastest-levenshtein';
import type { RowKind } from './receipt-row.js';

const PAYMENT_WORD = `(?:${[
  '(?:US)?(?:DEBIT|CREDIT)|VISA|MASTERCARD|MCARD|MAESTRO|AMEX|AMERICANEXPRESS|DISCOVER|DISCV|CARD',
  'INTERAC|EFTPOS|EFT|EBT|SNAP|WIC|FOODSTAMPS?|CONTACTLESS|APPLEPAY|GOOGLEPAY|PAYPAL',
  'CASH|CHECK|CHEQUE|CHANGE|TENDER|TENDERED|TEND|PAYMENT|PAID|AMOUNT|ROUNDING',
].join('|')})`;
const TAX_PREFIX =
  '(?:[A-Z]|TOTAL|SALES|STATE|CITY|COUNTY|LOCAL|FOOD|ESTIMATED|[A-Z]{2}(?:SALES)?)';
const TAX_NAME = '(?:TAX[A-Z]?|TAXES|VAT[A-Z]?|GST|HST|PST|QST|TPS|TVQ)';
const TOTAL_PREFIX =
  '(?:ORDER|GRAND|SALES?|NET|YOUR|ESTIMATED|PURCHASE|TRANSACTION|BASKET|INVOICE)';
const TOTAL_SUFFIX =
  '(?:DUE|TOPAY|PURCHASE|SALES?|AMOUNT|PAID|COST|FOR.*|ITEMS?|INC.*|AUD|USD|CAD|GBP|EUR)';

/**
 * Patterns for a whole label, which is matched by its letters alone because spaces are unreliable.
 * A product that only contains such a word ("COLGATE TOTAL") matches none.
 */
const LABEL_PATTERNS: readonly [RowKind, RegExp][] = [
  ['subtotal', /^(?:ITEMS?|ORDER|YOUR|MERCH(?:ANDISE)?)?SUBTOTAL(?:ITEMS?|AFTER.*|BEFORE.*)?$/],
  ['subtotal', /^(?:SUBTTL|SUBTOT|SBTL|NETSALES|GOODS|ITEMS?TOTAL|TOTALBEFORE.*)$/],
  ['total', new RegExp(`^${TOTAL_PREFIX}?TOTAL${TOTAL_SUFFIX}?$`)],
  ['total', /^(?:TAX)?BAL(?:ANCE)?(?:DUE|TOPAY|BEFORE.*)?$/],
  ['total', /^(?:AMOUNTDUE|AMTDUE|TOPAY|AMOUNTTOPAY)$/],
  ['tax', new RegExp(`^${TAX_PREFIX}?${TAX_NAME}(?:PAID|TOTAL|DUE|AMOUNT|RATE|ON|INC.*)?$`)],
  ['tax', /^[A-Z]?TAXABLE$/],
  ['payment', new RegExp(`^${PAYMENT_WORD}+(?:DUE|BACK|PURCHASE|SALE|CHIP|X*)$|^TENDERED`)],
  ['detail', /^(?:REDUCED|REDUCEDPRICE|REDUCEDTO|NOW|NEWPRICE|NETPRICE|YOURPRICE)$/],
  [
    'regular_price',
    /^(?:REG(?:ULAR)?|ORIG(?:INAL)?|RETAIL|NORMAL|LIST|FULL)(?:PRICE|PRC)?(?:EA|EACH)?$/,
  ],
  ['regular_price', /^WAS(?:NOW)?$/],
];

/** Patterns for words anywhere in a row. The first match wins. */
const KEYWORD_PATTERNS: readonly [RowKind, RegExp][] = [
  ['void', /\b(?:VOID(?:ED)?|CANCEL+ED|ITEM CANCEL|CORRECTION|ITEM REMOVED)\b/],
  // Gross and tare weights.
  ['other', /^\(?[GT]\)|\bGROSS\b/],
  // Sums of savings, items and loyalty points.
  ['other', /TOTAL ?(?:SAV|DISC|COUPON|PROMO|NUMBER)|(?:SAVINGS?|DISCOUNTS?) ?TOTAL/],
  ['other', /ITEMS? ?(?:SOLD|COUNT|PURCHASED)|(?:NUMBER|NO) OF ITEMS|\bPOINTS\b|\d\d ?PTS/],
  // The shop's details and the till's notices.
  ['other', /\b(?:CASHIER|OPEN(?! NA?T)|HOURS|TEL|PHONE|FAX|THANK YOU|TRANSACTION|RETURN BY)\b/],
  ['other', /\b(?:BOB COUNT|OF BASKET|AGE VERIF\w*|OUT OF STOCK|UNAVAILABLE)\b/],
  // Column headings, and what is left of a row without its numbers.
  ['other', /^(?:PRICE|YOU PAY|PRICE YOU PAY|AUD|USD|CAD|GBP|EUR)$|DESCRIPTION/],
  ['other', /^(?:ITEM|PLU|UPC|SKU|QTY|EA|EACH|LB|KG|NET|WT|FOR|(?:EA )?OR|LMT|LIMIT)$/],
  ['saving', /S ?A ?V ?I ?N ?G ?S?\b|YOU ?SAVED?|\bSAVED?\b/],
  ['saving', /^(?:ON )?SALE(?: PRICE)?$|PRICE REDUCED|^ROLLBACK$/],
  ['discount', /COUPON|CPNS?\b|DISCOUNT|\bDISC\b|\bPROMO(?:TION)?S?\b|(?:%|\d) ?OFF\b|\bTPD\b/],
  [
    'discount',
    /MULTI ?(?:BUY|SAVE)|\bBOGO\b|MARKDOWN|PRICE CUT|MEAL DEAL|(?:CLUBCARD|NECTAR|MEMBER) PRICE/,
  ],
];

const MISREADABLE_LABELS: readonly { kind: RowKind; label: string; maxDistance: number }[] = [
  { kind: 'subtotal', label: 'SUBTOTAL', maxDistance: 2 },
  { kind: 'total', label: 'TOTAL', maxDistance: 1 },
  { kind: 'total', label: 'BALANCE', maxDistance: 1 },
  { kind: 'total', label: 'BALANCEDUE', maxDistance: 2 },
];

/** Returns the kind of row that the words of `description` announce, or null for a product. */
export function findKindByKeyword(description: string): RowKind | null {
  const text = description.toUpperCase();
  const letters = text.replace(/[^A-Z]/g, '');
  const words = text.replace(/[^A-Z]+/g, ' ').trim();
  return (
    LABEL_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0] ??
    KEYWORD_PATTERNS.find(([, pattern]) => pattern.test(text) || pattern.test(words))?.[0] ??
    MISREADABLE_LABELS.find(({ label, maxDistance }) => distance(label, letters) <= maxDistance)
      ?.kind ??
    null
  );
}
