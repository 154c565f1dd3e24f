import type { CalendarDate } from '../../shared/dates';
import { LOCATIONS, type Category, type Location } from '../../shared/enums';
import { foldName, getCoveredNames, normalizeName } from '../../shared/foods';
import { compareText } from '../ordering';
import type { InventoryItem } from './item';
import { getUrgency, USE_SOON_DAYS } from './urgency';

export type InventorySort = 'use_soon' | 'name';

export interface InventoryFilters {
  query: string;
  location: Location | null;
  category: Category | null;
  isUseSoon: boolean;
}

export const NO_INVENTORY_FILTERS: InventoryFilters = {
  query: '',
  location: null,
  category: null,
  isUseSoon: false,
};

/** An item with the keys that filtering and sorting compare. */
export interface InventoryEntry {
  item: InventoryItem;
  foldedName: string;
  daysLeft: number;
}

export interface InventoryGroup {
  location: Location;
  items: InventoryItem[];
}

export function isUseSoon({ daysLeft }: InventoryEntry): boolean {
  return daysLeft <= USE_SOON_DAYS;
}

export function sortInventory(
  items: readonly InventoryItem[],
  sort: InventorySort,
  today: CalendarDate,
): InventoryEntry[] {
  return items
    .map(item => ({
      item,
      foldedName: foldName(item.name),
      daysLeft: getUrgency(item, today).daysLeft,
    }))
    .sort((left, right) => {
      const nameOrder = compareText(left.foldedName, right.foldedName);
      const dateOrder = left.daysLeft - right.daysLeft;
      return (
        (sort === 'name' ? nameOrder || dateOrder : dateOrder || nameOrder) ||
        compareText(left.item.id, right.item.id)
      );
    });
}

/** A query matches part of a name, or the food by another or a more general name. */
export function filterInventory(
  entries: readonly InventoryEntry[],
  filters: InventoryFilters,
): InventoryEntry[] {
  const foldedQuery = foldName(filters.query);
  const normalizedQuery = normalizeName(filters.query);
  return entries.filter(
    entry =>
      (filters.location === null || entry.item.location === filters.location) &&
      (filters.category === null || entry.item.category === filters.category) &&
      (!filters.isUseSoon || isUseSoon(entry)) &&
      (entry.foldedName.includes(foldedQuery) ||
        getCoveredNames(entry.item.normalizedName).includes(normalizedQuery)),
  );
}

/** Under `use_soon` the groups follow their first entries, so the most urgent item leads. */
export function groupInventory(
  sortedEntries: readonly InventoryEntry[],
  sort: InventorySort,
): InventoryGroup[] {
  const items = sortedEntries.map(({ item }) => item);
  const locations =
    sort === 'use_soon' ? [...new Set(items.map(item => item.location))] : LOCATIONS;
  return locations
    .map(location => ({ location, items: items.filter(item => item.location === location) }))
    .filter(group => group.items.length > 0);
}
