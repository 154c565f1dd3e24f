import { useFormatter } from '../../contexts/FormatterContext';
import { useToday } from '../../contexts/TodayContext';
import { remindersSetting } from '../../database/reminders';
import { toLocalInstant } from '../../shared/dates';
import { useSetting, useUpdateSetting } from '../useSetting';
import { useNotificationPermission } from './useNotificationPermission';

export function useReminderSettings() {
  const { isEnabled, hour, minute } = useSetting(remindersSetting);
  const { run: updateSettings } = useUpdateSetting(remindersSetting);
  const permission = useNotificationPermission();
  const { formatTime } = useFormatter();
  const time = toLocalInstant(useToday(), hour, minute);

  return {
    isEnabled,
    isBlocked: isEnabled && permission.isDenied,
    time,
    timeText: formatTime(time),
    setIsEnabled(isNowEnabled: boolean) {
      updateSettings({ isEnabled: isNowEnabled });
      if (isNowEnabled) permission.requestPermission({ onDenial: 'stay' });
    },
    setTime: (instant: Date) =>
      updateSettings({ hour: instant.getHours(), minute: instant.getMinutes() }),
    // After a restore the system has not asked yet, and iOS lists no switch until it has.
    allowNotifications: () => permission.requestPermission({ onDenial: 'open_settings' }),
  };
}
