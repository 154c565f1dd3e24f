import clsx from 'clsx';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { IconButton } from '../../components/IconButton';
import { RecipeCover } from '../../components/recipes/RecipeCover';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { DISHES, proposeArtwork } from '../../domain/ownRecipes/dishArtwork';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import type { ArtworkName } from '../../shared/artwork';
import { normalizeName } from '../../shared/foods';

/** The cover as it will look. It follows the title and the ingredients until a picture is chosen. */
export function CoverPicker({ form }: { form: RecipeForm }) {
  const [isOpen, setIsOpen] = useState(false);
  const [title, chosenArtwork, imageUrl, ingredients] = useWatch({
    control: form.control,
    name: ['title', 'artwork', 'imageUrl', 'ingredients'],
  });
  const artwork = chosenArtwork ?? proposeArtwork(title);
  const coverRecipe = {
    id: artwork,
    artwork,
    imageUrl,
    ingredients: ingredients.map(ingredient => ({
      ...ingredient,
      normalizedName: normalizeName(ingredient.name),
    })),
  };

  function chooseArtwork(name: ArtworkName) {
    form.setField('artwork', name);
    form.setField('imageUrl', null);
    setIsOpen(false);
  }

  return (
    <View className="overflow-hidden rounded-card">
      <RecipeCover recipe={coverRecipe} shape="wide" height={104} insets={{ top: 4, bottom: 4 }} />
      <View className="absolute bottom-2 right-2">
        <IconButton icon={Images} label="Change picture" onPress={() => setIsOpen(true)} />
      </View>
      {isOpen && (
        <Sheet title="Choose a picture" onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label="Picture" className="flex-row flex-wrap gap-2">
            {DISHES.map(dish => {
              const isSelected = imageUrl === null && dish.artwork === artwork;
              return (
                <Pressable
                  key={dish.artwork}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => chooseArtwork(dish.artwork)}
                  className={clsx(
                    'min-w-[22%] grow items-center gap-1 rounded-tile border-2 px-1 py-2 active:opacity-60',
                    isSelected ? 'border-primary bg-primary-subtle' : 'border-surface bg-surface',
                  )}
                >
                  <Artwork name={dish.artwork} size={42} />
                  <Text variant="badge" font="semibold">
                    {dish.label}
                  </Text>
                </Pressable>
              );
            })}
          </View>
        </Sheet>
      )}
    </View>
  );
}
