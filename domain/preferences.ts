import type { Restrictions } from '../shared/foods/types';

export interface Preferences extends Restrictions {
  householdSize: number;
  cuisines: readonly string[];
  /** Null means any cooking time. */
  defaultMaxMinutes: number | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  householdSize: 2,
  diets: [],
  allergens: [],
  intolerances: [],
  avoidedFoods: [],
  cuisines: [],
  defaultMaxMinutes: null,
};

/** The time limits that the user can choose from; null means any. */
export const MAX_MINUTES_OPTIONS = [15, 30, 60, null] as const;
