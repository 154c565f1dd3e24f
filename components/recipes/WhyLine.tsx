import { Fragment } from 'react';
import type { MatchExplanation } from '../../domain/matching/explanation';
import { toMidSentenceName } from '../../utils/foodName';
import { formatCount, formatList, preventWrapping } from '../../utils/text';
import { Text } from '../Text';

const MAX_NAMED_NEEDS = 3;

/** "Uses spinach (2 days), 6/7 ingredients. Needs cream" */
export function WhyLine({ explanation }: { explanation: MatchExplanation }) {
  const { urgentItems, coveredCount, requiredCount, neededFoods } = explanation;
  return (
    <Text variant="caption" color="textMuted">
      {urgentItems.length > 0 ? 'Uses ' : 'You have '}
      {urgentItems.map(({ name, daysLeft }) => (
        <Fragment key={name}>
          <Text variant="caption" font="semibold" color="warning">
            {toMidSentenceName(name)} (
            {preventWrapping(daysLeft === 0 ? 'today' : formatCount(daysLeft, 'day'))})
          </Text>
          {', '}
        </Fragment>
      ))}
      {coveredCount}/{requiredCount} ingredients
      {neededFoods.length > 0 && (
        <>
          {'.\n'}
          <Text variant="caption" font="medium">
            Needs {describeNeeds(neededFoods)}
          </Text>
        </>
      )}
    </Text>
  );
}

export function describeNeeds(neededFoods: MatchExplanation['neededFoods']): string {
  const names = neededFoods.map(({ name, isShort }) => (isShort ? `more ${name}` : name));
  if (names.length <= MAX_NAMED_NEEDS) return formatList(names);
  const namedCount = MAX_NAMED_NEEDS - 1;
  return formatList([...names.slice(0, namedCount), `${names.length - namedCount} others`]);
}
