import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { remindersSetting } from '../../database/reminders';
import { scheduleReminders } from '../../services/reminders/scheduleReminders';
import { useInventoryItems } from '../inventory/useInventoryItems';
import { useAction } from '../useAction';
import { useSetting } from '../useSetting';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the pending reminders in step with the stock, and opens the recipes when one is pressed. */
export function useReminders(): void {
  const { notifications } = useDevice();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const items = useInventoryItems();
  const settings = useSetting(remindersSetting);
  // Changes on each return to the foreground, which also follows a change of time zone.
  const { checkedAt } = useNotificationPermission();

  const { run: rescheduleReminders } = useAction(scheduleReminders, {
    onError: () => {
      if (settings.isEnabled) showToast({ message: 'Your reminders couldn’t be updated.' });
    },
  });

  useEffect(() => {
    if (checkedAt > 0) rescheduleReminders({ items, settings });
  }, [rescheduleReminders, items, settings, checkedAt]);

  useEffect(
    () =>
      notifications.subscribeToPresses('reminders', () => {
        navigation.dispatch(CommonActions.navigate('RecipeBrowser', { isUseSoon: true }));
      }),
    [notifications, navigation],
  );
}
