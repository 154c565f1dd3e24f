import clsx from 'clsx';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColors } from '../../theme/ThemeScope';

interface ShutterButtonProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, isDisabled, onPress }: ShutterButtonProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      className={clsx(
        'size-20 rounded-full border-4 border-text p-1 active:opacity-70',
        isDisabled && 'opacity-40',
      )}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-primary">
        {isBusy && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
      </View>
    </Pressable>
  );
}
