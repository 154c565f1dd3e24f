import type { DueFood } from '../../domain/reminders/planReminders';
import { capitalize } from '../../shared/capitalize';
import { toMidSentenceName } from '../../utils/foodName';
import { formatCount, formatList } from '../../utils/text';

const MAX_NAMED_FOOD_COUNT = 3;

function formatTimeLeft({ daysLeft, isEstimate }: DueFood): string {
  if (daysLeft === 0) return isEstimate ? 'best today' : 'today';
  if (isEstimate) return `about ${formatCount(daysLeft, 'day')}`;
  return daysLeft === 1 ? 'tomorrow' : `${daysLeft} days`;
}

export function describeReminder(foods: readonly DueFood[]): { title: string; body: string } {
  const phrases = foods
    .slice(0, MAX_NAMED_FOOD_COUNT)
    .map(food => `${toMidSentenceName(food.name)} (${formatTimeLeft(food)})`);
  if (foods.length > phrases.length) phrases.push(`${foods.length - phrases.length} more`);
  return {
    title: `${formatCount(foods.length, 'food')} to use soon`,
    body: `${capitalize(formatList(phrases))}. See what you can cook.`,
  };
}
