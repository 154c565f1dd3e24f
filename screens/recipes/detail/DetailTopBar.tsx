import clsx from 'clsx';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { TopBar } from '../../../components/TopBar';
import { isOwnRecipe, type StoredRecipe } from '../../../domain/recipes/recipe';
import { useFavouriteIds } from '../../../hooks/recipes/useFavouriteIds';
import { useToggleFavourite } from '../../../hooks/recipes/useToggleFavourite';
import { useStackNavigation } from '../../../navigation/stack';
import { AddToPlanButton } from '../../plan/AddToPlanButton';

interface DetailTopBarProps {
  recipe: StoredRecipe;
  servings: number;
  isOpaque: boolean;
}

/** Floats over the cover, and turns opaque once the cover has scrolled away. */
export function DetailTopBar({ recipe, servings, isOpaque }: DetailTopBarProps) {
  const navigation = useStackNavigation();
  const isFavourite = useFavouriteIds()?.has(recipe.id) ?? false;
  const toggleFavourite = useToggleFavourite();

  return (
    <View
      className={clsx(
        'absolute inset-x-0 top-0 z-10 border-b',
        isOpaque ? 'border-border bg-background' : 'border-transparent bg-transparent',
      )}
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <TopBar
        center={
          isOpaque && (
            <Text
              aria-hidden
              variant="cardTitle"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="max-w-full"
            >
              {recipe.title}
            </Text>
          )
        }
        actions={
          <>
            {isOwnRecipe(recipe) && (
              <IconButton
                icon={Pencil}
                label="Edit recipe"
                onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
              />
            )}
            <AddToPlanButton recipe={recipe} servings={servings} />
            <IconButton
              icon={Heart}
              label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
              color={isFavourite ? 'primary' : 'text'}
              isFilled={isFavourite}
              onPress={() => toggleFavourite.run(recipe.id)}
            />
          </>
        }
      />
    </View>
  );
}
