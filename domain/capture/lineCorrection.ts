import type { Category, Location } from '../../shared/enums';
import type { ParsedLine } from '../../shared/parsedLine';
import type { Amount } from '../../shared/units';
import { isQuantityInRange } from '../inventory/fieldSchemas';
import { multiplyAmount } from './packSize';
import type { ReviewLine } from './reviewLine';

/** What the user changed a printed receipt line to. */
export interface LineCorrection {
  /** The result of `toCorrectionId` for the printed text. */
  id: string;
  name: string;
  category: Category;
  /** Null leaves the location to the lexicon. */
  location: Location | null;
  amountChange: { parsed: Amount; corrected: Amount } | null;
}

/** Case and spacing are dropped because they vary between scans of the same printed text. */
export function toCorrectionId(rawText: string): string {
  return rawText.toLowerCase().replace(/\s+/g, '');
}

/** Returns null for a line that the user did not correct, or that has no printed text. */
export function toLineCorrection(line: ReviewLine): LineCorrection | null {
  const { parsed, draft } = line;
  const id = toCorrectionId(parsed?.rawText ?? '');
  if (!parsed || !line.isCorrected || id === '') return null;

  const isAmountChanged =
    line.packCount === null && (draft.quantity !== parsed.quantity || draft.unit !== parsed.unit);
  // Freezing one pack of fresh food must not give the next pack the freezer's shelf life.
  const isFrozenAtHome = draft.location === 'freezer' && draft.category !== 'frozen';
  return {
    id,
    name: draft.name,
    category: draft.category,
    location: isFrozenAtHome ? null : draft.location,
    amountChange: isAmountChanged
      ? {
          parsed: { quantity: parsed.quantity, unit: parsed.unit },
          corrected: { quantity: draft.quantity, unit: draft.unit },
        }
      : null,
  };
}

/**
 * Returns the learned amount for `parsed`, or null if none applies. A pack size applies to any
 * number of packs; a weight differs by purchase, so it applies only to the same reading.
 */
export function getCorrectedAmount(
  { amountChange }: LineCorrection,
  parsed: ParsedLine,
): Amount | null {
  if (amountChange?.parsed.unit !== parsed.unit) return null;
  const factor = parsed.quantity / amountChange.parsed.quantity;
  if (!parsed.isPackCount && factor !== 1) return null;
  const amount = multiplyAmount(amountChange.corrected, factor);
  return isQuantityInRange(amount.quantity) ? amount : null;
}
