import { View } from 'react-native';
import { Text } from '../../../components/Text';

export function StepList({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" aria-label="Steps" className="gap-4 pt-1">
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible className="flex-row items-start gap-3">
          <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-subtle px-1">
            <Text variant="caption" font="bold" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </View>
  );
}
