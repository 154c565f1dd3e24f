import { zodResolver } from '@hookform/resolvers/zod';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { emailFormSchema } from '../../domain/signInInput';
import { hasErrorCode } from '../../hooks/account/requestFailures';
import { useRequestCode } from '../../hooks/account/useSignIn';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/types';
import { RequestFailureBanner } from './RequestFailureBanner';

const REASONS = {
  ReceiptCapture: 'Scanning a receipt needs an account.',
  VoiceLog: 'Adding by voice needs an account.',
  none: 'Scan receipts, add by voice and get new recipes.',
  expired: 'Your sign-in has run out.',
};

const ASSURANCES = [
  'New here? This signs you up.',
  'Your pantry stays on this phone.',
  'No password, no newsletters.',
];

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>) {
  const next = route.params?.next;
  const isExpired = useSession().status === 'expired';
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const request = useRequestCode(email => {
    if (navigation.isFocused()) navigation.navigate('SignInCode', { email, next });
  });
  const isAddressRefused = hasErrorCode(request.error, 'invalid_request');

  function sendCode() {
    void form.handleSubmit(({ email }) => request.run(email))();
  }

  return (
    <Screen footer={<Button label="Send code" isLoading={request.isPending} onPress={sendCode} />}>
      <TopBar dismissal="close" />
      <ScreenScrollView>
        <ScreenIntroduction title={isExpired ? 'Sign in again' : 'Sign in'}>
          {REASONS[isExpired ? 'expired' : (next ?? 'none')]} We’ll email you a code.
        </ScreenIntroduction>
        <View className="gap-4">
          <FormTextField
            control={form.control}
            name="email"
            label="Email address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={sendCode}
            onChangeText={() => {
              if (request.error) request.reset();
            }}
            {...(isAddressRefused && { error: 'We can’t email that address. Check its spelling' })}
          />
          <RequestFailureBanner
            error={isAddressRefused ? null : request.error}
            onRetry={sendCode}
          />
          <Card className="gap-3 p-4">
            <View className="mb-1 flex-row items-center justify-center gap-6 rounded-tile bg-primary-subtle py-4">
              <Artwork name="receipt" size={52} rotation={-8} />
              <Artwork name="studio-microphone" size={52} />
              <Artwork name="pot-of-food" size={52} rotation={6} />
            </View>
            {ASSURANCES.map(assurance => (
              <View key={assurance} className="flex-row gap-2.5">
                <Icon icon={CircleCheck} color="success" size={18} />
                <Text variant="caption" font="medium" className="flex-1">
                  {assurance}
                </Text>
              </View>
            ))}
          </Card>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
