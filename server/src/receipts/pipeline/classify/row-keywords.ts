import { distance } from 'fastest-levenshtein';
import type { RowKind } from './receipt-row.js';

const CARD = `(?:US)?(?:VISA|MASTERCARD|MCARD|MAESTRO|AMEX|AMERICANEXPRESS|DISCOVER|DISCV|DEBIT|CREDIT|INTERAC|EFTPOS|EFT|EBT|SNAP|WIC|FOODSTAMPS?|CONTACTLESS|APPLEPAY|GOOGLEPAY|PAYPAL|CARD|CASH|CHECK|CHEQUE|CHANGE|TENDER|TENDERED|TEND|PAYMENT|PAID|AMOUNT|ROUNDING)`;
const TAX = `(?:TAX|TAXES|VAT|GST|HST|PST|QST|TPS|TVQ)`;

/**
 * Patterns for a whole label, which is matched by its letters alone because spaces are unreliable.
 * A product that only contains such a word ("COLGATE TOTAL") matches none.
 */
const LABEL_PATTERNS: readonly [RowKind, RegExp][] = [
  [
    'subtotal',
    /^(?:ITEMS?|ORDER|YOUR|MERCHANDISE|MERCH)?(?:SUBTOTAL|SUBTTL|SUBTOT|SBTL)(?:ITEMS?|AFTER.*|BEFORE.*)?$|^(?:NETSALES|GOODS|ITEMS?TOTAL|TOTALBEFORE.*)$/,
  ],
  [
    'total',
    /^(?:ORDER|GRAND|SALES?|NET|YOUR|ESTIMATED|PURCHASE|TRANSACTION|BASKET|INVOICE)?TOTAL(?:DUE|TOPAY|PURCHASE|SALES?|AMOUNT|PAID|COST|FOR.*|ITEMS?|INC.*|AUD|USD|CAD|GBP|EUR)?$|^(?:TAX)?BAL(?:ANCE)?(?:DUE|TOPAY|BEFORE.*)?$|^(?:AMOUNTDUE|AMTDUE|TOPAY|AMOUNTTOPAY)$/,
  ],
  [
    'tax',
    new RegExp(
      `^(?:[A-Z]|TOTAL|SALES|STATE|CITY|COUNTY|LOCAL|FOOD|ESTIMATED|[A-Z]{2}(?:SALES)?)?${TAX}(?:(?<=TAX|VAT)[A-Z]|PAID|TOTAL|DUE|AMOUNT|RATE|ON|INC.*)?$|^[A-Z]?TAXABLE$`,
    ),
  ],
  ['payment', new RegExp(`^${CARD}+(?:DUE|BACK|PURCHASE|SALE|CHIP|X*)$|^TENDERED`)],
  ['detail', /^(?:REDUCED|REDUCEDPRICE|REDUCEDTO|NOW|NEWPRICE|NETPRICE|YOURPRICE)$/],
  [
    'regular_price',
    /^(?:REG|REGULAR|ORIG|ORIGINAL|RETAIL|NORMAL|LIST|FULL)(?:PRICE|PRC)?(?:EA|EACH)?$|^WAS(?:NOW)?$/,
  ],
];

/** Patterns for words anywhere in a row. */
const KEYWORD_PATTERNS: readonly [RowKind, RegExp][] = [
  ['void', /\b(?:VOID(?:ED)?|CANCEL+ED|ITEM CANCEL|CORRECTION|ITEM REMOVED)\b/],
  [
    'other',
    /^\(?[GT]\)|\bGROSS\b|TOTAL ?(?:SAV|DISC|COUPON|PROMO|NUMBER)|(?:SAVINGS?|DISCOUNTS?) ?TOTAL|ITEMS? ?(?:SOLD|COUNT|PURCHASED)|(?:NUMBER|NO) OF ITEMS|\b(?:POINTS|CASHIER|OPEN(?! NA?T)|HOURS|TEL|PHONE|FAX|BOB COUNT|OF BASKET|AGE VERIF\w*|OUT OF STOCK|UNAVAILABLE|RETURN BY|THANK YOU|TRANSACTION)\b|\d\d ?PTS|^(?:ITEM|PLU|UPC|SKU|QTY|EA|EACH|LB|KG|NET|WT|FOR|(?:EA )?OR|LMT|LIMIT|PRICE|YOU PAY|PRICE YOU PAY|AUD|USD|CAD|GBP|EUR)$|DESCRIPTION/,
  ],
  [
    'saving',
    /S ?A ?V ?I ?N ?G ?S?\b|YOU ?SAVED?|\bSAVED?\b|^(?:ON )?SALE(?: PRICE)?$|PRICE REDUCED|^ROLLBACK$/,
  ],
  [
    'discount',
    /COUPON|CPNS?\b|DISCOUNT|\bDISC\b|\bPROMO(?:TION)?S?\b|MULTI ?(?:BUY|SAVE)|\bBOGO\b|(?:%|\d) ?OFF\b|MARKDOWN|PRICE CUT|\bTPD\b|MEAL DEAL|LIDL PLUS|(?:CLUBCARD|NECTAR|MEMBER) PRICE/,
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
