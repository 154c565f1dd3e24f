import { USE_SOON_DAYS } from '../inventory/urgency';
import { scaleIngredient } from '../recipes/scaling';
import {
  allocateAmount,
  allocatePresence,
  isCovered,
  type LineMatch,
  type Remainders,
} from './allocation';
import type { Demand, PreparedRecipe } from './preparedRecipe';
import { createEmptySupply, type StockEntry, type StockIndex } from './stockIndex';

export interface RecipeMatch extends PreparedRecipe {
  servings: number;
  /** In the order of `recipe.ingredients`. */
  lines: LineMatch[];
  /** Counts foods, not lines. */
  requiredCount: number;
  /** The required foods that are short or missing. */
  missingCount: number;
  /** True when an item other than a staple is allocated. */
  usesStock: boolean;
  /** The items that earn an urgency bonus: at most one for each food. */
  urgentEntries: StockEntry[];
  score: number;
}

const USE_THIS_WEEK_DAYS = 7;
const USE_SOON_BONUS = 10;
const USE_THIS_WEEK_BONUS = 5;
const MISSING_PENALTY = 5;

const EMPTY_SUPPLY = createEmptySupply();

/** Allocates `stock` to a recipe at `servings`, and scores the result. `stock` is not changed. */
export function matchRecipe(
  prepared: PreparedRecipe,
  servings: number,
  stock: StockIndex,
): RecipeMatch {
  const match: RecipeMatch = {
    recipe: prepared.recipe,
    demands: prepared.demands,
    foldedTitle: prepared.foldedTitle,
    servings,
    lines: new Array<LineMatch>(prepared.recipe.ingredients.length),
    requiredCount: 0,
    missingCount: 0,
    usesStock: false,
    urgentEntries: [],
    score: 0,
  };
  const remainders: Remainders = new Map();
  for (const demand of prepared.demands) matchDemand(match, demand, stock, remainders);
  match.score = calculateScore(match);
  return match;
}

function matchDemand(
  match: RecipeMatch,
  demand: Demand,
  stock: StockIndex,
  remainders: Remainders,
): void {
  const supply = stock.get(demand.normalizedName) ?? EMPTY_SUPPLY;
  const lines = demand.lines.map(({ index, ingredient }) => {
    const line: LineMatch = {
      index,
      ingredient,
      amount: scaleIngredient(ingredient, match.recipe.baseServings, match.servings),
      status: 'missing',
      unallocatedBaseQuantity: 0,
      allocations: [],
      supply,
    };
    allocateAmount(line, remainders);
    match.lines[index] = line;
    return line;
  });

  // Presence is settled after every amount of the food, so that it sees what they leave.
  for (const line of lines) {
    if (demand.isStaple) line.status = 'staple';
    else if (!isCovered(line)) allocatePresence(line, remainders);
  }

  if (!demand.isStaple) recordStockUse(match, lines);
  if (demand.isOptional) return;
  match.requiredCount += 1;
  if (!lines.every(isCovered)) match.missingCount += 1;
}

function recordStockUse(match: RecipeMatch, lines: readonly LineMatch[]): void {
  let mostUrgentEntry: StockEntry | undefined;
  for (const line of lines) {
    for (const { entry } of line.allocations) {
      match.usesStock = true;
      const { daysLeft } = entry.urgency;
      const maxDaysLeft = mostUrgentEntry
        ? mostUrgentEntry.urgency.daysLeft - 1
        : USE_THIS_WEEK_DAYS;
      if (daysLeft >= 0 && daysLeft <= maxDaysLeft) mostUrgentEntry = entry;
    }
  }
  if (mostUrgentEntry === undefined) return;
  const { normalizedName } = mostUrgentEntry.item;
  if (!match.urgentEntries.some(({ item }) => item.normalizedName === normalizedName)) {
    match.urgentEntries.push(mostUrgentEntry);
  }
}

function calculateScore({ requiredCount, missingCount, urgentEntries }: RecipeMatch): number {
  let points = -MISSING_PENALTY * missingCount;
  for (const { urgency } of urgentEntries) {
    points += urgency.daysLeft <= USE_SOON_DAYS ? USE_SOON_BONUS : USE_THIS_WEEK_BONUS;
  }
  if (requiredCount === 0) return 100 + points;
  // A single division, so that scores that are equal as fractions are equal as floats.
  return ((requiredCount - missingCount) * 100 + points * requiredCount) / requiredCount;
}
