import { ActivityIndicator, View } from 'react-native';
import { useColors } from '../theme/ThemeScope';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  return (
    <View className="grow items-center justify-center py-10">
      <ActivityIndicator aria-label={label} size="large" color={useColors().primary} />
    </View>
  );
}
