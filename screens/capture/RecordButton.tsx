import clsx from 'clsx';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useRef, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useDevice } from '../../contexts/ServicesContext';
import { useColors } from '../../theme/ThemeScope';

const HOLD_DELAY_MILLISECONDS = 350;
/** A finger that drifts while its owner unpacks a bag must not end the recording. */
const PRESS_RETENTION_DISTANCE = 200;

interface RecordButtonProps {
  isRecording: boolean;
  isSaving: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while it is held. A tap, or a screen reader's activation, starts or stops instead. */
export function RecordButton({ isRecording, isSaving, onStart, onStop }: RecordButtonProps) {
  const { haptics } = useDevice();
  const colors = useColors();
  const [isPressed, setIsPressed] = useState(false);
  const gestureRef = useRef({ hasStartedRecording: false, isHold: false });
  const stopsOnTap = isRecording && !isPressed;

  function toggleRecording() {
    haptics.play('impact');
    if (isRecording) onStop();
    else onStart();
  }

  function handlePressIn() {
    gestureRef.current = { hasStartedRecording: !isRecording, isHold: false };
    if (isRecording) return;
    setIsPressed(true);
    toggleRecording();
  }

  function handlePressOut() {
    setIsPressed(false);
    if (!gestureRef.current.isHold) return;
    gestureRef.current = { hasStartedRecording: false, isHold: false };
    if (isRecording) toggleRecording();
  }

  // Not called after a hold. A screen reader calls it without `handlePressIn`.
  function handlePress() {
    if (!gestureRef.current.hasStartedRecording) toggleRecording();
    gestureRef.current.hasStartedRecording = false;
  }

  function getInstruction() {
    if (isSaving) return 'Saving…';
    if (!isRecording) return 'Hold to talk, or tap';
    return stopsOnTap ? 'Tap when you’re done' : 'Let go when you’re done';
  }

  return (
    <View className="items-center gap-3 px-5 pb-2">
      <Pressable
        role="button"
        aria-label={isRecording ? 'Stop recording' : 'Start recording'}
        disabled={isSaving}
        delayLongPress={HOLD_DELAY_MILLISECONDS}
        pressRetentionOffset={PRESS_RETENTION_DISTANCE}
        onPressIn={handlePressIn}
        onLongPress={() => {
          gestureRef.current.isHold = true;
        }}
        onPressOut={handlePressOut}
        onPress={handlePress}
        className={clsx(
          'size-[136px] items-center justify-center rounded-full',
          isRecording && 'bg-primary-subtle',
        )}
      >
        <View className="size-[100px] items-center justify-center rounded-full bg-primary">
          {isSaving ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon
              icon={stopsOnTap ? Square : Mic}
              isFilled={stopsOnTap}
              color="onPrimary"
              size={stopsOnTap ? 30 : 38}
            />
          )}
        </View>
      </Pressable>
      <Text font="semibold" className="text-center">
        {getInstruction()}
      </Text>
    </View>
  );
}
