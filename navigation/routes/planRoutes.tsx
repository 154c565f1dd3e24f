import { ScheduleScreen } from '../../screens/plan/ScheduleScreen';
import { Stack } from '../stack';

export type PlanParamList = {
  Schedule: undefined;
};

export const planRoutes = <Stack.Screen name="Schedule" component={ScheduleScreen} />;
