import type { CalendarDate } from '../../shared/dates';
import type { ParsedLine } from '../../shared/parsedLine';
import type { ItemDraft } from '../inventory/item';
import { proposeUseBy } from '../inventory/proposals';
import { estimatePackAmount } from './packSize';

/** Why a line starts unchecked. */
export type LineDoubt = 'not_sure' | 'not_food';

export interface ReviewLine {
  id: string;
  captureId: string;
  /** The shopping list entry that the line came from, if any. */
  shoppingEntryId: string | null;
  /** The parser's result, unchanged; null for a line that the user added. */
  parsed: ParsedLine | null;
  /** The item that the line becomes. It is always valid. */
  draft: ItemDraft;
  /** The number of packs that the amount is estimated from; null once an amount is stated. */
  packCount: number | null;
  /** Null once the user checks or edits the line. */
  doubt: LineDoubt | null;
  isIncluded: boolean;
  /** True once the user has edited the line or overruled `doubt`. */
  isCorrected: boolean;
}

export function isAmountEstimated({ packCount, draft }: ReviewLine): boolean {
  return packCount !== null && (draft.unit !== 'pcs' || draft.quantity !== packCount);
}

export function createManualLine(id: string, captureId: string, draft: ItemDraft): ReviewLine {
  return {
    id,
    captureId,
    shoppingEntryId: null,
    parsed: null,
    draft,
    packCount: null,
    doubt: null,
    isIncluded: true,
    isCorrected: false,
  };
}

export function applyInclusion(line: ReviewLine, isIncluded: boolean): ReviewLine {
  return isIncluded && line.doubt !== null
    ? { ...line, isIncluded, doubt: null, isCorrected: true }
    : { ...line, isIncluded };
}

/** Saving an edit checks the line. An amount that is still an estimate follows the new name. */
export function applyLineEdit(line: ReviewLine, draft: ItemDraft): ReviewLine {
  const isAmountEdited = draft.quantity !== line.draft.quantity || draft.unit !== line.draft.unit;
  const packCount = isAmountEdited ? null : line.packCount;
  return {
    ...line,
    draft: packCount === null ? draft : { ...draft, ...estimatePackAmount(draft.name, packCount) },
    packCount,
    doubt: null,
    isIncluded: true,
    isCorrected: true,
  };
}

/** An estimated use-by date follows `purchasedAt`; an entered or cleared one stays. */
export function applyPurchaseDate(line: ReviewLine, purchasedAt: CalendarDate): ReviewLine {
  const { draft } = line;
  const useBy = draft.isUseByEstimated ? proposeUseBy(draft, purchasedAt) : draft.useBy;
  return { ...line, draft: { ...draft, purchasedAt, useBy } };
}
