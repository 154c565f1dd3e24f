import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { IconButton } from '../../components/IconButton';
import { useShowToast } from '../../contexts/ToastContext';
import type { RecipeMatch } from '../../domain/matching/matchRecipe';
import { useRecipes } from '../../hooks/recipes/useRecipes';
import { useAddRecipeEntries } from '../../hooks/shopping/useListActions';
import { useStackNavigation } from '../../navigation/stack';
import { formatCount } from '../../utils/text';

export function AddMissingButton({ match }: { match: RecipeMatch }) {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const storedRecipes = useRecipes() ?? [];
  const { recipe, servings, missingCount } = match;

  const addEntries = useAddRecipeEntries(entryCount => {
    if (entryCount === 0 && missingCount === 0) {
      showToast({ message: 'You have everything for this recipe' });
      return;
    }
    showToast({
      message:
        entryCount > 0
          ? `${formatCount(entryCount, 'food')} added to your shopping list`
          : 'Already on your shopping list',
      action: {
        label: 'View',
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Plan', params: { section: 'shopping' } },
            { pop: true },
          ),
      },
    });
  });

  return (
    <IconButton
      icon={ShoppingBasket}
      label="Add missing to shopping list"
      variant="outlined"
      onPress={() => addEntries.run({ recipe, servings, storedRecipes })}
    />
  );
}
