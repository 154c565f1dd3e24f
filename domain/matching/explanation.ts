import { BASE_UNITS, getUnitKind, type Amount } from '../../shared/units';
import { isCovered, type LineMatch } from './allocation';
import type { RecipeMatch } from './matchRecipe';

/** The facts of a card's "Why" line. */
export interface MatchExplanation {
  /** Most urgent first, under the names that the user gave them. */
  urgentItems: { name: string; daysLeft: number }[];
  coveredCount: number;
  requiredCount: number;
  /** A whole number that is 100 only when nothing is missing. */
  matchPercent: number;
  /** One name for each required food that is short or missing, in recipe order. */
  neededFoods: { name: string; isShort: boolean }[];
}

export function explainMatch(match: RecipeMatch): MatchExplanation {
  const { requiredCount, missingCount } = match;
  const coveredCount = requiredCount - missingCount;
  return {
    urgentItems: match.urgentEntries
      .map(({ item, urgency }) => ({ name: item.name, daysLeft: urgency.daysLeft }))
      .sort((left, right) => left.daysLeft - right.daysLeft),
    coveredCount,
    requiredCount,
    matchPercent:
      missingCount === 0 ? 100 : Math.min(99, Math.round((coveredCount / requiredCount) * 100)),
    neededFoods: getNeededFoods(match.lines),
  };
}

/** Returns the amount that a short or missing line lacks, in its base unit, or else null. */
export function getShortfall(line: LineMatch): Amount | null {
  if (line.amount === null || isCovered(line)) return null;
  return {
    quantity: line.unallocatedBaseQuantity,
    unit: BASE_UNITS[getUnitKind(line.amount.unit)],
  };
}

function getNeededFoods(lines: readonly LineMatch[]): MatchExplanation['neededFoods'] {
  const foodsByName = new Map<string, { name: string; isShort: boolean }>();
  for (const line of lines) {
    const { name, normalizedName, optional } = line.ingredient;
    if (optional || isCovered(line) || foodsByName.has(normalizedName)) continue;
    foodsByName.set(normalizedName, { name, isShort: line.supply.usable.length > 0 });
  }
  return [...foodsByName.values()];
}
