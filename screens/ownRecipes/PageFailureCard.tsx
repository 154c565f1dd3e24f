import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

interface PageFailureCardProps {
  title: string;
  message: string;
  onPasteText: () => void;
}

export function PageFailureCard({ title, message, onPasteText }: PageFailureCardProps) {
  return (
    <View className="gap-3 rounded-card bg-warning-subtle p-4">
      <View role="alert" aria-live="polite" accessible className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon icon={CircleAlert} color="warning" size={18} />
          <Text variant="label" color="warning" className="flex-1">
            {title}
          </Text>
        </View>
        <Text>{message}</Text>
      </View>
      <Button
        label="Paste the text instead"
        icon={ClipboardPaste}
        variant="secondary"
        isCompact
        onPress={onPasteText}
      />
    </View>
  );
}
