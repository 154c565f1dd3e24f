import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useVoiceRecording, type RecordingProblem } from '../../hooks/capture/useVoiceRecording';
import { MAX_RECORDING_SECONDS } from '../../shared/limits';
import { formatDuration } from '../../utils/text';
import { LevelMeter } from './LevelMeter';
import { RecordButton } from './RecordButton';

const PROBLEM_MESSAGES: Record<RecordingProblem, string> = {
  too_short: 'That was too short. Keep recording until you’ve finished speaking.',
  interrupted: 'The recording was interrupted before you’d said anything. Try again.',
  recorder_failed: 'The microphone didn’t start. End any call or recording, then try again.',
  save_failed: 'That recording wasn’t saved. Check your phone’s free space and try again.',
};

export function VoiceRecorder({ onQueued }: { onQueued: (captureId: string) => void }) {
  const insets = useSafeAreaInsets();
  const { state, startRecording, stopRecording } = useVoiceRecording(onQueued);
  const { elapsedMilliseconds, levels } =
    'levels' in state ? state : { elapsedMilliseconds: 0, levels: [] };
  const problem = state.status === 'idle' ? state.problem : null;
  const isLargeText = useIsLargeText();
  // Large text leaves no room for both the prompt and the timer.
  const showsPrompt = !isLargeText || state.status === 'idle';

  return (
    <View className="flex-1" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
      <ScrollView tabIndex={0} contentContainerClassName="grow px-5">
        {showsPrompt && <Prompt problem={problem} />}
        <View className="grow items-center justify-center gap-3 py-2">
          <LevelMeter levels={levels} />
          <View role="timer" className="flex-row items-baseline gap-1.5">
            <Text variant="title" style={{ fontVariant: ['tabular-nums'] }}>
              {formatDuration(elapsedMilliseconds / 1000)}
            </Text>
            <Text variant="caption" font="semibold" color="textMuted">
              of {formatDuration(MAX_RECORDING_SECONDS)}
            </Text>
          </View>
        </View>
      </ScrollView>
      <RecordButton
        isRecording={state.status === 'recording'}
        isSaving={state.status === 'saving' || state.status === 'queued'}
        onStart={startRecording}
        onStop={stopRecording}
      />
    </View>
  );
}

function Prompt({ problem }: { problem: RecordingProblem | null }) {
  return (
    <>
      <ScreenTitle title="What did you buy?" />
      {problem ? (
        <Banner tone="warning" message={PROBLEM_MESSAGES[problem]} />
      ) : (
        <Text color="textMuted" className="-mt-2">
          Try “two litres of milk, a dozen eggs, and some peas in the freezer”.
        </Text>
      )}
    </>
  );
}
