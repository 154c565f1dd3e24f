import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { ShoppingEntry } from '../../domain/shopping/shoppingEntry';
import { useRemoveEntries, useReviewEntries } from '../../hooks/shopping/useListActions';
import { useStackNavigation } from '../../navigation/stack';

export function BoughtActions({ boughtEntries }: { boughtEntries: readonly ShoppingEntry[] }) {
  const navigation = useStackNavigation();
  const review = useReviewEntries(captureId => navigation.navigate('Review', { captureId }));
  const remove = useRemoveEntries();
  const tickedEntries = boughtEntries.filter(({ status }) => status === 'ticked');

  return (
    <View className="mt-4 gap-2">
      {tickedEntries.length > 0 && (
        <Button
          label={`Add ${tickedEntries.length} to inventory`}
          icon={Refrigerator}
          onPress={() => review.run(tickedEntries)}
        />
      )}
      <Button
        label="Clear bought"
        variant="plain"
        isCompact
        onPress={() => remove.run(boughtEntries.map(({ id }) => id))}
      />
    </View>
  );
}
