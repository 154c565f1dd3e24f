import { describeNeeds } from '../../components/recipes/WhyLine';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { explainMatch } from '../../domain/matching/explanation';
import type { RecipeMatch } from '../../domain/matching/matchRecipe';
import { getRescuedFoods } from '../../domain/planning/weekView';
import { describeRescuedFoods } from './wording';

/** "Uses spinach before Tuesday. Needs cream" */
export function MealReason({ match }: { match: RecipeMatch }) {
  const today = useToday();
  const { formatWeekday } = useFormatter();
  const rescuedFoods = getRescuedFoods(match, today);
  const { neededFoods } = explainMatch(match);

  return (
    <Text variant="caption" color="textMuted">
      {rescuedFoods.length > 0 && (
        <>
          {'Uses '}
          <Text variant="caption" font="semibold" color="warning">
            {describeRescuedFoods(rescuedFoods, today, formatWeekday)}
          </Text>
          {'. '}
        </>
      )}
      {neededFoods.length > 0 ? `Needs ${describeNeeds(neededFoods)}` : 'Nothing to buy'}
    </Text>
  );
}
