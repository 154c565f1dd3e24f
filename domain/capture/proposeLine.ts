import type { CalendarDate } from '../../shared/dates';
import { MAX_NAME_LENGTH, MAX_PRICE } from '../../shared/limits';
import { isIncludedByDefault, type ParsedLine } from '../../shared/parsedLine';
import type { Amount } from '../../shared/units';
import { foodNameSchema, isQuantityInRange } from '../inventory/fieldSchemas';
import { proposeStorage, proposeUseBy } from '../inventory/proposals';
import { toMinorUnits } from '../money';
import { collapseWhitespace } from '../whitespace';
import { getCorrectedAmount, type LineCorrection } from './lineCorrection';
import { estimatePackAmount } from './packSize';
import type { LineDoubt, ReviewLine } from './reviewLine';

const FALLBACK_NAME = 'Unnamed item';
const FALLBACK_AMOUNT: Amount = { quantity: 1, unit: 'pcs' };

type ProposedLine = Omit<ReviewLine, 'id' | 'captureId' | 'shoppingEntryId'>;

/**
 * Turns a parsed line into a valid item. A value that an item cannot hold is replaced, and the
 * line then starts unchecked.
 */
export function proposeLine(
  parsed: ParsedLine,
  purchasedAt: CalendarDate,
  correction?: LineCorrection,
): ProposedLine {
  const statedName = correction?.name ?? parsed.name;
  const validName = foodNameSchema.safeParse(statedName).data;
  const name = validName ?? repairName(statedName);
  const { amount, packCount } = proposeAmount(name, parsed, correction);
  const validPrice = parsed.price !== null && isPriceInRange(parsed.price) ? parsed.price : null;
  const isValid =
    validName !== undefined && isQuantityInRange(parsed.quantity) && validPrice === parsed.price;

  const storage = proposeStorage(name);
  const category = correction?.category ?? storage.category;
  const location = parsed.location ?? correction?.location ?? storage.location;
  const proposedUseBy = proposeUseBy({ name, category, location }, purchasedAt);
  const doubt = getDoubt(parsed, isValid, correction !== undefined);

  return {
    parsed,
    draft: {
      name,
      ...amount,
      category,
      location,
      purchasedAt,
      useBy: parsed.useBy ?? proposedUseBy,
      isUseByEstimated: parsed.useBy === null && proposedUseBy !== null,
      pricePaid: validPrice === null ? null : toMinorUnits(validPrice),
    },
    packCount,
    doubt,
    isIncluded: doubt === null,
    isCorrected: false,
  };
}

function isPriceInRange(price: number): boolean {
  return price >= 0 && price <= MAX_PRICE;
}

function repairName(name: string): string {
  return collapseWhitespace(name).slice(0, MAX_NAME_LENGTH).trim() || FALLBACK_NAME;
}

function proposeAmount(
  name: string,
  parsed: ParsedLine,
  correction: LineCorrection | undefined,
): { amount: Amount; packCount: number | null } {
  const { quantity, unit } = parsed;
  const correctedAmount = correction && getCorrectedAmount(correction, parsed);
  if (correctedAmount) return { amount: correctedAmount, packCount: null };
  if (!isQuantityInRange(quantity)) return { amount: FALLBACK_AMOUNT, packCount: null };
  if (parsed.isPackCount && unit === 'pcs')
    return { amount: estimatePackAmount(name, quantity), packCount: quantity };
  return { amount: { quantity, unit }, packCount: null };
}

function getDoubt(parsed: ParsedLine, isValid: boolean, hasCorrection: boolean): LineDoubt | null {
  if (isValid && (hasCorrection || isIncludedByDefault(parsed))) return null;
  return parsed.isFood || hasCorrection ? 'not_sure' : 'not_food';
}
