import { addDays, type CalendarDate } from '../../shared/dates';
import type { Category, Location } from '../../shared/enums';
import { findStoredFood } from '../../shared/foods';
import type { ItemDraft } from './item';
import { getDefaultShelfLifeDays } from './urgency';

const MAX_THAWED_MEAT_DAYS = 2;

type StoredFood = Pick<ItemDraft, 'name' | 'category' | 'location'>;

/** Returns the lexicon's category and location for `name`, or those for an unknown food. */
export function proposeStorage(name: string): { category: Category; location: Location } {
  const food = findStoredFood(name);
  return { category: food?.category ?? 'other', location: food?.location ?? 'pantry' };
}

/** Returns an estimated use-by date; null for an unknown food, whose category default applies. */
export function proposeUseBy(item: StoredFood, purchasedAt: CalendarDate): CalendarDate | null {
  return findStoredFood(item.name) ? addDays(purchasedAt, getShelfLifeDays(item)) : null;
}

/**
 * Returns the estimated use-by date of an item that goes into or comes out of the freezer
 * `today`. `item.location` is the destination.
 */
export function proposeUseByAfterMove(item: StoredFood, today: CalendarDate): CalendarDate {
  const shelfLifeDays = getShelfLifeDays(item);
  const isThawedMeat = item.location !== 'freezer' && isMeatOrFish(item);
  return addDays(
    today,
    isThawedMeat ? Math.min(shelfLifeDays, MAX_THAWED_MEAT_DAYS) : shelfLifeDays,
  );
}

export function isFreezerMove(source: Location, destination: Location): boolean {
  return (source === 'freezer') !== (destination === 'freezer');
}

export function isMeatOrFish({ name, category }: StoredFood): boolean {
  const traits = findStoredFood(name)?.traits ?? [];
  return (
    category === 'meat' ||
    category === 'fish' ||
    traits.includes('meat') ||
    traits.includes('seafood')
  );
}

function getShelfLifeDays(item: StoredFood): number {
  const food = findStoredFood(item.name);
  const knownDays = food?.shelfLifeDays[item.location];
  if (typeof knownDays === 'number') return knownDays;
  if (item.location === 'freezer') return getDefaultShelfLifeDays(item);
  // Frozen food outside the freezer has thawed.
  if (item.category === 'frozen') return MAX_THAWED_MEAT_DAYS;
  // A fridge shortens no shelf life, but a pantry says nothing good of chilled food.
  if (item.location === 'fridge')
    return food?.shelfLifeDays.pantry ?? getDefaultShelfLifeDays(item);
  return Math.min(food?.shelfLifeDays.fridge ?? Infinity, getDefaultShelfLifeDays(item));
}
