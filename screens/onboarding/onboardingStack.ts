import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PreferenceTopicName } from '../../components/preferences/preferenceTopics';

type OnboardingParamList = Record<'welcome' | PreferenceTopicName, undefined>;

export type OnboardingScreenProps<Name extends keyof OnboardingParamList> = NativeStackScreenProps<
  OnboardingParamList,
  Name
>;

export const OnboardingStack = createNativeStackNavigator<OnboardingParamList>();
