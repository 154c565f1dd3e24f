import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, RefreshControl, type ListRenderItemInfo } from 'react-native';
import { Button } from '../../components/Button';
import { RecipeCard } from '../../components/recipes/RecipeCard';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useListProps } from '../../components/useListProps';
import { groupSuggestions } from '../../domain/matching/suggestions';
import { NO_RECIPE_FILTERS } from '../../domain/recipes/filters';
import { useCatalogueRefresh } from '../../hooks/recipes/useCatalogueRefresh';
import { useCatalogueUpdates } from '../../hooks/recipes/useCatalogueUpdates';
import { useRanking } from '../../hooks/recipes/useRanking';
import { useSuggestionFilters } from '../../hooks/recipes/useSuggestionFilters';
import { useColors } from '../../theme/ThemeScope';
import { CataloguePlaceholder } from './CataloguePlaceholder';
import { FilterChips } from './FilterChips';
import { HiddenMatchesBanner } from './HiddenMatchesBanner';
import { NoSuggestions } from './NoSuggestions';
import { RecipeLinks } from './RecipeLinks';
import { RecipesHeader } from './RecipesHeader';
import { RefreshProblemDialog } from './RefreshProblemDialog';
import { buildSuggestionRows, type SectionName, type SuggestionRow } from './suggestionRows';
import { useOpenRecipe } from './useOpenRecipe';

export function RecipesScreen() {
  const colors = useColors();
  const openRecipe = useOpenRecipe();
  const catalogue = useCatalogueUpdates();
  const { requestRefresh, isRefreshing, problem, dismissProblem } = useCatalogueRefresh();
  const { rankedRecipes, servings, stock } = useRanking();
  const { filters, changeFilters } = useSuggestionFilters();
  const [expandedSectionNames, setExpandedSectionNames] = useState<SectionName[]>([]);

  const appliedFilters = useDeferredValue(filters);
  const suggestions = useMemo(
    () => groupSuggestions(rankedRecipes ?? [], appliedFilters),
    [rankedRecipes, appliedFilters],
  );
  const rows = buildSuggestionRows(suggestions, expandedSectionNames);
  const hiddenCount = suggestions.cookNow.hiddenCount + suggestions.almost.hiddenCount;
  const isReady = rankedRecipes !== undefined && catalogue.isInstalled;
  const clearFilters = () => changeFilters(NO_RECIPE_FILTERS);

  function renderRow({ item: row }: ListRenderItemInfo<SuggestionRow>) {
    switch (row.type) {
      case 'heading':
        return <SectionHeading title={row.title} detail={row.detail} />;
      case 'nothingReady':
        return <Text color="textMuted">Nothing yet, but these are close.</Text>;
      case 'expander':
        return (
          <Button
            label={row.label}
            variant="secondary"
            isCompact
            onPress={() => setExpandedSectionNames([...expandedSectionNames, row.sectionName])}
          />
        );
      case 'recipe':
        return (
          <RecipeCard
            prepared={row.ranked}
            servings={servings}
            stock={stock}
            isHero={row.isHero}
            onPress={openRecipe}
          />
        );
    }
  }

  return (
    <Screen>
      <FlatList
        {...useListProps()}
        data={rows}
        renderItem={renderRow}
        windowSize={7}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={requestRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <>
            <RecipesHeader />
            <FilterChips filters={filters} onChange={changeFilters} />
          </>
        }
        ListEmptyComponent={
          isReady ? (
            <NoSuggestions hiddenCount={hiddenCount} onClearFilters={clearFilters} />
          ) : (
            <CataloguePlaceholder
              hasFailed={catalogue.hasFailed}
              onRetry={catalogue.retryInstall}
            />
          )
        }
        ListFooterComponent={
          <>
            {rows.length > 0 && (
              <>
                <HiddenMatchesBanner hiddenCount={hiddenCount} onClearFilters={clearFilters} />
                <RecipeLinks recipeCount={rankedRecipes?.length ?? 0} />
              </>
            )}
            {isReady && (
              <Button
                label="Check for new recipes"
                variant="plain"
                icon={RefreshCw}
                isCompact
                isLoading={isRefreshing}
                className="mt-3"
                onPress={requestRefresh}
              />
            )}
          </>
        }
      />
      {problem && (
        <RefreshProblemDialog problem={problem} onRetry={requestRefresh} onClose={dismissProblem} />
      )}
    </Screen>
  );
}
