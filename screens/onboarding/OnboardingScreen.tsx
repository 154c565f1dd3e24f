import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';

export function OnboardingScreen() {
  return (
    <Screen>
      <ScreenTitle title="Onboarding" />
    </Screen>
  );
}
