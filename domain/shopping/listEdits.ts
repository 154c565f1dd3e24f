import { coversIngredient, normalizeName } from '../../shared/foods';
import { fromBaseQuantity, getUnitKind, roundBaseQuantity } from '../../shared/units';
import { getBaseQuantity } from './amounts';
import type { Need, ShoppingEntry } from './shoppingEntry';

type Entries = readonly ShoppingEntry[];

export interface FoodNeed {
  name: string;
  need: Need;
}

/** Adds each need to the unticked entry of its food, creating the entry if there is none. */
export function addNeeds(
  entries: Entries,
  foodNeeds: readonly FoodNeed[],
  createId: () => string,
): Entries {
  const nextEntries = [...entries];
  for (const { name, need } of foodNeeds) {
    const index = nextEntries.findIndex(entry => isNeededFood(entry, name));
    const entry = nextEntries[index];
    if (entry) nextEntries[index] = { ...entry, needs: [...entry.needs, need] };
    else nextEntries.push({ id: createId(), name, needs: [need], status: 'needed' });
  }
  return nextEntries;
}

/**
 * Puts `foodNeeds` in place of the needs that `isReplaced` accepts, so that adding a recipe twice
 * lists it once. Ticked entries stay as they are, and their amounts are not listed again.
 */
export function replaceNeeds(
  entries: Entries,
  foodNeeds: readonly FoodNeed[],
  isReplaced: (foodNeed: FoodNeed) => boolean,
  createId: () => string,
): Entries {
  const boughtNeeds = entries
    .filter(({ status }) => status === 'ticked')
    .flatMap(toFoodNeeds)
    .filter(isReplaced);
  const strippedEntries = entries.map(entry =>
    entry.status === 'needed'
      ? { ...entry, needs: entry.needs.filter(need => !isReplaced({ name: entry.name, need })) }
      : entry,
  );
  return addNeeds(strippedEntries, subtractBought(foodNeeds, boughtNeeds), createId).filter(
    ({ needs }) => needs.length > 0,
  );
}

/** Ticks or unticks an entry. An unticked entry merges into another of the same food. */
export function toggleEntry(entries: Entries, entryId: string): Entries {
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) return entries;
  if (entry.status === 'needed') {
    return entries.map(other => (other === entry ? { ...entry, status: 'ticked' } : other));
  }
  const otherEntries = entries.filter(other => other !== entry);
  return addNeeds(otherEntries, toFoodNeeds(entry), () => entry.id);
}

/** Marks as stocked each entry whose food one of `purchasedNames` covers. */
export function markPurchased(entries: Entries, purchasedNames: readonly string[]): Entries {
  return entries.map(entry =>
    purchasedNames.some(name => coversIngredient(name, entry.name))
      ? { ...entry, status: 'stocked' }
      : entry,
  );
}

function toFoodNeeds({ name, needs }: ShoppingEntry): FoodNeed[] {
  return needs.map(need => ({ name, need }));
}

function isNeededFood(entry: ShoppingEntry, name: string): boolean {
  return entry.status === 'needed' && normalizeName(entry.name) === normalizeName(name);
}

function subtractBought(
  foodNeeds: readonly FoodNeed[],
  boughtNeeds: readonly FoodNeed[],
): FoodNeed[] {
  const getKey = ({ name, need: { amount } }: FoodNeed) =>
    `${normalizeName(name)}:${amount ? getUnitKind(amount.unit) : 'presence'}`;
  const boughtQuantities = new Map<string, number>();
  for (const bought of boughtNeeds) {
    const baseQuantity = bought.need.amount ? getBaseQuantity(bought.need.amount) : 0;
    boughtQuantities.set(
      getKey(bought),
      (boughtQuantities.get(getKey(bought)) ?? 0) + baseQuantity,
    );
  }

  return foodNeeds.flatMap(foodNeed => {
    const { name, need } = foodNeed;
    const boughtQuantity = boughtQuantities.get(getKey(foodNeed));
    if (boughtQuantity === undefined) return [foodNeed];
    if (need.amount === null) return [];
    const shortfall = roundBaseQuantity(getBaseQuantity(need.amount) - boughtQuantity);
    boughtQuantities.set(getKey(foodNeed), Math.max(0, -shortfall));
    if (shortfall <= 0) return [];
    const { unit } = need.amount;
    return [
      { name, need: { ...need, amount: { quantity: fromBaseQuantity(shortfall, unit), unit } } },
    ];
  });
}
