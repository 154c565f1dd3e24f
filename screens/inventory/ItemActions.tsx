import type { LucideIcon } from 'lucide-react-native';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Recycle from 'lucide-react-native/icons/recycle';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { RemovalOutcome } from '../../domain/inventory/removal';
import { TONES, type Tone } from '../../theme/tones';

interface ItemActionsProps {
  onFindRecipes: () => void;
  onRemove: (outcome: RemovalOutcome) => void;
}

/** What can be done with a stored item besides editing it. */
export function ItemActions({ onFindRecipes, onRemove }: ItemActionsProps) {
  return (
    <View className="flex-row flex-wrap gap-2 pb-4">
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
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-w-20 grow items-center gap-1 rounded-tile px-1.5 py-2.5 active:opacity-60 ${backgroundClassName}`}
    >
      <Icon icon={icon} color={color} />
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
