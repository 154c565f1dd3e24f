import type { ArtworkName } from '../artwork.ts';
import type { Category, Location, Unit } from '../enums.ts';
import { addImpliedTraits, selectAllergens, selectTraits, type Component } from './components.ts';
import type { Food } from './types.ts';

type PackSize = `${number} ${Unit}`;

export interface FoodProperties {
  category: Category;
  location: Location;
  /** Shelf life from purchase; null where the food is not kept. */
  days: readonly [pantry: number | null, fridge: number | null, freezer: number | null];
  /** The typical pack. Its unit is the food's unit, except that a pack in kg gives g. */
  pack: PackSize;
  art: ArtworkName;
  /** Allergens and traits. Replaces the inherited list; implied traits are added. */
  contains?: readonly Component[];
  /** Cancels the lactose that `milk` implies. */
  isLactoseFree?: boolean;
}

interface DetailedEntry extends Partial<FoodProperties> {
  /** The name, then its aliases, separated by ", ". */
  names: string;
  /** More specific foods that can stand in for this one. They inherit its properties. */
  varieties?: readonly FoodEntry[];
}

/** A string is short for `{ names }`. */
type FoodEntry = string | DetailedEntry;

export const FROZEN = { category: 'frozen', location: 'freezer', days: [null, 3, 300] } as const;

export const CANNED = {
  category: 'canned',
  location: 'pantry',
  days: [730, 4, 60],
  pack: '400 g',
  art: 'canned-food',
} as const;

function createFood(names: string, properties: FoodProperties, covers: string | null): Food {
  const [name = names, ...aliases] = names.split(', ');
  const [quantity, packUnit] = properties.pack.split(' ') as [string, Unit];
  const [pantry, fridge, freezer] = properties.days;
  const components = addImpliedTraits(properties.contains ?? []).filter(
    component => !(properties.isLactoseFree && component === 'lactose'),
  );
  return {
    name,
    aliases,
    covers,
    category: properties.category,
    location: properties.location,
    unit: packUnit === 'kg' ? 'g' : packUnit,
    shelfLifeDays: { pantry, fridge, freezer },
    packSize: { quantity: Number(quantity), unit: packUnit },
    allergens: selectAllergens(components),
    traits: selectTraits(components),
    artwork: properties.art,
  };
}

function flattenEntries(
  defaults: FoodProperties,
  entries: readonly FoodEntry[],
  covers: string | null,
): Food[] {
  return entries.flatMap(entry => {
    if (typeof entry === 'string') return createFood(entry, defaults, covers);
    const properties = { ...defaults, ...entry };
    const food = createFood(entry.names, properties, covers);
    return [food, ...flattenEntries(properties, entry.varieties ?? [], food.name)];
  });
}

/** Returns a food for each of `entries` and for each of their varieties. */
export function defineFoods(defaults: FoodProperties, entries: readonly FoodEntry[]): Food[] {
  return flattenEntries(defaults, entries, null);
}
