import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStackNavigation } from '../../navigation/stack';
import { describeHiddenMatches } from './HiddenMatchesBanner';

interface NoSuggestionsProps {
  hiddenCount: number;
  onClearFilters: () => void;
}

export function NoSuggestions({ hiddenCount, onClearFilters }: NoSuggestionsProps) {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      isDense
      artwork="pot-of-food"
      accents={['carrot', 'garlic', 'herb', 'lemon']}
      title="Add items or loosen filters"
      message={
        hiddenCount > 0
          ? describeHiddenMatches(hiddenCount)
          : 'Recipes show up here once you have most of what they need.'
      }
    >
      {hiddenCount > 0 ? (
        <Button label="Clear filters" onPress={onClearFilters} />
      ) : (
        <Button
          label="Add items"
          onPress={() => navigation.navigate('Tabs', { screen: 'Inventory' })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Browse all"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigation.navigate('RecipeBrowser')}
        />
        <Button
          label="Search"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigation.navigate('RecipeBrowser', { isSearching: true })}
        />
        <Button
          label="My recipes"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigation.navigate('RecipeBrowser', { collection: 'own' })}
        />
      </View>
    </EmptyState>
  );
}
