import { useFormatter } from '../../contexts/FormatterContext';
import {
  addLeftovers,
  addMeal,
  clearPlan,
  fillWeek,
  moveMeal,
  removeMeal,
  setMealLock,
  setMealServings,
  swapMeal,
} from '../../services/plan/mealActions';
import { hasChanges } from '../../services/rowEdits';
import { useAction } from '../useAction';
import { useUndoableAction } from '../useUndoableAction';

export function useWeekActions(hasMeals: boolean) {
  return {
    fill: useUndoableAction(fillWeek, edit => {
      if (edit.nextRows.length > 0) return 'Your week is planned';
      if (!hasMeals) return 'No recipe fits. Allow more cooking days or more time.';
      return hasChanges(edit)
        ? 'Your plan is up to date'
        : 'Nothing to change. Swap a meal for other ideas.';
    }),
    clear: useUndoableAction(clearPlan, () => 'Plan cleared'),
  };
}

export function useAddMeal() {
  const { formatWeekday } = useFormatter();
  return useUndoableAction(addMeal, (edit, { recipe, date }) =>
    hasChanges(edit)
      ? `${recipe.title} planned for ${formatWeekday(date)}`
      : `Already planned for ${formatWeekday(date)}`,
  );
}

export function useMealActions() {
  const { formatWeekday } = useFormatter();
  return {
    swap: useUndoableAction(swapMeal, (_edit, { recipe }) => `Swapped for ${recipe.title}`),
    move: useUndoableAction(moveMeal, (_edit, { date }) => `Moved to ${formatWeekday(date)}`),
    cookExtra: useUndoableAction(
      addLeftovers,
      (_edit, { date }) => `Leftovers planned for ${formatWeekday(date)}`,
    ),
    remove: useUndoableAction(removeMeal, ({ previousRows }) =>
      previousRows.length > 1 ? 'Meal and its leftovers removed' : 'Meal removed',
    ),
    setLock: useAction(setMealLock),
    setServings: useAction(setMealServings),
  };
}
