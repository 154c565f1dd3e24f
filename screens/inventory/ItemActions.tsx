import ChefHat from 'lucide-react-native/icons/chef-hat';
import Check from 'lucide-react-native/icons/check';
import Recycle from 'lucide-react-native/icons/recycle';
import { Chip, ChipGroup } from '../../components/Chip';
import type { RemovalOutcome } from '../../domain/inventory/removal';
import { useStackNavigation } from '../../navigation/stack';

interface ItemActionsProps {
  itemId: string;
  onRemove: (outcome: RemovalOutcome) => void;
}

/** What can be done with a stored item besides editing it. */
export function ItemActions({ itemId, onRemove }: ItemActionsProps) {
  const navigation = useStackNavigation();
  return (
    <ChipGroup>
      <Chip
        kind="action"
        icon={ChefHat}
        label="Recipes"
        accessibleName="Recipes that use this"
        onPress={() => navigation.navigate('RecipeBrowser', { itemId })}
      />
      <Chip kind="action" icon={Check} label="Used up" onPress={() => onRemove('used_up')} />
      <Chip
        kind="action"
        icon={Recycle}
        label="Thrown away"
        onPress={() => onRemove('thrown_away')}
      />
    </ChipGroup>
  );
}
