import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { getPlanDates } from '../../domain/planning/plannedMeal';
import { getMaxMinutes, getScheduleDay } from '../../domain/planning/schedule';
import { MAX_MINUTES_OPTIONS } from '../../domain/preferences';
import { useSchedule, useUpdateScheduleDay } from '../../hooks/plan/useSchedule';
import { usePreferences } from '../../hooks/useSetting';
import type { StackScreenProps } from '../../navigation/types';
import { SettingsPage } from '../settings/SettingsPage';

const TIME_OPTIONS = MAX_MINUTES_OPTIONS.map(value => ({
  value,
  label: value === null ? 'Any' : `${value} min`,
}));

export function ScheduleScreen({ navigation }: StackScreenProps<'Schedule'>) {
  const { formatWeekday } = useFormatter();
  const today = useToday();
  const schedule = useSchedule();
  const preferences = usePreferences();
  const updateDay = useUpdateScheduleDay();

  return (
    <SettingsPage
      title="Cooking schedule"
      introduction="It repeats every week. Your plan and recipes keep to each day’s time."
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <CardList>
        {getPlanDates(today).map(date => {
          const { isCookingDay } = getScheduleDay(schedule, date);
          return (
            <View key={date}>
              <SwitchRow
                title={formatWeekday(date)}
                subtitle={isCookingDay ? undefined : 'Day off'}
                value={isCookingDay}
                onChange={value => updateDay.run({ date, changes: { isCookingDay: value } })}
              />
              {isCookingDay && (
                <View className="px-3 pb-3">
                  <SegmentedControl<number | null>
                    label={`Time on ${formatWeekday(date)}`}
                    options={TIME_OPTIONS}
                    value={getMaxMinutes(schedule, date, preferences)}
                    onChange={maxMinutes => updateDay.run({ date, changes: { maxMinutes } })}
                  />
                </View>
              )}
            </View>
          );
        })}
      </CardList>
    </SettingsPage>
  );
}
