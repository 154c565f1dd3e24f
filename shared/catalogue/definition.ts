import type { ArtworkName } from '../artwork.ts';
import type { MealType, Season, Unit } from '../enums.ts';

/** A name alone has no amount, as for salt added to taste. */
export type IngredientDefinition =
  readonly [name: string] | readonly [name: string, quantity: number, unit: Unit, note?: string];

/** A recipe as authored. Its cuisine and meal type come from the file that holds it. */
export interface RecipeDefinition {
  /** Never changes: cook events, favourites and plans refer to it. */
  id: string;
  title: string;
  /** From the first step to the table, resting and chilling included. */
  minutes: number;
  servings: number;
  artwork: ArtworkName;
  /** Omitted for a dish that suits the whole year. */
  seasons?: readonly Season[];
  isBatchFriendly?: true;
  required: readonly IngredientDefinition[];
  /** Ingredients that the dish works without. */
  optional?: readonly IngredientDefinition[];
  steps: readonly string[];
}

export type RecipeDefinitionsByMeal = Partial<Record<MealType, readonly RecipeDefinition[]>>;
