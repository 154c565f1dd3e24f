import { Pressable } from 'react-native';
import { StepNumber } from '../../components/recipes/StepNumber';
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
      <StepNumber number={number} />
      <Text numberOfLines={onPress ? undefined : 2} className="flex-1 pt-0.5">
        {text}
      </Text>
    </Pressable>
  );
}
