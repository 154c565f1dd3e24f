import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Lock from 'lucide-react-native/icons/lock';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { getLeftoverDates, getMaxServings, getMoveDates } from '../../domain/planning/mealEdits';
import type { MealView } from '../../domain/planning/weekView';
import { useMealActions } from '../../hooks/plan/useMealActions';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';

export type MealPage = 'options' | 'swap' | 'move' | 'cookExtra';

interface MealOptionsProps {
  plan: WeekPlan;
  view: MealView;
  onOpenPage: (page: MealPage) => void;
  onClose: () => void;
}

export function MealOptions({
  plan,
  view: { meal, state },
  onOpenPage,
  onClose,
}: MealOptionsProps) {
  const { formatRelativeDate } = useFormatter();
  const { remove, setLock, setServings } = useMealActions();
  const { meals, context } = plan;
  const isToCook = state.kind === 'toCook';
  const isAdjustable = isToCook || state.kind === 'leftovers';

  return (
    <>
      {isAdjustable && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" color="textMuted">
            {formatRelativeDate(meal.date)}
          </Text>
          <Stepper
            value={meal.servings}
            maximum={getMaxServings(meals, meal)}
            noun={['serving', 'servings']}
            onChange={servings => setServings.run({ mealId: meal.id, servings })}
          />
        </View>
      )}
      <CardList>
        {state.kind !== 'cooked' && (
          <ListRow
            title="Swap"
            leading={<IconTile icon={Repeat} />}
            onPress={() => onOpenPage('swap')}
          />
        )}
        {isAdjustable && getMoveDates(meals, meal, context.today).length > 0 && (
          <ListRow
            title="Move to another day"
            leading={<IconTile icon={CalendarDays} />}
            onPress={() => onOpenPage('move')}
          />
        )}
        {isToCook && getLeftoverDates(meals, meal, context.today).length > 0 && (
          <ListRow
            title="Cook extra for another day"
            subtitle={state.match.recipe.isBatchFriendly ? 'This dish keeps well' : undefined}
            leading={<IconTile icon={Refrigerator} />}
            onPress={() => onOpenPage('cookExtra')}
          />
        )}
        {isToCook && (
          <SwitchRow
            title="Lock"
            subtitle="Keep it when you plan again"
            leading={<IconTile icon={Lock} />}
            value={meal.isLocked}
            onChange={isLocked => setLock.run({ mealId: meal.id, isLocked })}
          />
        )}
        <ListRow
          title="Remove from plan"
          titleColor="danger"
          leading={<IconTile icon={Trash} tone="danger" />}
          trailing={null}
          onPress={() => {
            remove.run(meal.id);
            onClose();
          }}
        />
      </CardList>
    </>
  );
}
