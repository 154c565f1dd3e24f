import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import { useDevice } from '../contexts/ServicesContext';
import type { Option } from '../utils/labels';
import { Text } from './Text';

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
              'min-h-11 grow items-center justify-center rounded-3xl px-3 active:opacity-60',
              isSelected && 'bg-text',
            )}
          >
            <Text variant="caption" font="semibold" color={isSelected ? 'background' : 'text'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
