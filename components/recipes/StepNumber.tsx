import { View } from 'react-native';
import { Text } from '../Text';

export function StepNumber({ number }: { number: number }) {
  return (
    <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-subtle px-1">
      <Text variant="caption" font="bold" color="primary">
        {number}
      </Text>
    </View>
  );
}
