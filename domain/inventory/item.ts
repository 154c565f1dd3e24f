import type { CalendarDate } from '../../shared/dates';
import type { Category, Location, Unit } from '../../shared/enums';
import { normalizeName } from '../../shared/foods';
import { convertAmount } from '../../shared/units';
import type { MinorUnits } from '../money';

export const ITEM_SOURCES = ['manual', 'receipt', 'voice'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

/** The fields of an item that the user sets. */
export interface ItemDraft {
  name: string;
  quantity: number;
  unit: Unit;
  category: Category;
  location: Location;
  purchasedAt: CalendarDate;
  useBy: CalendarDate | null;
  /** True when `useBy` was proposed from the lexicon rather than entered. */
  isUseByEstimated: boolean;
  pricePaid: MinorUnits | null;
}

export interface InventoryItem extends ItemDraft {
  id: string;
  normalizedName: string;
  /** The quantity that `pricePaid` bought, in `unit`. */
  initialQuantity: number;
  /** The part of `pricePaid` that cook events have already counted as savings. */
  countedValue: MinorUnits;
  source: ItemSource;
  createdAt: string;
  updatedAt: string;
}

export function createItem(
  draft: ItemDraft,
  id: string,
  source: ItemSource,
  now: string,
): InventoryItem {
  return {
    ...draft,
    id,
    normalizedName: normalizeName(draft.name),
    initialQuantity: draft.quantity,
    countedValue: 0,
    source,
    createdAt: now,
    updatedAt: now,
  };
}

export function applyItemDraft(item: InventoryItem, draft: ItemDraft, now: string): InventoryItem {
  return {
    ...item,
    ...draft,
    normalizedName: normalizeName(draft.name),
    initialQuantity: getInitialQuantity(item, draft),
    updatedAt: now,
  };
}

function getInitialQuantity(item: InventoryItem, draft: ItemDraft): number {
  const convertedQuantity = convertAmount(
    { quantity: item.initialQuantity, unit: item.unit },
    draft.unit,
  );
  if (convertedQuantity !== null) return Math.max(convertedQuantity, draft.quantity);
  // Mass, volume and count do not convert, so the share that is left carries over instead.
  return draft.quantity * (item.initialQuantity / item.quantity);
}
