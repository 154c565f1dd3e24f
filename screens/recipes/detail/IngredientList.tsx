import clsx from 'clsx';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { describeIngredient } from '../../../components/recipes/describeIngredient';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../components/useIsLargeText';
import { useFormatter } from '../../../contexts/FormatterContext';
import type { LineMatch } from '../../../domain/matching/allocation';
import type { RecipeMatch } from '../../../domain/matching/matchRecipe';
import { capitalize } from '../../../utils/text';
import { getLineBadge, getStockRemark } from './lineStatus';

export function IngredientList({ match }: { match: RecipeMatch }) {
  return (
    <View role="list" aria-label="Ingredients">
      <CardList>
        {match.lines.map(line => (
          <IngredientRow key={line.index} line={line} match={match} />
        ))}
      </CardList>
    </View>
  );
}

function IngredientRow({ line, match }: { line: LineMatch; match: RecipeMatch }) {
  const formatter = useFormatter();
  const description = describeIngredient(
    line.ingredient,
    match.recipe.baseServings,
    match.servings,
  );
  const isStacked = useIsLargeText();
  const remark = getStockRemark(line, formatter);

  return (
    <View
      role="listitem"
      accessible
      className={clsx(
        'min-h-12 px-3.5 py-2',
        isStacked ? 'items-start gap-1' : 'flex-row items-center gap-2',
      )}
    >
      <Text font="semibold" className="min-w-[58px]">
        {line.amount && formatter.formatIngredientAmount(line.amount)}
      </Text>
      <View className={isStacked ? 'self-stretch' : 'flex-1'}>
        <Text>{capitalize(line.ingredient.name)}</Text>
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
      <Badge {...getLineBadge(line, formatter)} />
    </View>
  );
}
