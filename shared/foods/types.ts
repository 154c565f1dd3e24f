import type { ArtworkName } from '../artwork.ts';
import type { Allergen, Category, Diet, Intolerance, Location, Unit } from '../enums.ts';
import type { Amount } from '../units.ts';

/** A property, other than an allergen, that a diet or an intolerance rules out. */
export type FoodTrait =
  'meat' | 'pork' | 'seafood' | 'animal_product' | 'lactose' | 'allium' | 'nightshade';

export interface Food {
  /** Lower case, as a cook writes it in a list ("eggs", "onions", "milk"). Unique. */
  name: string;
  aliases: readonly string[];
  /** The name of the more general food that this one covers ("rice" for "basmati rice"). */
  covers: string | null;
  category: Category;
  location: Location;
  /** The unit in which the food is sold. */
  unit: Unit;
  /** Days from purchase; null where the food is not kept in that location. */
  shelfLifeDays: Readonly<Record<Location, number | null>>;
  /** The typical pack, in the unit kind that recipes use, so that it can be deducted. */
  packSize: Amount;
  /** The typical mass of one piece, for a food that is both counted and weighed. */
  pieceGrams: number | null;
  allergens: readonly Allergen[];
  traits: readonly FoodTrait[];
  artwork: ArtworkName;
}

/** What a household does not eat. */
export interface Restrictions {
  diets: readonly Diet[];
  allergens: readonly Allergen[];
  intolerances: readonly Intolerance[];
  /** Food names as typed. */
  avoidedFoods: readonly string[];
}
