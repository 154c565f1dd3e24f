import { View } from 'react-native';
import { StepNumber } from '../../../components/recipes/StepNumber';
import { Text } from '../../../components/Text';

export function StepList({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" aria-label="Steps" className="gap-4 pt-1">
      {steps.map((step, index) => (
        <View key={index} role="listitem" accessible className="flex-row items-start gap-3">
          <StepNumber number={index + 1} />
          <Text className="flex-1 pt-0.5">{step}</Text>
        </View>
      ))}
    </View>
  );
}
