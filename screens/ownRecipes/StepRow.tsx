import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';

interface StepRowProps {
  number: number;
  text: string;
  /** Without it the row only previews the step. */
  onPress?: () => void;
}

export function StepRow({ number, text, onPress }: StepRowProps) {
  return (
    <Pressable
      role={onPress ? 'button' : undefined}
      aria-label={onPress && `Step ${number}: ${text}`}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="min-h-[54px] flex-row items-start gap-3 p-3.5 active:bg-surface-muted"
    >
      <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-subtle px-1">
        <Text variant="caption" font="bold" color="primary">
          {number}
        </Text>
      </View>
      <Text numberOfLines={onPress ? undefined : 2} className="flex-1 pt-0.5">
        {text}
      </Text>
    </Pressable>
  );
}
