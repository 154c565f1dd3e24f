import type { ArtworkName } from '../../shared/artwork';
import type { Unit } from '../../shared/enums';
import type { MinorUnits } from '../money';
import type { StoredRecipe } from '../recipes/recipe';
import type { StepTimer } from './timers';

export type CookStatus = 'cooking' | 'finished' | 'abandoned';

/** What one cook event removed from one item. */
export interface Deduction {
  itemId: string;
  itemName: string;
  /** In `unit`. */
  amount: number;
  unit: Unit;
  value: MinorUnits;
}

/** Keeps its own copy of titles and names, so that it outlives the recipe and the items. */
export interface CookEvent {
  id: string;
  recipeId: string;
  recipeTitle: string;
  recipeArtwork: ArtworkName;
  servings: number;
  startedAt: string;
  finishedAt: string | null;
  status: CookStatus;
  deductions: Deduction[];
  estimatedSaving: MinorUnits;
}

/** The progress of the one cook event whose status is `cooking`. */
export interface CookSession {
  /** The id of the cook event. */
  id: string;
  /** A copy, so that a refresh or an edit cannot change the steps while they are being cooked. */
  recipe: StoredRecipe;
  servings: number;
  stepIndex: number;
  timers: StepTimer[];
}
