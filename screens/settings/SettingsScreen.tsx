import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenTitle title="Settings" />
    </Screen>
  );
}
