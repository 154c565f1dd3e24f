import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RecipeCover } from '../../components/recipes/RecipeCover';
import { proposeArtwork } from '../../domain/ownRecipes/dishArtwork';
import type { RecipeForm } from '../../hooks/ownRecipes/useRecipeForm';
import type { ArtworkName } from '../../shared/artwork';
import { normalizeName } from '../../shared/foods';
import { DishSheet } from './DishSheet';

/** As high as the title field beside it, with its label and two lines. */
const COVER_SIZE = 90;

/** The cover follows the title and the ingredients until a picture is chosen. */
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
    <>
      <Pressable
        role="button"
        aria-label="Change picture"
        onPress={() => setIsOpen(true)}
        className="active:opacity-60"
      >
        <RecipeCover recipe={coverRecipe} shape="square" height={COVER_SIZE} />
        <View className="absolute -bottom-1 -right-1 size-7 items-center justify-center rounded-full border border-border bg-surface">
          <Icon icon={Pencil} size={14} />
        </View>
      </Pressable>
      {isOpen && (
        <DishSheet
          selectedArtwork={imageUrl === null ? artwork : null}
          onChoose={chooseArtwork}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
