import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { useDevice } from '../contexts/ServicesContext';
import type { Option } from '../utils/labels';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { haptics } = useDevice();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-surface-muted p-0.5"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            className={clsx(
              'min-h-11 items-center justify-center rounded-3xl active:opacity-60',
              isLargeText ? 'grow px-3' : 'flex-1 px-1',
              isSelected && 'bg-text',
            )}
          >
            <Text
              variant="caption"
              font="semibold"
              className="text-center"
              color={isSelected ? 'background' : 'text'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
