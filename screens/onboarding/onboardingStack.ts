import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PreferenceTopicName } from '../../components/preferences/preferenceTopics';

type OnboardingStepParamList = Record<'welcome' | PreferenceTopicName, undefined>;

export type OnboardingScreenProps<Name extends keyof OnboardingStepParamList> =
  NativeStackScreenProps<OnboardingStepParamList, Name>;

export const OnboardingStack = createNativeStackNavigator<OnboardingStepParamList>();
