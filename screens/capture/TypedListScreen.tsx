import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TopBar } from '../../components/TopBar';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useReview } from '../../hooks/capture/useReviews';
import { useTranscriptForm } from '../../hooks/capture/useTranscriptForm';
import type { StackScreenProps } from '../../navigation/types';
import { ReceiptPhotoButton } from './ReceiptPhotoButton';

const EXAMPLE_LIST =
  'For example:\n2 L milk\n6 eggs\n500 g mince, use by Friday\nPeas in the freezer';
/** Leaves the field, which scrolls by itself, in view above the keyboard. */
const WINDOW_HEIGHT_SHARE = 0.27;

export function TypedListScreen({ navigation, route }: StackScreenProps<'TypedList'>) {
  const capture = useReview(route.params?.captureId)?.capture ?? null;
  const height = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  const isSavedRef = useRef(false);
  const form = useTranscriptForm(capture, captureId => {
    isSavedRef.current = true;
    if (capture) navigation.goBack();
    else navigation.replace('Review', { captureId });
  });
  const isTranscript = capture?.kind === 'voice' && Boolean(capture.transcript);

  return (
    <Screen
      footer={<Button label="Review items" isLoading={form.isSaving} onPress={form.submitForm} />}
    >
      <TopBar actions={capture && <ReceiptPhotoButton capture={capture} />} />
      <ScreenScrollView>
        <ScreenTitle
          title={isTranscript ? 'Fix the words' : 'Type a list'}
          subtitle={
            isTranscript
              ? 'Change anything we misheard and we’ll read it again.'
              : 'Or paste one, or dictate with your keyboard.'
          }
        />
        <FormTextField
          control={form.control}
          name="text"
          label={isTranscript ? 'What you said' : 'Your list'}
          placeholder={EXAMPLE_LIST}
          hint="One item on each line, or with commas between. Amounts, prices and dates are optional."
          multiline
          autoFocus
          style={{ height }}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard hasChanges={form.hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
