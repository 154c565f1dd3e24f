import { addDays, countDaysBetween, type CalendarDate } from '../../shared/dates';
import type { Category } from '../../shared/enums';
import type { ItemDraft } from './item';

export const USE_SOON_DAYS = 3;

const DEFAULT_SHELF_LIFE_DAYS: Record<Category, number> = {
  produce: 5,
  dairy: 7,
  meat: 2,
  fish: 2,
  frozen: 90,
  grain: 180,
  canned: 180,
  spice: 180,
  other: 180,
};

type DatedItem = Pick<
  ItemDraft,
  'category' | 'location' | 'purchasedAt' | 'useBy' | 'isUseByEstimated'
>;

export interface Urgency {
  /** The item's own date, or else the default for its category and location. */
  useBy: CalendarDate;
  /** 0 on the use-by date and negative after it. */
  daysLeft: number;
  isEstimate: boolean;
  level: 'expired' | 'soon' | 'fresh';
}

export function getDefaultShelfLifeDays({
  category,
  location,
}: Pick<ItemDraft, 'category' | 'location'>): number {
  return DEFAULT_SHELF_LIFE_DAYS[location === 'freezer' ? 'frozen' : category];
}

export function getUrgency(item: DatedItem, today: CalendarDate): Urgency {
  const useBy = item.useBy ?? addDays(item.purchasedAt, getDefaultShelfLifeDays(item));
  const daysLeft = countDaysBetween(today, useBy);
  return {
    useBy,
    daysLeft,
    isEstimate: item.useBy === null || item.isUseByEstimated,
    level: getUrgencyLevel(daysLeft),
  };
}

function getUrgencyLevel(daysLeft: number): Urgency['level'] {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= USE_SOON_DAYS ? 'soon' : 'fresh';
}
