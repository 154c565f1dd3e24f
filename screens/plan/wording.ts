import { toMidSentenceName } from '../../utils/foodName';
import { addDays, countDaysBetween, type CalendarDate } from '../../shared/dates';
import { formatList } from '../../utils/text';

/** "spinach, milk and 3 more". */
export function describeFoods(names: readonly string[], maxNameCount: number): string {
  const uniqueNames = [...new Set(names.map(toMidSentenceName))];
  if (uniqueNames.length <= maxNameCount) return formatList(uniqueNames);
  const namedCount = maxNameCount - 1;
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
  const soonestText = `${describeFoods(getNames(true), 3)} before ${prefix}${formatWeekday(expiredDate)}`;
  const laterNames = getNames(false);
  return laterNames.length > 0
    ? `${soonestText}, plus ${describeFoods(laterNames, 3)}`
    : soonestText;
}
