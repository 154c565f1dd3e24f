import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { DayView } from '../../domain/planning/weekView';
import { useAddMeal } from '../../hooks/plan/useMealActions';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import type { CalendarDate } from '../../shared/dates';
import { PlannedMealCard } from './PlannedMealCard';
import { MealSheet } from './MealSheet';
import { MealSuggestions } from './MealSuggestions';

export function WeekDays({ plan }: { plan: WeekPlan }) {
  const { formatDate, formatRelativeDate, formatWeekday } = useFormatter();
  const addMeal = useAddMeal();
  const [openMealId, setOpenMealId] = useState<string | null>(null);
  const [addingDate, setAddingDate] = useState<CalendarDate | null>(null);
  const openMeal = plan.days.flatMap(day => day.meals).find(({ meal }) => meal.id === openMealId);

  function describeDay({ date, isCookingDay, maxMinutes }: DayView): string {
    if (!isCookingDay) return `${formatDate(date)} · day off`;
    return maxMinutes === null ? formatDate(date) : `${formatDate(date)} · up to ${maxMinutes} min`;
  }

  return (
    <>
      {plan.days.map(day => (
        <View key={day.date}>
          <SectionHeading title={formatRelativeDate(day.date)} detail={describeDay(day)} />
          <View className="gap-2.5">
            {day.meals.map(view => (
              <PlannedMealCard
                key={view.meal.id}
                view={view}
                onOpenOptions={() => setOpenMealId(view.meal.id)}
              />
            ))}
            {!day.hasMainMeal && (
              <Pressable
                role="button"
                aria-label={`Add a meal on ${formatWeekday(day.date)}`}
                onPress={() => setAddingDate(day.date)}
                className="min-h-[54px] flex-row items-center justify-center gap-2 rounded-card border-2 border-dashed border-border px-4 py-2 active:opacity-60"
              >
                <Icon icon={Plus} color="textMuted" size={18} />
                <Text font="semibold" color="textMuted" className="shrink">
                  Add a meal
                </Text>
              </Pressable>
            )}
          </View>
        </View>
      ))}
      {openMeal && <MealSheet plan={plan} view={openMeal} onClose={() => setOpenMealId(null)} />}
      {addingDate !== null && (
        <Sheet title={`Ideas for ${formatWeekday(addingDate)}`} onClose={() => setAddingDate(null)}>
          <MealSuggestions
            plan={plan}
            date={addingDate}
            onClose={() => setAddingDate(null)}
            onChoose={({ recipe, servings }) => addMeal.run({ recipe, servings, date: addingDate })}
          />
        </Sheet>
      )}
    </>
  );
}
