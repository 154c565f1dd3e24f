import { PREFERENCE_TOPIC_NAMES } from '../../components/preferences/preferenceTopics';
import { renderScreenBoundary } from '../../navigation/ScreenBoundary';
import { OnboardingStack } from './onboardingStack';
import { PreferenceStep } from './PreferenceStep';
import { WelcomeStep } from './WelcomeStep';

/** Each step is a screen, so that Android's back button and the iOS swipe go back one step. */
export function OnboardingScreen() {
  return (
    <OnboardingStack.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{ headerShown: false }}
    >
      <OnboardingStack.Screen name="welcome" component={WelcomeStep} />
      {PREFERENCE_TOPIC_NAMES.map(topicName => (
        <OnboardingStack.Screen key={topicName} name={topicName} component={PreferenceStep} />
      ))}
    </OnboardingStack.Navigator>
  );
}
