import type { CalendarDate } from '../../shared/dates';

export interface PlannedMeal {
  id: string;
  date: CalendarDate;
  recipeId: string;
  /** A copy, so that the meal can still be named after its recipe is deleted. */
  recipeTitle: string;
  /** The servings eaten on `date`. Those of the meal's leftovers are cooked in addition. */
  servings: number;
  /** Planning the week again keeps a locked meal. */
  isLocked: boolean;
  /** For leftovers, the id of the earlier meal that they are cooked with; otherwise null. */
  sourceMealId: string | null;
  /** The finished cook event that ticked the meal; null until then. */
  cookEventId: string | null;
}
