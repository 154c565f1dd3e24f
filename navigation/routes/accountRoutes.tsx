import type { PreferenceTopicName } from '../../components/preferences/preferenceTopics';
import { SignInCodeScreen } from '../../screens/account/SignInCodeScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { PreferenceScreen } from '../../screens/settings/PreferenceScreen';
import { Stack } from '../stack';

type SignInDestination = 'ReceiptCapture' | 'VoiceLog';

export type AccountParamList = {
  /** After sign-in the screen is replaced by `next`, or else closes. */
  SignIn: { next: SignInDestination } | undefined;
  SignInCode: { email: string; next?: SignInDestination };
  Preference: { topicName: PreferenceTopicName };
};

export const accountRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="Preference" component={PreferenceScreen} />
  </>
);
