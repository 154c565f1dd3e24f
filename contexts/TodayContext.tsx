import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { addDays, toCalendarDate, toLocalInstant, type CalendarDate } from '../shared/dates';
import { useDevice } from './ServicesContext';

const TodayContext = createContext<CalendarDate | null>(null);

/** Provides the device's date, and updates it at midnight and on return to the foreground. */
export function TodayProvider({ children }: { children: ReactNode }) {
  const { clock } = useDevice();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday() {
      const now = clock.now();
      const date = toCalendarDate(now);
      setToday(date);
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshToday,
        toLocalInstant(addDays(date, 1), 0).getTime() - now.getTime(),
      );
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday was called outside TodayProvider');
  return today;
}
