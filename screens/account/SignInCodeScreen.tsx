import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { extractSignInCode } from '../../domain/signInInput';
import { hasErrorCode } from '../../hooks/account/requestFailures';
import { useRequestCode, useVerifyCode } from '../../hooks/account/useSignIn';
import type { StackScreenProps } from '../../navigation/types';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../shared/limits';
import { FONTS } from '../../theme/fonts';
import { RequestFailureBanner } from './RequestFailureBanner';

/** The email screen and this one. */
const SIGN_IN_SCREEN_COUNT = 2;
const CODE_STYLE = { fontFamily: FONTS.serif, fontSize: 28, letterSpacing: 10 };

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>) {
  const { email, next } = route.params;
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const resend = useRequestCode(() => setCode(''));
  const verify = useVerifyCode(error => {
    // An empty field lets autofill and paste enter the next code.
    if (hasErrorCode(error, 'invalid_code')) setCode('');
  });

  useEffect(() => {
    if (!verify.isSuccess) return;
    navigation.pop(SIGN_IN_SCREEN_COUNT);
    if (next) navigation.navigate(next);
  }, [verify.isSuccess, navigation, next]);

  function submitCode(submittedCode: string) {
    const isComplete = submittedCode.length === SIGN_IN_CODE_LENGTH;
    setIsIncomplete(!isComplete);
    if (!isComplete) return;
    resend.reset();
    verify.run({ email, code: submittedCode });
  }

  function changeCode(text: string) {
    const newCode = extractSignInCode(text);
    setCode(newCode);
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  function resendCode() {
    verify.reset();
    resend.run(email);
  }

  return (
    <Screen
      footer={
        <Button
          label="Sign in"
          isLoading={verify.isPending}
          isDisabled={verify.isSuccess}
          onPress={() => submitCode(code)}
        />
      }
    >
      <TopBar />
      <ScreenScrollView>
        <ScreenIntroduction title="Check your email">
          {'We sent a code to\n'}
          <Text font="semibold">{email}</Text>
        </ScreenIntroduction>
        <View className="gap-4">
          {/* `maxLength` would cut off a pasted code that has spaces. */}
          <TextField
            label="Code"
            hint={`${SIGN_IN_CODE_LENGTH} digits, good for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes`}
            value={code}
            error={isIncomplete ? `Enter all ${SIGN_IN_CODE_LENGTH} digits` : undefined}
            placeholder={'·'.repeat(SIGN_IN_CODE_LENGTH)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            maxFontSizeMultiplier={1.3}
            style={[CODE_STYLE, { textAlign: 'center' }]}
            onChangeText={changeCode}
            onSubmitEditing={() => submitCode(code)}
          />
          {hasErrorCode(verify.error, 'invalid_code') ? (
            <Banner
              tone="danger"
              message="That code is wrong or has expired."
              action={{ label: 'Sign in again', onPress: resendCode }}
            />
          ) : (
            <RequestFailureBanner
              error={verify.error ?? resend.error}
              onRetry={verify.error ? () => submitCode(code) : resendCode}
            />
          )}
          {resend.isSuccess && (
            <Banner tone="success" message="We’ve sent a new code. Use the latest email." />
          )}
          <View className="items-center pt-2">
            <Artwork name="envelope" size={56} rotation={-6} />
            <Text variant="caption" color="textMuted" className="mt-1 text-center">
              No email? Look in your spam folder.
            </Text>
            <Button
              label="Send a new code"
              variant="plain"
              isCompact
              isLoading={resend.isPending}
              isDisabled={verify.isPending}
              onPress={resendCode}
            />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
