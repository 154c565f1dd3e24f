import { toMidSentenceName } from '../../utils/foodName';
import { addDays, countDaysBetween, type CalendarDate } from '../../shared/dates';
import { formatList } from '../../utils/text';

const MAX_NAME_COUNT = 3;

/** "spinach, milk and 3 more". */
export function describeFoods(names: readonly string[]): string {
  const uniqueNames = [...new Set(names.map(toMidSentenceName))];
  if (uniqueNames.length <= MAX_NAME_COUNT) return formatList(uniqueNames);
  const namedCount = MAX_NAME_COUNT - 1;
  return formatList([
    ...uniqueNames.slice(0, namedCount),
    `${uniqueNames.length - namedCount} more`,
  ]);
}

/** "spinach before Tuesday, plus milk and eggs". `foods` are soonest first. */
export function describeRescuedFoods(
  foods: readonly { name: string; useBy: CalendarDate }[],
  today: CalendarDate,
  formatWeekday: (date: CalendarDate) => string,
): string {
  const useBy = foods[0]?.useBy ?? today;
  const getNames = (isSoonest: boolean) =>
    foods.filter(food => (food.useBy === useBy) === isSoonest).map(({ name }) => name);
  const expiredDate = addDays(useBy, 1);
  const prefix = countDaysBetween(today, expiredDate) < 7 ? '' : 'next ';
  const soonestText = `${describeFoods(getNames(true))} before ${prefix}${formatWeekday(expiredDate)}`;
  const laterNames = getNames(false);
  return laterNames.length > 0 ? `${soonestText}, plus ${describeFoods(laterNames)}` : soonestText;
}
