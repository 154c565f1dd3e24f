import type { CalendarDate } from '../../shared/dates';
import type { Removal } from '../inventory/removal';
import type { MinorUnits } from '../money';
import { compareText } from '../ordering';
import { sumByMonth, type MonthlyTotals } from './monthlyTotals';

const MAX_LISTED_FOOD_COUNT = 3;

export interface WastedFood {
  name: string;
  count: number;
  value: MinorUnits;
}

export interface WasteSummary extends MonthlyTotals {
  /** The foods most often thrown away, most often first. */
  frequentFoods: WastedFood[];
}

/** Returns null if nothing has been thrown away. */
export function summarizeWaste(
  removals: readonly Removal[],
  today: CalendarDate,
): WasteSummary | null {
  const discards = removals.filter(({ outcome }) => outcome === 'thrown_away');
  if (discards.length === 0) return null;

  const foodsByName = new Map<string, WastedFood>();
  for (const { normalizedName, name, value } of discards) {
    const food = foodsByName.get(normalizedName);
    foodsByName.set(normalizedName, {
      name,
      count: (food?.count ?? 0) + 1,
      value: (food?.value ?? 0) + value,
    });
  }
  const frequentFoods = [...foodsByName.values()]
    .sort(
      (left, right) =>
        right.count - left.count || right.value - left.value || compareText(left.name, right.name),
    )
    .slice(0, MAX_LISTED_FOOD_COUNT);

  const values = discards.map(({ removedAt, value }) => ({ occurredAt: removedAt, value }));
  return { ...sumByMonth(values, today), frequentFoods };
}
