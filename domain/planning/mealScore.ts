import type { Recipe } from '../../shared/catalogue/types';
import type { CalendarDate } from '../../shared/dates';
import { toBaseQuantity } from '../../shared/units';
import { isCovered } from '../matching/allocation';
import type { RecipeMatch } from '../matching/matchRecipe';
import type { PreparedRecipe } from '../matching/preparedRecipe';
import { sumAllocations } from '../matching/remainingStock';
import type { StockIndex } from '../matching/stockIndex';
import { NO_FILTERS, passesFilters } from '../recipes/filters';
import { getSeason } from '../seasons';
import type { StockLedger } from './allocatePlan';
import type { AtRiskItem } from './atRisk';
import type { PlanContext } from './planContext';

/** For an at-risk item, and in addition when the meal is the last that could use it. */
const AT_RISK_POINTS = 50;
const LAST_CHANCE_POINTS = 100;
/** The share of an item's points that its first use earns. The rest goes by the amount used. */
const FIRST_USE_SHARE = 0.7;
const PURCHASE_PENALTY = 14;
/** For a food that another meal already puts on the shopping list. */
const SHARED_PURCHASE_PENALTY = 7;
const STOCK_USE_POINTS = 2;
const SAME_DISH_PENALTY = 16;
const SAME_CUISINE_PENALTY = 4;
const OUT_OF_SEASON_PENALTY = 12;
const PREFERRED_CUISINE_POINTS = 10;
const DINNER_POINTS = 10;

export interface ScoringInput {
  context: PlanContext;
  atRiskItems: readonly AtRiskItem[];
  /** The stock after the plan's other meals. */
  ledger: StockLedger;
  /** The date being filled, followed by the later dates that are still to fill. */
  openDates: readonly CalendarDate[];
}

/** Returns the two scoring functions for one day. Higher is better. */
export function createMealScorer({ context, atRiskItems, ledger, openDates }: ScoringInput) {
  const filters = { ...NO_FILTERS, season: getSeason(context.today, context.regionCode) };
  const purchasedNames = new Set(ledger.matches.flatMap(getMissingNames));
  const valuesByItemId = new Map(
    atRiskItems.map(({ item, urgency }) => {
      const chanceCount = openDates.filter(date => date <= urgency.useBy).length;
      const points = AT_RISK_POINTS + LAST_CHANCE_POINTS / Math.max(1, chanceCount) ** 2;
      return [item.id, { points, baseQuantity: toBaseQuantity(item.quantity, item.unit) }];
    }),
  );

  function scoreItemUse(itemId: string, baseQuantity: number): number {
    const value = valuesByItemId.get(itemId);
    if (!value) return STOCK_USE_POINTS;
    const firstUseShare = ledger.usedItemIds.has(itemId) ? 0 : FIRST_USE_SHARE;
    const amountShare = ((1 - FIRST_USE_SHARE) * baseQuantity) / value.baseQuantity;
    return STOCK_USE_POINTS + value.points * (firstUseShare + amountShare);
  }

  function scorePurchase(name: string): number {
    return purchasedNames.has(name) ? -SHARED_PURCHASE_PENALTY : -PURCHASE_PENALTY;
  }

  function scoreVariety(recipe: Recipe): number {
    let points = recipe.mealType === 'dinner' ? DINNER_POINTS : 0;
    if (!passesFilters(recipe, filters)) points -= OUT_OF_SEASON_PENALTY;
    if (context.preferences.cuisines.includes(recipe.cuisine)) points += PREFERRED_CUISINE_POINTS;
    for (const { recipe: other } of ledger.matches) {
      // Recipes with the same picture are the same kind of dish: two soups, two omelettes.
      if (other.artwork === recipe.artwork) points -= SAME_DISH_PENALTY;
      if (other.cuisine === recipe.cuisine) points -= SAME_CUISINE_PENALTY;
    }
    return points;
  }

  return {
    /** Ignores amounts, which makes it cheap enough to run over the whole catalogue. */
    estimateScore({ recipe, demands }: PreparedRecipe, stock: StockIndex): number {
      let points = scoreVariety(recipe);
      for (const { normalizedName, isStaple, isOptional } of demands) {
        if (isStaple) continue;
        const entry = stock.get(normalizedName)?.usable[0];
        if (entry) points += scoreItemUse(entry.item.id, entry.baseQuantity / 2);
        else if (!isOptional) points += scorePurchase(normalizedName);
      }
      return points;
    },

    calculateScore(match: RecipeMatch): number {
      let points = scoreVariety(match.recipe);
      for (const [itemId, baseQuantity] of sumAllocations(match)) {
        points += scoreItemUse(itemId, baseQuantity);
      }
      for (const name of getMissingNames(match)) points += scorePurchase(name);
      return points;
    },
  };
}

/** Returns the normalized name of each required food that `match` is short of or lacks. */
export function getMissingNames(match: RecipeMatch): string[] {
  const missingLines = match.lines.filter(line => !line.ingredient.optional && !isCovered(line));
  return [...new Set(missingLines.map(line => line.ingredient.normalizedName))];
}
