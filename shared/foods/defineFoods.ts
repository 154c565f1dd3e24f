import type { ArtworkName } from '../artwork.ts';
import type { Category, Location, Unit } from '../enums.ts';
import type { Amount } from '../units.ts';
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
  /** The same pack in the unit kind that recipes use, if that differs: a head of garlic in g. */
  recipePack?: PackSize;
  pieceGrams?: number;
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

type FoodAttributes = Omit<Food, 'name' | 'aliases' | 'covers'>;

function parsePackSize(packSize: PackSize): Amount {
  const [quantity, unit] = packSize.split(' ') as [string, Unit];
  return { quantity: Number(quantity), unit };
}

/** An entry with its own pack is another size of thing: garlic paste has no heads. */
function inheritProperties(inherited: FoodProperties, entry: DetailedEntry): FoodProperties {
  const resetSizes = entry.pack ? { recipePack: undefined, pieceGrams: undefined } : {};
  return { ...inherited, ...resetSizes, ...entry };
}

function toAttributes(properties: FoodProperties): FoodAttributes {
  const packUnit = parsePackSize(properties.pack).unit;
  const [pantry, fridge, freezer] = properties.days;
  const components = addImpliedTraits(properties.contains ?? []).filter(
    component => !(properties.isLactoseFree && component === 'lactose'),
  );
  return {
    category: properties.category,
    location: properties.location,
    unit: packUnit === 'kg' ? 'g' : packUnit,
    shelfLifeDays: { pantry, fridge, freezer },
    packSize: parsePackSize(properties.recipePack ?? properties.pack),
    pieceGrams: properties.pieceGrams ?? null,
    allergens: selectAllergens(components),
    traits: selectTraits(components),
    artwork: properties.art,
  };
}

/** Returns a food for each of `entries` and for each of their varieties. */
export function defineFoods(defaults: FoodProperties, entries: readonly FoodEntry[]): Food[] {
  const foods: Food[] = [];

  function addFood(names: string, attributes: FoodAttributes, covers: string | null): string {
    const aliases = names.split(', ');
    const name = aliases.shift() ?? names;
    foods.push({ name, aliases, covers, ...attributes });
    return name;
  }

  function addEntries(
    siblings: readonly FoodEntry[],
    inherited: FoodProperties,
    covers: string | null,
  ): void {
    const inheritedAttributes = toAttributes(inherited);
    for (const entry of siblings) {
      if (typeof entry === 'string') {
        addFood(entry, inheritedAttributes, covers);
        continue;
      }
      const properties = inheritProperties(inherited, entry);
      const name = addFood(entry.names, toAttributes(properties), covers);
      if (entry.varieties) addEntries(entry.varieties, properties, name);
    }
  }

  addEntries(entries, defaults, null);
  return foods;
}
