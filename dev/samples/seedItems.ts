import { openDatabase } from '../../database';
import type { ItemDraft } from '../../domain/inventory/item';
import { toMinorUnits } from '../../domain/money';
import { addItems } from '../../services/inventory/itemActions';
import { addDays, toCalendarDate, type CalendarDate } from '../../shared/dates';
import { browserDeviceServices as device } from '../browser';
import type { SampleItem } from './pantry';

function toItemDraft({ daysLeft, price, ...fields }: SampleItem, today: CalendarDate): ItemDraft {
  return {
    category: 'other',
    location: 'pantry',
    ...fields,
    // An item that has expired was bought before its use-by date.
    purchasedAt: addDays(today, Math.min(0, (daysLeft ?? 1) - 1)),
    useBy: daysLeft === undefined ? null : addDays(today, daysLeft),
    isUseByEstimated: false,
    pricePaid: price === undefined ? null : toMinorUnits(price),
  };
}

/** Writes through a connection of its own, so a running app must restart to see the items. */
export async function seedItems(items: SampleItem[]): Promise<void> {
  const today = toCalendarDate(device.clock.now());
  const database = await openDatabase(device.sqlite);
  const drafts = items.map(item => toItemDraft(item, today));
  await addItems({ database, device }, { drafts, source: 'manual' });
}
