import { isStaple } from '../../shared/foods';
import { toBaseQuantity, type Amount } from '../../shared/units';
import type { InventoryItem } from '../inventory/item';
import { getUrgency, type Urgency } from '../inventory/urgency';
import { compareText } from '../ordering';
import type { StockLedger } from './allocatePlan';
import type { PlanContext } from './planContext';
import { PLAN_DAY_COUNT } from './plannedMeal';

/** An item counts as used up when at most this share of it is left. */
const MAX_USED_UP_SHARE = 0.1;

export interface AtRiskItem {
  item: InventoryItem;
  urgency: Urgency;
}

export interface ItemOutlook extends AtRiskItem {
  outcome: 'usedUp' | 'partlyUsed' | 'unused';
  /** Null when nothing is left, or when the meals use an unknown amount. */
  remainder: Amount | null;
}

/** Returns the food that the household can eat and that expires within the plan, soonest first. */
export function getAtRiskItems({ items, today, isRestricted }: PlanContext): AtRiskItem[] {
  return items
    .map(item => ({ item, urgency: getUrgency(item, today) }))
    .filter(({ urgency }) => urgency.daysLeft >= 0 && urgency.daysLeft < PLAN_DAY_COUNT)
    .filter(({ item }) => !isRestricted(item.name) && !isStaple(item.name))
    .sort(
      (left, right) =>
        left.urgency.daysLeft - right.urgency.daysLeft ||
        compareText(left.item.normalizedName, right.item.normalizedName) ||
        compareText(left.item.id, right.item.id),
    );
}

/** Returns what becomes of each at-risk item if the meals in `ledger` are cooked. */
export function getOutlook(context: PlanContext, ledger: StockLedger): ItemOutlook[] {
  const remaindersById = new Map(ledger.remainingItems.map(item => [item.id, item]));
  return getAtRiskItems(context).map(({ item, urgency }): ItemOutlook => {
    if (!ledger.usedItemIds.has(item.id)) {
      return { item, urgency, outcome: 'unused', remainder: item };
    }
    const remainder = remaindersById.get(item.id);
    if (!remainder || getShare(remainder, item) <= MAX_USED_UP_SHARE) {
      return { item, urgency, outcome: 'usedUp', remainder: null };
    }
    const isAmountKnown = getShare(remainder, item) < 1;
    return { item, urgency, outcome: 'partlyUsed', remainder: isAmountKnown ? remainder : null };
  });
}

function getShare(part: Amount, whole: Amount): number {
  return toBaseQuantity(part.quantity, part.unit) / toBaseQuantity(whole.quantity, whole.unit);
}
