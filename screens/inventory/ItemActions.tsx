import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Recycle from 'lucide-react-native/icons/recycle';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { RemovalOutcome } from '../../domain/inventory/removal';
import { TONES, type Tone } from '../../theme/tones';

interface ItemActionsProps {
  onFindRecipes: () => void;
  onRemove: (outcome: RemovalOutcome) => void;
}

/** What can be done with a stored item besides editing it. */
export function ItemActions({ onFindRecipes, onRemove }: ItemActionsProps) {
  const isStacked = useIsLargeText();
  return (
    <View className={clsx('gap-2 pb-4', !isStacked && 'flex-row')}>
      <ActionTile icon={ChefHat} tone="primary" label="Find recipes" onPress={onFindRecipes} />
      <ActionTile
        icon={CircleCheck}
        tone="success"
        label="Used up"
        onPress={() => onRemove('used_up')}
      />
      <ActionTile
        icon={Recycle}
        tone="neutral"
        label="Thrown away"
        onPress={() => onRemove('thrown_away')}
      />
    </View>
  );
}

interface ActionTileProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function ActionTile({ icon, tone, label, onPress }: ActionTileProps) {
  const { backgroundClassName, color } = TONES[tone];
  const isStacked = useIsLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx(
        'items-center rounded-tile py-2.5 active:opacity-60',
        isStacked ? 'flex-row gap-2.5 px-3.5' : 'flex-1 gap-1 px-0.5',
        backgroundClassName,
      )}
    >
      <Icon icon={icon} color={color} />
      <Text variant="badge" color={color} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
