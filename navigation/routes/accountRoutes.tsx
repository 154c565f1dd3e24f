import type { PreferenceTopicName } from '../../components/preferences/preferenceTopics';
import { SignInCodeScreen } from '../../screens/account/SignInCodeScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';
import { BackupScreen } from '../../screens/settings/backup/BackupScreen';
import { LicencesScreen } from '../../screens/settings/licences/LicencesScreen';
import { PreferenceScreen } from '../../screens/settings/PreferenceScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { RemindersScreen } from '../../screens/settings/RemindersScreen';
import { Stack } from '../stack';

type SignInDestination = 'ReceiptCapture' | 'VoiceLog';

export type AccountParamList = {
  /** After sign-in the screen is replaced by `next`, or else closes. */
  SignIn: { next: SignInDestination } | undefined;
  SignInCode: { email: string; next?: SignInDestination };
  Preference: { topicName: PreferenceTopicName };
  Reminders: undefined;
  Backup: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    <Stack.Screen name="Preference" component={PreferenceScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licences" component={LicencesScreen} />
  </>
);
