import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function PlanScreen() {
  return (
    <Screen>
      <ScreenTitle title="Plan" />
    </Screen>
  );
}
