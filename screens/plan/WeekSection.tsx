import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { useFormatter } from '../../contexts/FormatterContext';
import { PLAN_DAY_COUNT } from '../../domain/planning/plannedMeal';
import { isUnplanned } from '../../domain/planning/weekView';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { useWeekActions } from '../../hooks/plan/useMealActions';
import type { WeekPlan } from '../../hooks/plan/useWeekPlan';
import { useStackNavigation } from '../../navigation/stack';
import { addDays } from '../../shared/dates';
import { formatCount } from '../../utils/text';
import { PlanSummary } from './PlanSummary';
import { WeekDays } from './WeekDays';

interface WeekSectionProps {
  plan: WeekPlan;
  entries: readonly ShoppingEntry[];
  sectionControl: ReactNode;
  onOpenList: () => void;
}

export function WeekSection({ plan, entries, sectionControl, onOpenList }: WeekSectionProps) {
  const navigation = useStackNavigation();
  const { formatDate } = useFormatter();
  const { context, days, outlook } = plan;
  const hasMeals = days.some(day => day.meals.length > 0);
  const unavailableCount = days
    .flatMap(day => day.meals)
    .filter(({ state }) => state.kind === 'excluded' || state.kind === 'deleted').length;
  const { fill, clear } = useWeekActions(hasMeals);
  const fillWeek = () => fill.run(context);
  const openSchedule = () => navigation.navigate('Schedule');
  const planButton = (
    <Button
      label="Plan my week"
      icon={WandSparkles}
      isLoading={fill.isPending}
      onPress={fillWeek}
    />
  );

  return (
    // The key returns a new plan to the top of the screen.
    <ScreenScrollView key={hasMeals ? 'planned' : 'empty'}>
      <ScreenTitle
        title="Plan"
        subtitle={`${formatDate(context.today)} to ${formatDate(addDays(context.today, PLAN_DAY_COUNT - 1))}`}
        actions={
          <IconButton icon={CalendarClock} label="Cooking schedule" onPress={openSchedule} />
        }
      />
      {sectionControl}
      {hasMeals ? (
        <>
          {isUnplanned(days) && <View className="mt-3">{planButton}</View>}
          {unavailableCount > 0 && (
            <Banner
              tone="danger"
              className="mt-3"
              message={`${formatCount(unavailableCount, 'meal')} can’t be cooked.`}
              action={{ label: 'Replan', onPress: fillWeek }}
            />
          )}
          <PlanSummary plan={plan} entries={entries} onOpenList={onOpenList} />
          <WeekDays plan={plan} />
          <View className="mt-6 gap-2">
            {!isUnplanned(days) && (
              <>
                <Button
                  label="Plan again"
                  variant="secondary"
                  icon={RefreshCw}
                  isLoading={fill.isPending}
                  onPress={fillWeek}
                />
                <Text variant="caption" color="textMuted" className="text-center">
                  Locked and cooked meals stay.
                </Text>
              </>
            )}
            <Button label="Clear plan" variant="plain" isCompact onPress={() => clear.run()} />
          </View>
        </>
      ) : (
        <EmptyState
          isDense
          artwork="shallow-pan-of-food"
          accents={['carrot', 'spiral-calendar', 'brown-mushroom', 'tomato']}
          title="What’s cooking?"
          message={
            outlook.length > 0
              ? `Get a meal a day that starts with your ${formatCount(outlook.length, 'expiring food')}.`
              : 'Get a meal a day that fits your time and uses what you have.'
          }
        >
          {planButton}
          <Button label="Choose cooking days" variant="secondary" onPress={openSchedule} />
        </EmptyState>
      )}
    </ScreenScrollView>
  );
}
