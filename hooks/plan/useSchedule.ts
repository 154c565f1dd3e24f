import { scheduleSetting } from '../../database/schedule';
import type { Schedule } from '../../domain/planning/schedule';
import { updateScheduleDay } from '../../services/plan/scheduleActions';
import { useAction } from '../useAction';
import { useSetting } from '../useSetting';

export function useSchedule(): Schedule {
  return useSetting(scheduleSetting);
}

export function useUpdateScheduleDay() {
  return useAction(updateScheduleDay);
}
