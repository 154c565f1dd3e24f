import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { needsCooking, type PlannedMeal } from '../../domain/planning/plannedMeal';
import type { MealView } from '../../domain/planning/weekView';
import { useStackNavigation } from '../../navigation/stack';
import { formatCount, formatList, formatMinutes } from '../../utils/text';
import { MealReason } from './MealReason';
import { MealTile } from './MealTile';

const PROBLEMS = {
  excluded: { label: 'Not for you', message: 'It no longer fits your diet or allergies. Swap it.' },
  deleted: { label: 'Recipe gone', message: 'This recipe has been deleted. Swap it.' },
};

export function PlannedMealCard({
  view,
  onOpenOptions,
}: {
  view: MealView;
  onOpenOptions: () => void;
}) {
  const navigation = useStackNavigation();
  const { meal, recipe, state } = view;
  const { formatWeekday } = useFormatter();

  function openMeal() {
    if (!recipe || state.kind === 'leftovers') {
      onOpenOptions();
      return;
    }
    const servings = state.kind === 'toCook' ? state.match.servings : meal.servings;
    navigation.navigate('RecipeDetail', { recipeId: recipe.id, servings });
  }

  return (
    <Card>
      <MealTile
        title={recipe?.title ?? meal.recipeTitle}
        recipe={recipe}
        hasCornerButton
        onPress={openMeal}
      >
        <MealDetails view={view} />
      </MealTile>
      <View className="absolute right-0 top-0.5">
        <IconButton
          icon={Ellipsis}
          label={`Options for ${meal.recipeTitle} on ${formatWeekday(meal.date)}`}
          variant="plain"
          color="textMuted"
          onPress={onOpenOptions}
        />
      </View>
    </Card>
  );
}

function MealDetails({ view: { meal, state } }: { view: MealView }) {
  const { formatWeekday } = useFormatter();
  const today = useToday();
  const servingsText = formatCount(meal.servings, 'serving');

  function describeSource(sourceMeal: PlannedMeal | undefined): string {
    if (!sourceMeal) return '';
    const isOverdue = sourceMeal.date < today && needsCooking(sourceMeal);
    return ` from ${formatWeekday(sourceMeal.date)}${isOverdue ? ', if you cooked it' : ''}`;
  }

  switch (state.kind) {
    case 'toCook': {
      const { match, leftovers } = state;
      const extraText = formatList(
        leftovers.map(({ date, servings }) => `${servings} for ${formatWeekday(date)}`),
      );
      const batchText = extraText ? `${servingsText}, plus ${extraText}` : servingsText;
      return (
        <>
          <DetailLine
            badge={meal.isLocked && <Badge label="Locked" icon={Lock} />}
            text={`${formatMinutes(match.recipe.totalMinutes)} · ${batchText}`}
          />
          <MealReason match={match} />
        </>
      );
    }
    case 'leftovers':
      return (
        <DetailLine
          badge={<Badge label="Leftovers" tone="primary" icon={Refrigerator} />}
          text={servingsText + describeSource(state.sourceMeal)}
        />
      );
    case 'cooked':
      return (
        <DetailLine
          badge={<Badge label="Cooked" tone="success" icon={Check} />}
          text={servingsText}
        />
      );
    case 'excluded':
    case 'deleted':
      return (
        <DetailLine
          badge={<Badge label={PROBLEMS[state.kind].label} tone="danger" icon={CircleAlert} />}
          text={PROBLEMS[state.kind].message}
        />
      );
  }
}

function DetailLine({ badge, text }: { badge: ReactNode; text: string }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {badge}
      <Text variant="caption" color="textMuted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
