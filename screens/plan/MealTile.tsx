import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { RecipeCover } from '../../components/recipes/RecipeCover';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useIsNarrowWindow } from '../../components/useWindowSize';
import type { StoredRecipe } from '../../domain/recipes/recipe';

interface MealTileProps {
  title: string;
  /** Null draws an empty plate. */
  recipe: StoredRecipe | null;
  /** Keeps the title clear of a button over the top right corner. */
  hasCornerButton?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A dish's cover, title and details. Large text takes the cover's room. */
export function MealTile({
  title,
  recipe,
  hasCornerButton = false,
  onPress,
  children,
}: MealTileProps) {
  const isLargeText = useIsLargeText();
  const size = useIsNarrowWindow() ? 60 : 80;
  const cover = recipe ? (
    <RecipeCover recipe={recipe} shape="square" height={size} />
  ) : (
    <View
      className="items-center justify-center rounded-tile bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Artwork name="fork-and-knife-with-plate" size={size * 0.62} />
    </View>
  );

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-start gap-3 p-3 active:opacity-60"
    >
      {!isLargeText && cover}
      <View className="flex-1 gap-1 self-center">
        <Text variant="cardTitle" className={hasCornerButton ? 'pr-7' : undefined}>
          {title}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}
