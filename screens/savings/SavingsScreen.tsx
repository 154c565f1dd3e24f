import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function SavingsScreen() {
  return (
    <Screen>
      <ScreenTitle title="Savings" />
    </Screen>
  );
}
