import { USE_SOON_DAYS } from '../inventory/urgency';
import { scaleIngredient } from '../recipes/scaling';
import { allocateAmount, allocatePresence, isCovered, type LineMatch } from './allocation';
import type { Demand, PreparedRecipe } from './preparedRecipe';
import { Remainders } from './remainders';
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
  const remainders = new Remainders();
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
  for (const { index, ingredient } of demand.lines) {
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
  }
  // Presence is settled after every amount of the food, so that it sees what they leave.
  settleDemand(match, demand, remainders);
}

/** Covers by presence what amounts did not, and adds the food to the totals of `match`. */
function settleDemand(match: RecipeMatch, demand: Demand, remainders: Remainders): void {
  let isMissing = false;
  let urgentEntry: StockEntry | null = null;
  for (const { index } of demand.lines) {
    const line = match.lines[index];
    if (line === undefined) throw new RangeError(`Line ${index} has not been allocated`);
    if (demand.isStaple) {
      line.status = 'staple';
      continue;
    }
    if (!isCovered(line)) allocatePresence(line, remainders);
    if (!isCovered(line)) isMissing = true;
    for (const { entry } of line.allocations) {
      match.usesStock = true;
      if (isMoreUrgent(entry, urgentEntry)) urgentEntry = entry;
    }
  }

  if (urgentEntry) addUrgentEntry(match.urgentEntries, urgentEntry);
  if (demand.isOptional) return;
  match.requiredCount += 1;
  if (isMissing) match.missingCount += 1;
}

/** Only an entry that expires within the week, and has not yet, is urgent at all. */
function isMoreUrgent({ urgency: { daysLeft } }: StockEntry, other: StockEntry | null): boolean {
  if (daysLeft < 0 || daysLeft > USE_THIS_WEEK_DAYS) return false;
  return other === null || daysLeft < other.urgency.daysLeft;
}

function addUrgentEntry(urgentEntries: StockEntry[], entry: StockEntry): void {
  const { normalizedName } = entry.item;
  if (!urgentEntries.some(({ item }) => item.normalizedName === normalizedName)) {
    urgentEntries.push(entry);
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
