import type { CalendarDate } from '../../shared/dates';
import type { Category, Location, Unit } from '../../shared/enums';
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
