import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PreferencePage } from '../../components/preferences/PreferencePage';
import {
  PREFERENCE_TOPIC_NAMES,
  type PreferenceTopicName,
} from '../../components/preferences/preferenceTopics';
import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useCompleteOnboarding } from '../../hooks/account/useCompleteOnboarding';
import type { OnboardingScreenProps } from './onboardingStack';

export function PreferenceStep({ navigation, route }: OnboardingScreenProps<PreferenceTopicName>) {
  const complete = useCompleteOnboarding();
  const stepCount = PREFERENCE_TOPIC_NAMES.length;
  const stepIndex = PREFERENCE_TOPIC_NAMES.indexOf(route.name);
  const nextTopicName = PREFERENCE_TOPIC_NAMES[stepIndex + 1];

  return (
    <Screen
      footer={
        nextTopicName ? (
          <Button
            label="Continue"
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate(nextTopicName)}
          />
        ) : (
          <Button label="Open my pantry" onPress={complete.run} />
        )
      }
    >
      <TopBar
        center={
          <Text variant="caption" font="semibold" color="textMuted">
            {stepIndex + 1} of {stepCount}
          </Text>
        }
        actions={
          nextTopicName && (
            <Button
              label="Skip all"
              variant="plain"
              isCompact
              className="-mr-4"
              onPress={complete.run}
            />
          )
        }
      />
      <View className="pb-2">
        <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
      </View>
      <PreferencePage topicName={route.name} heading="question" />
    </Screen>
  );
}
