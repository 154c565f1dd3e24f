import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import type { Capture, CaptureError } from '../../domain/capture/capture';
import { useRetryCapture } from '../../hooks/capture/useReviewActions';
import { useUploadState } from '../../hooks/capture/useUploadState';
import { useStackNavigation } from '../../navigation/stack';
import { useColors } from '../../theme/ThemeScope';
import { describeUpload } from '../capture/describeCapture';

/** The errors that the same file would meet again, so that Retry takes a new one. */
const FILE_ERRORS: (CaptureError | null)[] = ['too_large', 'unreadable', 'media_missing'];

interface UploadStatusProps {
  capture: Capture;
  onStartAgain: () => void;
  onEnterManually: () => void;
  onLeave: () => void;
}

export function UploadStatus({
  capture,
  onStartAgain,
  onEnterManually,
  onLeave,
}: UploadStatusProps) {
  const navigation = useStackNavigation();
  const colors = useColors();
  const state = useUploadState(capture);
  const retry = useRetryCapture();
  const isInProgress = state === 'uploading' || state === 'retrying';
  const mediaArtwork = capture.kind === 'voice' ? 'studio-microphone' : 'receipt';

  return (
    <ScreenScrollView>
      <EmptyState
        artwork={state === 'offline' ? 'satellite-antenna' : mediaArtwork}
        accents={isInProgress ? ['carrot', 'cheese-wedge', 'baguette-bread', 'tomato'] : []}
        {...describeUpload(capture, state)}
      >
        {isInProgress && (
          <ActivityIndicator aria-label="In progress" size="large" color={colors.primary} />
        )}
        {state === 'offline' && <Button label="Back to inventory" onPress={onLeave} />}
        {state === 'needs_sign_in' && (
          <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        )}
        {state === 'failed' && (
          <Button
            label="Retry"
            onPress={
              FILE_ERRORS.includes(capture.error) ? onStartAgain : () => retry.run(capture.id)
            }
          />
        )}
        {state !== 'uploading' && (
          <Button label="Enter manually" variant="secondary" onPress={onEnterManually} />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
