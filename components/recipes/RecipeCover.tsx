import clsx from 'clsx';
import { memo, useId, useState } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Recipe } from '../../shared/catalogue/types';
import { useScheme } from '../../theme/ThemeScope';
import { Artwork } from '../Artwork';
import { getCoverAccents, getCoverTint } from './coverDesign';

interface Layout {
  /** Sizes are fractions of the cover's height. */
  plateSize: number;
  accentSize: number;
  accents: { position: ViewStyle; rotation: number }[];
}

const LAYOUTS: Record<'wide' | 'square', Layout> = {
  wide: {
    plateSize: 0.88,
    accentSize: 0.27,
    accents: [
      { position: { left: '11%', top: '20%' }, rotation: -14 },
      { position: { right: '14%', bottom: '11%' }, rotation: -8 },
      { position: { right: '11%', top: '15%' }, rotation: 14 },
      { position: { left: '15%', bottom: '9%' }, rotation: 10 },
    ],
  },
  square: {
    plateSize: 0.86,
    accentSize: 0.29,
    accents: [
      { position: { right: '3%', top: '4%' }, rotation: 14 },
      { position: { left: '3%', bottom: '3%' }, rotation: -12 },
    ],
  },
};
const DISH_SIZE = 0.76;

interface RecipeCoverProps {
  recipe: Pick<Recipe, 'id' | 'artwork' | 'imageUrl' | 'ingredients'>;
  /** A `wide` cover fills the width of its parent. */
  shape: keyof typeof LAYOUTS;
  height: number;
  /** Extends the background around the composition, to run under bars and sheets. */
  insets?: { top: number; bottom: number };
}

/** The recipe's photo, over a drawn cover that shows until the photo loads or if it fails. */
export const RecipeCover = memo(function RecipeCover({
  recipe,
  shape,
  height,
  insets,
}: RecipeCoverProps) {
  const scheme = useScheme();
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);
  const { plateSize, accentSize, accents } = LAYOUTS[shape];
  const accentNames = getCoverAccents(recipe);
  const plateDiameter = height * plateSize;

  return (
    <View
      aria-hidden
      className={clsx('overflow-hidden', shape === 'square' && 'rounded-tile')}
      style={{ paddingTop: insets?.top, paddingBottom: insets?.bottom }}
    >
      <Gradient colors={getCoverTint(recipe.id)[scheme]} />
      <View
        className="items-center justify-center"
        style={{ height, width: shape === 'square' ? height : undefined }}
      >
        <View
          className={clsx(
            'items-center justify-center rounded-full',
            scheme === 'dark' ? 'bg-white/10' : 'bg-white/50',
          )}
          style={{ width: plateDiameter, height: plateDiameter }}
        >
          <Artwork name={recipe.artwork} size={plateDiameter * DISH_SIZE} />
        </View>
        {accents.map(({ position, rotation }, index) => {
          const name = accentNames[index];
          return (
            name && (
              <View key={name} className="absolute" style={position}>
                <Artwork name={name} size={height * accentSize} rotation={rotation} />
              </View>
            )
          );
        })}
      </View>
      {recipe.imageUrl !== null && recipe.imageUrl !== failedImageUrl && (
        <Image
          testID="recipe-photo"
          alt=""
          source={{ uri: recipe.imageUrl }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedImageUrl(recipe.imageUrl)}
        />
      )}
    </View>
  );
});

function Gradient({ colors: [startColor, endColor] }: { colors: readonly [string, string] }) {
  const id = useId();
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
