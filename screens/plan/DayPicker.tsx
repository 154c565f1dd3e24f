import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import type { PlannedMeal } from '../../domain/planning/plannedMeal';
import type { CalendarDate } from '../../shared/dates';
import { formatList } from '../../utils/text';

interface DayPickerProps {
  recipeId: string;
  dates: readonly CalendarDate[];
  meals: readonly PlannedMeal[];
  /** Returns the meal that choosing `date` would affect. */
  findAffectedMeal: (date: CalendarDate) => PlannedMeal | undefined;
  /** What happens to that meal: "Replaces". */
  effectLabel: string;
  onChoose: (date: CalendarDate) => void;
}

export function DayPicker({
  recipeId,
  dates,
  meals,
  findAffectedMeal,
  effectLabel,
  onChoose,
}: DayPickerProps) {
  const { formatRelativeDate } = useFormatter();

  function describeChoice(date: CalendarDate): string {
    const dayMeals = meals.filter(meal => meal.date === date);
    if (dayMeals.some(meal => meal.recipeId === recipeId)) return 'Already has this dish';
    const affectedMeal = findAffectedMeal(date);
    if (affectedMeal) return `${effectLabel} ${affectedMeal.recipeTitle}`;
    const titles = dayMeals.map(meal => meal.recipeTitle);
    return titles.length > 0 ? `As well as ${formatList(titles)}` : 'Nothing planned';
  }

  return (
    <CardList>
      {dates.map(date => (
        <ListRow
          key={date}
          title={formatRelativeDate(date)}
          subtitle={describeChoice(date)}
          leading={
            <View
              aria-hidden
              className="min-h-[42px] min-w-[42px] items-center justify-center rounded-tile bg-surface-muted px-1"
            >
              <Text variant="cardTitle">{Number(date.slice(-2))}</Text>
            </View>
          }
          onPress={() => onChoose(date)}
        />
      ))}
    </CardList>
  );
}
