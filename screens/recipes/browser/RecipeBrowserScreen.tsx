import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RecipeCard } from '../../../components/recipes/RecipeCard';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { useListProps } from '../../../components/useListProps';
import { NO_RECIPE_FILTERS, passesFilters } from '../../../domain/recipes/filters';
import { searchRecipes } from '../../../domain/recipes/search';
import { useCatalogueUpdates } from '../../../hooks/recipes/useCatalogueUpdates';
import { useCollection, type Collection } from '../../../hooks/recipes/useCollection';
import { useRanking } from '../../../hooks/recipes/useRanking';
import { useWithheldOwnRecipes } from '../../../hooks/recipes/useWithheldOwnRecipes';
import type { StackScreenProps } from '../../../navigation/types';
import { formatCount } from '../../../utils/text';
import { CataloguePlaceholder } from '../CataloguePlaceholder';
import { FilterChips } from '../FilterChips';
import { describeHiddenMatches } from '../HiddenMatchesBanner';
import { useOpenRecipe } from '../useOpenRecipe';
import { AddRecipeButton } from './AddRecipeButton';
import { CollectionHeader } from './CollectionHeader';
import { EmptyCollection } from './EmptyCollection';
import { WithheldRecipes } from './WithheldRecipes';

export function RecipeBrowserScreen({ navigation, route }: StackScreenProps<'RecipeBrowser'>) {
  const { params } = route;
  const collection = useMemo<Collection>(() => {
    if (params?.itemId !== undefined) return { name: 'item', itemId: params.itemId };
    return { name: params?.isUseSoon ? 'useSoon' : (params?.collection ?? 'all') };
  }, [params]);

  const openRecipe = useOpenRecipe();
  const catalogue = useCatalogueUpdates();
  const ranking = useRanking();
  const collectionRecipes = useCollection(collection, ranking);
  const withheldEntries = useWithheldOwnRecipes();
  const [filters, setFilters] = useState(NO_RECIPE_FILTERS);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const deferredFilters = useDeferredValue(filters);

  const foundRecipes = useMemo(
    () => searchRecipes(collectionRecipes ?? [], deferredQuery),
    [collectionRecipes, deferredQuery],
  );
  const visibleRecipes = useMemo(
    () => foundRecipes.filter(({ recipe }) => passesFilters(recipe, deferredFilters)),
    [foundRecipes, deferredFilters],
  );
  const hiddenCount = foundRecipes.length - visibleRecipes.length;
  const showsWithheld = collection.name === 'own' && withheldEntries.length > 0;

  function renderEmptyState() {
    if (!collectionRecipes || !catalogue.isInstalled) {
      return (
        <CataloguePlaceholder hasFailed={catalogue.hasFailed} onRetry={catalogue.retryInstall} />
      );
    }
    if (collectionRecipes.length === 0) {
      return showsWithheld ? null : (
        <EmptyCollection
          collectionName={collection.name}
          onBrowseAll={() => navigation.replaceParams({ collection: 'all' })}
        />
      );
    }
    return (
      <EmptyState
        artwork="magnifying-glass-tilted-left"
        title="No recipes found"
        message={
          hiddenCount > 0
            ? describeHiddenMatches(hiddenCount)
            : 'Try a dish, an ingredient or a cuisine.'
        }
      >
        {hiddenCount > 0 ? (
          <Button
            label="Clear filters"
            variant="secondary"
            onPress={() => setFilters(NO_RECIPE_FILTERS)}
          />
        ) : (
          <Button label="Show everything" variant="secondary" onPress={() => setQuery('')} />
        )}
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TopBar
        center={
          <View className="self-stretch">
            <SearchField
              placeholder="Search recipes"
              value={query}
              onChangeText={setQuery}
              autoFocus={params?.isSearching}
            />
          </View>
        }
        actions={<AddRecipeButton />}
      />
      <FlatList
        {...useListProps()}
        data={visibleRecipes}
        keyExtractor={({ recipe }) => recipe.id}
        renderItem={({ item }) => (
          <RecipeCard
            prepared={item}
            servings={ranking.servings}
            stock={ranking.stock}
            onPress={openRecipe}
          />
        )}
        initialNumToRender={7}
        windowSize={7}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <>
            <CollectionHeader
              collection={collection}
              onChange={name => navigation.replaceParams({ collection: name })}
            />
            {collectionRecipes?.length !== 0 && (
              <FilterChips
                filters={filters}
                onChange={changes => setFilters({ ...filters, ...changes })}
              />
            )}
            {visibleRecipes.length > 0 && (
              <Text aria-live="polite" variant="caption" color="textMuted" className="pb-2 pt-1.5">
                {formatCount(visibleRecipes.length, 'recipe')}
                {hiddenCount > 0 && ` · ${hiddenCount} filtered out`}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          showsWithheld ? <WithheldRecipes entries={withheldEntries} onPress={openRecipe} /> : null
        }
      />
    </Screen>
  );
}
