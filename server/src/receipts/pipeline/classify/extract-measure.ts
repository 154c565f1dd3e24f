import type { InputUnit } from '../../../../../shared/units.js';
import { AMOUNT_PATTERN, toCents } from './extract-price.js';
import type { Measure } from './receipt-row.js';

const WEIGHT = String.raw`(?<![\d.])(?<quantity>\d{0,3}\.\d{1,3}|\d{1,4}) ?(?<unit>lb|kg|oz|g)s?\.?(?: *net)?`;
const COUNT = String.raw`(?<![\d./])(?<quantity>[1-9]\d?)(?:\.0+)?(?: *(?:ea\.?|each|qty|pcs?|units?))?`;
/** "1.99", "2 for 5.00" or "1 lb /0.54". */
const RATE = String.raw`(?:(?:(?<divisor>[1-9]\d?) *)?(?:lb|kg)? *(?:\/|for) *)?(?<rate>${AMOUNT_PATTERN})`;
const PER_UNIT = String.raw`[ .$R]*(?:\/|per) *(?<rateUnit>lb|kg|100 ?g|oz)\b\.?`;
const PER_PIECE = String.raw`(?: *\/? *(?:each|ea)\b\.?)`;
const AT = String.raw` *(?:@|x|at|\*) *`;
/** The "@" sign is often dropped, or read as one of these. */
const MISREAD_AT = String.raw` *(?:[@&aeqgc/]|\d(?=[ $]))? *`;
const ROW_START = String.raw`^[^a-z\d]*(?:\d{4,} +)?(?:\(?(?:n|net|wt|weight|manual weight)\)?:? *)?`;

/** In order of certainty. */
const MEASURE_PATTERNS = [
  `${WEIGHT}${AT}${RATE}(?:${PER_UNIT})?`,
  `${WEIGHT}${MISREAD_AT}${RATE}${PER_UNIT}`,
  `${ROW_START}${WEIGHT}${MISREAD_AT}(?:1 ?lb *)?${RATE}`,
  // The unit is printed only in the rate: "1.25 @ 0.99/lb".
  String.raw`(?<![\d.])(?<quantity>\d{0,2}\.\d{2,3})[^\d/]{1,8}${RATE}${PER_UNIT}`,
  String.raw`${ROW_START}(?=\d*\.)${WEIGHT}(?: *@.*$|(?= *$| +\$?\d))`,
  `(?:(?:qty|quantity):? *)?${COUNT}${AT}${RATE}${PER_PIECE}?`,
  `(?:qty|quantity):? *${COUNT}(?:${MISREAD_AT}${RATE}${PER_PIECE}|(?![\\d.]))`,
  `${ROW_START}${COUNT}(?![\\d.])${MISREAD_AT}${RATE}${PER_PIECE}?`,
  `${ROW_START}${COUNT} *[x@]$`,
  // The count is missing, and follows from the line total.
  `^@ *${RATE}${PER_PIECE}?`,
  `^${RATE}${PER_PIECE}`,
].map(pattern => new RegExp(pattern, 'i'));

const WEIGHT_UNITS: readonly InputUnit[] = ['lb', 'kg', 'oz', 'g'];

export interface ExtractedMeasure {
  remainingText: string;
  measure: Measure | null;
}

/** Splits a weight or a multiplier, with its rate, from a normalized row. */
export function extractMeasure(text: string): ExtractedMeasure {
  for (const pattern of MEASURE_PATTERNS) {
    const groups = pattern.exec(text)?.groups;
    if (groups && Number(groups.quantity) !== 0) {
      return { remainingText: text.replace(pattern, '  ').trim(), measure: toMeasure(groups) };
    }
  }
  return { remainingText: text, measure: null };
}

function toMeasure(groups: Record<string, string | undefined>): Measure {
  const quantity = Number(groups.quantity ?? 1);
  const rateUnit = groups.rateUnit?.toLowerCase().replace(' ', '');
  const unitText = groups.unit?.toLowerCase() ?? rateUnit;
  const unit = WEIGHT_UNITS.find(candidate => candidate === unitText) ?? 'pcs';
  if (!groups.rate) return { quantity, unit, rateCents: null };

  const rateCents = toCents(groups.rate) / Number(groups.divisor ?? 1);
  // A metric weight is priced per kilogram unless the rate says otherwise.
  const kilogramRateCents = rateUnit === '100g' ? 10 * rateCents : rateCents;
  return { quantity, unit, rateCents: unit === 'g' ? kilogramRateCents / 1000 : kilogramRateCents };
}
