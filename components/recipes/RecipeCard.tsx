import clsx from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { explainMatch } from '../../domain/matching/explanation';
import { matchRecipe } from '../../domain/matching/matchRecipe';
import type { PreparedRecipe } from '../../domain/matching/preparedRecipe';
import type { StockIndex } from '../../domain/matching/stockIndex';
import { CARD_SHADOW } from '../../theme/shadows';
import { formatMinutes } from '../../utils/text';
import { Badge } from '../Badge';
import { Text } from '../Text';
import { useIsLargeText } from '../useIsLargeText';
import { useIsNarrowWindow } from '../useWindowSize';
import { RecipeCover } from './RecipeCover';
import { WhyLine } from './WhyLine';

interface RecipeCardProps {
  prepared: PreparedRecipe;
  servings: number;
  stock: StockIndex;
  /** The best match, with a wide cover. */
  isHero?: boolean;
  onPress: (recipeId: string) => void;
}

/** Matches its own recipe, so that details are computed for rendered cards only. */
export const RecipeCard = memo(function RecipeCard({
  prepared,
  servings,
  stock,
  isHero = false,
  onPress,
}: RecipeCardProps) {
  const isNarrow = useIsNarrowWindow();
  const hasWideCover = useIsLargeText() || isHero;
  const { recipe } = prepared;
  const explanation = explainMatch(matchRecipe(prepared, servings, stock));
  const { matchPercent } = explanation;
  const details = [formatMinutes(recipe.totalMinutes), isHero ? recipe.cuisine : ''];

  return (
    <Pressable
      role="button"
      onPress={() => onPress(recipe.id)}
      style={CARD_SHADOW}
      className={clsx(
        'mb-2.5 overflow-hidden rounded-card bg-surface active:opacity-70',
        !hasWideCover && 'flex-row items-center gap-3 p-2.5',
      )}
    >
      {hasWideCover ? (
        <RecipeCover recipe={recipe} shape="wide" height={isNarrow ? 120 : 150} />
      ) : (
        <RecipeCover recipe={recipe} shape="square" height={isNarrow ? 76 : 96} />
      )}
      <View className={clsx('gap-1', hasWideCover ? 'px-4 pb-3.5 pt-3' : 'flex-1')}>
        <Text variant={isHero ? 'heading' : 'cardTitle'}>{recipe.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge
            label={`${matchPercent}% match`}
            tone={matchPercent === 100 ? 'success' : 'neutral'}
          />
          <Text variant="caption" color="textMuted" className="shrink">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <WhyLine explanation={explanation} />
      </View>
    </Pressable>
  );
});
