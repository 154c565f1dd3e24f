import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** The last row of an editable list. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center gap-4 py-2 pl-[18px] pr-3.5 active:bg-surface-muted"
    >
      <Icon icon={Plus} color="primary" />
      <Text variant="label" color="primary" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
