import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function EstimateNote() {
  return (
    <View className="flex-row items-center gap-2 pt-3">
      <Icon icon={Info} color="textMuted" size={16} />
      <Text variant="caption" color="textMuted" className="flex-1">
        An estimate. It varies by household, food prices and usage.
      </Text>
    </View>
  );
}
