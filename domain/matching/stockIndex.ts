import type { CalendarDate } from '../../shared/dates';
import type { Category } from '../../shared/enums';
import { getCoveredNames } from '../../shared/foods';
import { getUnitKind, toBaseQuantity, type UnitKind } from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import { isMeatOrFish } from '../inventory/proposals';
import { getUrgency, type Urgency } from '../inventory/urgency';
import { compareText } from '../ordering';

export interface StockEntry {
  item: InventoryItem;
  urgency: Urgency;
  unitKind: UnitKind;
  /** In grams, millilitres or pieces. */
  baseQuantity: number;
}

/** The stock of one food and of its more specific kinds. Every list is earliest use-by first. */
export interface Supply {
  usable: StockEntry[];
  usableByUnitKind: Record<UnitKind, StockEntry[]>;
  /** Too old to cover an ingredient. */
  expired: StockEntry[];
  /** Ruled out by the household's restrictions. */
  restricted: StockEntry[];
}

/** Supplies by the normalized ingredient name that they cover. */
export type StockIndex = ReadonlyMap<string, Supply>;

const HIGH_RISK_CATEGORIES: readonly Category[] = ['meat', 'fish', 'dairy'];

/** Indexes `items` as they will be on `date`. `isRestricted` comes from `createRestrictionCheck`. */
export function buildStockIndex(
  items: readonly InventoryItem[],
  date: CalendarDate,
  isRestricted: (name: string) => boolean,
): StockIndex {
  const entries = items.map(item => createEntry(item, date)).sort(compareEntries);
  const index = new Map<string, Supply>();

  for (const entry of entries) {
    const isEntryRestricted = isRestricted(entry.item.name);
    for (const name of getCoveredNames(entry.item.normalizedName)) {
      const supply = index.get(name) ?? createEmptySupply();
      index.set(name, supply);
      if (isEntryRestricted) supply.restricted.push(entry);
      else if (isUnsafe(entry)) supply.expired.push(entry);
      else {
        supply.usable.push(entry);
        supply.usableByUnitKind[entry.unitKind].push(entry);
      }
    }
  }
  return index;
}

export function createEmptySupply(): Supply {
  return {
    usable: [],
    usableByUnitKind: { mass: [], volume: [], count: [] },
    expired: [],
    restricted: [],
  };
}

function createEntry(item: InventoryItem, date: CalendarDate): StockEntry {
  return {
    item,
    urgency: getUrgency(item, date),
    unitKind: getUnitKind(item.unit),
    baseQuantity: toBaseQuantity(item.quantity, item.unit),
  };
}

function compareEntries(left: StockEntry, right: StockEntry): number {
  return (
    left.urgency.daysLeft - right.urgency.daysLeft ||
    compareText(left.item.createdAt, right.item.createdAt) ||
    compareText(left.item.id, right.item.id)
  );
}

function isUnsafe({ item, urgency }: StockEntry): boolean {
  if (urgency.level !== 'expired') return false;
  if (!urgency.isEstimate || HIGH_RISK_CATEGORIES.includes(item.category)) return true;
  // Meat and fish that are sold frozen keep that category after they thaw.
  return item.category === 'frozen' && isMeatOrFish(item);
}
