import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { describeIngredient } from '../../../components/recipes/describeIngredient';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useFormatter } from '../../../contexts/FormatterContext';
import type { LineMatch } from '../../../domain/matching/allocation';
import type { RecipeMatch } from '../../../domain/matching/matchRecipe';
import { capitalize } from '../../../shared/capitalize';
import { getLineBadge, getStockRemark } from './lineStatus';

export function IngredientList({ match }: { match: RecipeMatch }) {
  return (
    <View role="list" aria-label="Ingredients">
      <CardList>
        {match.lines.map(line => (
          <MatchedIngredientRow key={line.index} line={line} match={match} />
        ))}
      </CardList>
    </View>
  );
}

function MatchedIngredientRow({ line, match }: { line: LineMatch; match: RecipeMatch }) {
  const formatter = useFormatter();
  const description = describeIngredient(
    line.ingredient,
    match.recipe.baseServings,
    match.servings,
  );
  const isLargeText = useIsLargeText();
  const remark = getStockRemark(line, formatter);
  const amountText = line.amount && formatter.formatIngredientAmount(line.amount);

  return (
    <View role="listitem" accessible className="flex-row gap-2 px-3.5 py-3">
      {!isLargeText && (
        <Text font="semibold" className="min-w-[62px] pt-px">
          {amountText}
        </Text>
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          {isLargeText && amountText !== null && <Text font="semibold">{amountText}</Text>}
          <Text className="shrink grow">{capitalize(line.ingredient.name)}</Text>
          <Badge {...getLineBadge(line, formatter)} />
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
        {remark !== null && (
          <Text variant="caption" color={line.status === 'checkAmount' ? 'textMuted' : 'warning'}>
            {remark}
          </Text>
        )}
      </View>
    </View>
  );
}
