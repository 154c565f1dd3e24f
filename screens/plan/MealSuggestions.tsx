import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { Text } from '../../components/Text';
import type { RecipeMatch } from '../../domain/matching/matchRecipe';
import type { PlannedMeal } from '../../domain/planning/plannedMeal';
import { suggestMeals } from '../../domain/planning/rankMeals';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import { useStackNavigation } from '../../navigation/stack';
import type { CalendarDate } from '../../shared/dates';
import { formatMinutes } from '../../utils/text';
import { MealReason } from './MealReason';
import { MealTile } from './MealTile';

const SUGGESTION_COUNT = 8;

interface MealSuggestionsProps {
  plan: WeekPlan;
  date: CalendarDate;
  replacedMeal?: PlannedMeal;
  onChoose: (match: RecipeMatch) => void;
  onClose: () => void;
}

export function MealSuggestions({
  plan,
  date,
  replacedMeal,
  onChoose,
  onClose,
}: MealSuggestionsProps) {
  const navigation = useStackNavigation();
  const matches = useMemo(
    () => suggestMeals(plan.context, plan.meals, date, replacedMeal).slice(0, SUGGESTION_COUNT),
    [plan, date, replacedMeal],
  );

  return (
    <>
      {matches.length === 0 && <Banner message="No other lunch or dinner fits this day’s time." />}
      <CardList>
        {matches.map(match => (
          <MealTile
            key={match.recipe.id}
            title={match.recipe.title}
            recipe={match.recipe}
            onPress={() => {
              onChoose(match);
              onClose();
            }}
          >
            <Text variant="caption" color="textMuted">
              {[formatMinutes(match.recipe.totalMinutes), match.recipe.cuisine]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <MealReason match={match} />
          </MealTile>
        ))}
      </CardList>
      <Button
        label="Browse all recipes"
        variant="secondary"
        icon={BookOpen}
        onPress={() => {
          onClose();
          navigation.navigate('RecipeBrowser', { collection: 'all' });
        }}
      />
    </>
  );
}
