import { useState } from 'react';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { findDisplacedMeal, getLeftoverDates, getMoveDates } from '../../domain/planning/mealEdits';
import { MAX_LEFTOVER_DAYS } from '../../domain/planning/plannedMeal';
import type { MealView } from '../../domain/planning/weekView';
import { useMealActions } from '../../hooks/plan/useMealActions';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import { DayPicker } from './DayPicker';
import { MealOptions, type MealPage } from './MealOptions';
import { MealSuggestions } from './MealSuggestions';

interface MealSheetProps {
  plan: WeekPlan;
  view: MealView;
  onClose: () => void;
}

/** One sheet with several pages: iOS cannot close one modal and open another at once. */
export function MealSheet({ plan, view, onClose }: MealSheetProps) {
  const { formatWeekday } = useFormatter();
  const { swap, move, cookExtra } = useMealActions();
  const [page, setPage] = useState<MealPage>('options');
  const { meals, context } = plan;
  const { meal } = view;
  const titles: Record<MealPage, string> = {
    options: meal.recipeTitle,
    swap: `Swap ${formatWeekday(meal.date)}’s meal`,
    move: 'Move to',
    cookExtra: 'Cook extra for',
  };

  return (
    <Sheet title={titles[page]} onClose={onClose}>
      {page === 'options' && (
        <MealOptions plan={plan} view={view} onOpenPage={setPage} onClose={onClose} />
      )}
      {page === 'swap' && (
        <MealSuggestions
          plan={plan}
          date={meal.date}
          replacedMeal={meal}
          onChoose={({ recipe }) => swap.run({ mealId: meal.id, recipe })}
          onClose={onClose}
        />
      )}
      {page === 'cookExtra' && (
        <Text color="textMuted">
          Cook once and eat twice. Leftovers keep for {MAX_LEFTOVER_DAYS} days in the fridge.
        </Text>
      )}
      {(page === 'move' || page === 'cookExtra') && (
        <DayPicker
          recipeId={meal.recipeId}
          dates={(page === 'move' ? getMoveDates : getLeftoverDates)(meals, meal, context.today)}
          meals={meals}
          findAffectedMeal={date => findDisplacedMeal(meals, date)}
          effectLabel={page === 'move' ? 'Trades days with' : 'Replaces'}
          onChoose={date => {
            (page === 'move' ? move : cookExtra).run({ mealId: meal.id, date });
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
