import CookingPot from 'lucide-react-native/icons/cooking-pot';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Deferred } from '../../../components/Deferred';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { RecipeCover } from '../../../components/recipes/RecipeCover';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { SectionHeading } from '../../../components/SectionHeading';
import { Stepper } from '../../../components/Stepper';
import { TopBar } from '../../../components/TopBar';
import type { StoredRecipe } from '../../../domain/recipes/recipe';
import { useStartCooking } from '../../../hooks/cooking/useCookSessionActions';
import { useRecipeMatch } from '../../../hooks/recipes/useRecipeMatch';
import { useRecipes } from '../../../hooks/recipes/useRecipes';
import { usePreferences } from '../../../hooks/useSetting';
import { useStackNavigation } from '../../../navigation/stack';
import type { StackScreenProps } from '../../../navigation/types';
import { MAX_SERVINGS } from '../../../shared/limits';
import { formatCount } from '../../../utils/text';
import { AddMissingButton } from '../../shopping/AddMissingButton';
import { DetailTopBar } from './DetailTopBar';
import { IngredientList } from './IngredientList';
import { RecipeSummary } from './RecipeSummary';
import { SourceLink } from './SourceLink';
import { StepList } from './StepList';

const COVER_HEIGHT_RATIO = 0.21;
/** Keeps the cover's ingredients below the round buttons. */
const COVER_TOP_MARGIN = 42;
const SHEET_OVERLAP = 28;

export function RecipeDetailScreen({ navigation, route }: StackScreenProps<'RecipeDetail'>) {
  const recipes = useRecipes();
  const { householdSize } = usePreferences();
  const recipe = recipes?.find(({ id }) => id === route.params.recipeId);

  if (recipe) {
    const initialServings = route.params.servings ?? householdSize;
    return <RecipeDetail key={recipe.id} recipe={recipe} initialServings={initialServings} />;
  }
  return (
    <Screen>
      <TopBar />
      {recipes ? (
        <ScreenScrollView>
          <EmptyState
            artwork="open-book"
            title="This recipe is gone"
            message="It was deleted or has left the collection."
          >
            <Button
              label="See other recipes"
              onPress={() => navigation.popTo('Tabs', { screen: 'Recipes' })}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

function RecipeDetail({
  recipe,
  initialServings,
}: {
  recipe: StoredRecipe;
  initialServings: number;
}) {
  const navigation = useStackNavigation();
  const insets = useSafeAreaInsets();
  const coverHeight = Math.round(useWindowDimensions().height * COVER_HEIGHT_RATIO);
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [servings, setServings] = useState(initialServings);
  const match = useRecipeMatch(recipe, servings);
  const start = useStartCooking(() => navigation.navigate('CookMode'));

  return (
    <Screen
      isFullBleed
      footer={
        <View className="flex-row items-center gap-2.5">
          <AddMissingButton match={match} />
          <Button
            label="Make Recipe"
            icon={CookingPot}
            className="flex-1"
            onPress={() => start.run({ recipe, servings })}
          />
        </View>
      }
    >
      <DetailTopBar recipe={recipe} servings={servings} isOpaque={isCoverHidden} />
      <ScrollView
        tabIndex={0}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - SHEET_OVERLAP)
        }
      >
        <RecipeCover
          recipe={recipe}
          shape="wide"
          height={coverHeight}
          insets={{ top: insets.top + COVER_TOP_MARGIN, bottom: SHEET_OVERLAP + 6 }}
        />
        <View
          className="rounded-t-sheet bg-background px-5 pb-8 pt-5"
          style={{ marginTop: -SHEET_OVERLAP }}
        >
          <Deferred>
            <RecipeSummary recipe={recipe} />
            <SectionHeading
              title="Ingredients"
              trailing={
                <View className="max-w-full py-1">
                  <Stepper
                    value={servings}
                    onChange={setServings}
                    maximum={MAX_SERVINGS}
                    noun={['serving', 'servings']}
                  />
                </View>
              }
            />
            <IngredientList match={match} />
            <View className="mt-2">
              <SectionHeading title="Steps" detail={formatCount(recipe.steps.length, 'step')} />
            </View>
            <StepList steps={recipe.steps} />
            <SourceLink url={recipe.sourceUrl} />
          </Deferred>
        </View>
      </ScrollView>
    </Screen>
  );
}
