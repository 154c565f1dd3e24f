import { View } from 'react-native';
import { ScreenTitle } from '../../../components/ScreenTitle';
import { toMidSentenceName } from '../../../utils/foodName';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useInventoryItems } from '../../../hooks/inventory/useInventoryItems';
import type { Collection } from '../../../hooks/recipes/useCollection';

const TAB_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'favourites', label: 'Favourites' },
  { value: 'own', label: 'Mine' },
] as const;

interface CollectionHeaderProps {
  collection: Collection;
  onChange: (name: (typeof TAB_OPTIONS)[number]['value']) => void;
}

/** Switches between the standing collections, or names the food that the recipes use. */
export function CollectionHeader({ collection, onChange }: CollectionHeaderProps) {
  const items = useInventoryItems();

  if (collection.name === 'item') {
    const item = items.find(({ id }) => id === collection.itemId);
    return <ScreenTitle title={item ? `With ${toMidSentenceName(item.name)}` : 'Recipes'} />;
  }
  if (collection.name === 'useSoon') {
    return (
      <ScreenTitle title="Use it up" subtitle="Recipes for food that’s due within three days" />
    );
  }
  return (
    <View className="pb-2 pt-1.5">
      <SegmentedControl
        label="Recipes to show"
        options={TAB_OPTIONS}
        value={collection.name}
        onChange={onChange}
      />
    </View>
  );
}
