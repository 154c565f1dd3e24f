import type { Recipe } from '../../shared/catalogue/types';
import type { CalendarDate } from '../../shared/dates';
import { toBaseQuantity } from '../../shared/units';
import { isCovered } from '../matching/allocation';
import type { RecipeMatch } from '../matching/matchRecipe';
import type { PreparedRecipe } from '../matching/preparedRecipe';
import { sumAllocations } from '../matching/remainingStock';
import type { StockIndex } from '../matching/stockIndex';
import { NO_RECIPE_FILTERS, passesFilters } from '../recipes/filters';
import { getSeason } from '../seasons';
import type { StockLedger } from './allocatePlan';
import type { AtRiskItem } from './atRisk';
import { getMainProtein } from './mainProtein';
import type { PlanContext } from './planContext';

/** For an at-risk item that no later meal could use. */
const AT_RISK_POINTS = 220;
/** Multiplies an item's points once for each later meal that could still use it. */
const LATER_CHANCE_FACTOR = 0.5;
/** The share of an item's points that its first use earns. The rest goes by the amount used. */
const FIRST_USE_SHARE = 0.85;
/** For the first use of an item that is not at risk. */
const STOCK_USE_POINTS = 1;
/** For each food to buy, however many meals need it. */
const PURCHASE_PENALTY = 12;
const SAME_DISH_PENALTY = 14;
const SAME_PROTEIN_PENALTY = 10;
const SAME_CUISINE_PENALTY = 2;
const OUT_OF_SEASON_PENALTY = 8;
const PREFERRED_CUISINE_POINTS = 8;
const DINNER_POINTS = 6;

export interface ScoringInput {
  context: PlanContext;
  atRiskItems: readonly AtRiskItem[];
  /** The stock after the plan's other meals. */
  ledger: StockLedger;
  /** The dates that are still to fill after the one being scored. */
  laterDates: readonly CalendarDate[];
}

/** Returns the scoring functions for one day of a plan. Higher is better. */
export function createMealScorer(
  { context, atRiskItems, ledger, laterDates }: ScoringInput,
  stock: StockIndex,
) {
  const filters = { ...NO_RECIPE_FILTERS, season: getSeason(context.today, context.regionCode) };
  const purchasedNames = new Set(ledger.matches.flatMap(getMissingNames));
  const valuesByItemId = new Map(
    atRiskItems.map(({ item, urgency }) => {
      const laterChanceCount = laterDates.filter(date => date <= urgency.useBy).length;
      const points = AT_RISK_POINTS * LATER_CHANCE_FACTOR ** laterChanceCount;
      return [item.id, { points, baseQuantity: toBaseQuantity(item.quantity, item.unit) }];
    }),
  );

  // Assumes that a meal takes half of the most urgent item of each food.
  const foodEstimates = new Map<string, number>();
  for (const [
    name,
    {
      usable: [entry],
    },
  ] of stock) {
    if (entry) foodEstimates.set(name, scoreItemUse(entry.item.id, entry.baseQuantity / 2));
  }

  function scoreItemUse(itemId: string, baseQuantity: number): number {
    const isFirstUse = !ledger.usedItemIds.has(itemId);
    const value = valuesByItemId.get(itemId);
    if (!value) return isFirstUse ? STOCK_USE_POINTS : 0;
    const amountShare = ((1 - FIRST_USE_SHARE) * baseQuantity) / value.baseQuantity;
    return value.points * ((isFirstUse ? FIRST_USE_SHARE : 0) + amountShare);
  }

  function scorePurchase(name: string): number {
    return purchasedNames.has(name) ? 0 : -PURCHASE_PENALTY;
  }

  function scoreVariety(recipe: Recipe, otherMatches: readonly RecipeMatch[]): number {
    let points = recipe.mealType === 'dinner' ? DINNER_POINTS : 0;
    if (!passesFilters(recipe, filters)) points -= OUT_OF_SEASON_PENALTY;
    if (context.preferences.cuisines.includes(recipe.cuisine)) points += PREFERRED_CUISINE_POINTS;
    const protein = getMainProtein(recipe);
    for (const { recipe: other } of otherMatches) {
      // Recipes with the same picture are the same kind of dish: two soups, two omelettes.
      if (other.artwork === recipe.artwork) points -= SAME_DISH_PENALTY;
      if (protein !== null && getMainProtein(other) === protein) points -= SAME_PROTEIN_PENALTY;
      if (other.cuisine === recipe.cuisine) points -= SAME_CUISINE_PENALTY;
    }
    return points;
  }

  /** Scores one more meal without amounts, which is cheap enough for the whole catalogue. */
  function estimateMeal({ recipe, demands }: PreparedRecipe): number {
    let points = scoreVariety(recipe, ledger.matches);
    for (const { normalizedName, isStaple, isOptional } of demands) {
      if (isStaple) continue;
      points +=
        foodEstimates.get(normalizedName) ?? (isOptional ? 0 : scorePurchase(normalizedName));
    }
    return points;
  }

  /** Scores one more meal. */
  function scoreMeal(match: RecipeMatch): number {
    let points = scoreVariety(match.recipe, ledger.matches);
    for (const [itemId, baseQuantity] of sumAllocations(match)) {
      points += scoreItemUse(itemId, baseQuantity);
    }
    for (const name of getMissingNames(match)) points += scorePurchase(name);
    return points;
  }

  /** Scores the meals in `ledger`. At-risk food that they leave costs what using it would earn. */
  function scoreLedger(): number {
    let points = -PURCHASE_PENALTY * purchasedNames.size;
    ledger.matches.forEach(({ recipe }, index) => {
      points += scoreVariety(recipe, ledger.matches.slice(0, index));
    });
    for (const { id, quantity, unit } of ledger.remainingItems) {
      points -= scoreItemUse(id, toBaseQuantity(quantity, unit));
    }
    return points;
  }

  return { estimateMeal, scoreMeal, scoreLedger };
}

/** Returns the normalized name of each required food that `match` is short of or lacks. */
export function getMissingNames(match: RecipeMatch): string[] {
  const missingLines = match.lines.filter(line => !line.ingredient.optional && !isCovered(line));
  return [...new Set(missingLines.map(line => line.ingredient.normalizedName))];
}
