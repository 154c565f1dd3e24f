import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { describeAllergens } from '../../../components/recipes/describeAllergens';
import { Text } from '../../../components/Text';
import {
  createExclusionCheck,
  getUnconfirmedIngredients,
} from '../../../domain/recipes/exclusions';
import type { StoredRecipe } from '../../../domain/recipes/recipe';
import { usePreferences } from '../../../hooks/useSetting';
import { useStackNavigation } from '../../../navigation/stack';
import { ALLERGENS, type Allergen, type Diet } from '../../../shared/enums';
import { getAllergens } from '../../../shared/foods';
import { DIET_LABELS } from '../../../utils/labels';
import { formatList, formatMinutes } from '../../../utils/text';

export function RecipeSummary({ recipe }: { recipe: StoredRecipe }) {
  // A diet cannot be claimed for an ingredient that nobody has checked.
  const diets = getUnconfirmedIngredients(recipe).length === 0 ? getNotableDiets(recipe.tags) : [];
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="subtitle">
        {recipe.title}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge icon={Clock} label={formatMinutes(recipe.totalMinutes)} />
        {recipe.cuisine !== '' && <Badge label={recipe.cuisine} />}
        {diets.map(diet => (
          <Badge key={diet} label={DIET_LABELS[diet]} tone="success" />
        ))}
        {recipe.isBatchFriendly && <Badge label="Good for batch cooking" />}
      </View>
      <Text variant="caption" color="textMuted">
        {describeAllergens(listAllergens(recipe))}
      </Text>
      <ExclusionBanner recipe={recipe} />
    </View>
  );
}

/** An excluded recipe is still reachable from an earlier plan or from the household's own. */
function ExclusionBanner({ recipe }: { recipe: StoredRecipe }) {
  const navigation = useStackNavigation();
  const exclusion = createExclusionCheck(usePreferences())(recipe);
  if (exclusion === null) return null;
  if (exclusion === 'restricted') {
    return <Banner tone="danger" message="This recipe doesn’t suit your diet or allergies." />;
  }
  const names = getUnconfirmedIngredients(recipe).map(({ name }) => name);
  return (
    <Banner
      tone="warning"
      message={`We can’t check ${formatList(names)} against your diet and allergies.`}
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('RecipeEditor', { recipeId: recipe.id }),
      }}
    />
  );
}

/** Leaves out the diets that another tag implies or that most recipes meet. */
function getNotableDiets(tags: readonly Diet[]): Diet[] {
  const strictestDiet = (['vegan', 'vegetarian'] as const).find(diet => tags.includes(diet));
  return tags.filter(diet => diet === strictestDiet || diet === 'gluten_free');
}

function listAllergens({ allergens, ingredients }: StoredRecipe): Allergen[] {
  const found = new Set([...allergens, ...ingredients.flatMap(({ name }) => getAllergens(name))]);
  return ALLERGENS.filter(allergen => found.has(allergen));
}
