import { cookEventsTable, cookSessionsTable } from '../../database/cookEvents';
import { inventoryItemsTable } from '../../database/inventoryItems';
import type { CookEvent } from '../../domain/cooking/cookEvent';
import {
  deductFromStock,
  revertChange,
  sumSavings,
  type StockChange,
} from '../../domain/cooking/deduction';
import { toCalendarDate } from '../../shared/dates';
import type { Amount } from '../../shared/units';
import type { AppServices } from '../appServices';
import { tickPlannedMeal, untickPlannedMeal } from '../plan/mealTicks';

type Services = Pick<AppServices, 'database' | 'device'>;

/** What `undoCooking` needs to reverse a finished recipe. */
export interface FinishedCooking {
  event: CookEvent;
  changes: StockChange[];
}

/**
 * Deducts `amountsByItemId` from the stock as it is now, and records the saving. Resolves to null,
 * and changes nothing, if the event has already ended.
 */
export function finishCooking(
  { database, device }: Services,
  input: { cookEventId: string; amountsByItemId: ReadonlyMap<string, Amount> },
): Promise<FinishedCooking | null> {
  return database.transact(async transaction => {
    const startedEvent = await cookEventsTable.find(transaction, input.cookEventId);
    if (startedEvent?.status !== 'cooking') return null;

    const now = device.clock.now().toISOString();
    const items = await inventoryItemsTable.getAll(transaction);
    const changes = deductFromStock(items, input.amountsByItemId);
    for (const { previousItem, nextItem } of changes) {
      if (nextItem) inventoryItemsTable.update(transaction, [{ ...nextItem, updatedAt: now }]);
      else inventoryItemsTable.delete(transaction, [previousItem.id]);
    }

    const event: CookEvent = {
      ...startedEvent,
      status: 'finished',
      finishedAt: now,
      deductions: changes.map(({ deduction }) => deduction),
      estimatedSaving: sumSavings(changes),
    };
    cookEventsTable.update(transaction, [event]);
    cookSessionsTable.clear(transaction);
    await tickPlannedMeal(transaction, event, toCalendarDate(device.clock.now()));
    return { event, changes };
  });
}

/** Restores the stock and deletes the event with its saving. A second call changes nothing. */
export function undoCooking(
  { database }: Services,
  { event, changes }: FinishedCooking,
): Promise<void> {
  return database.transact(async transaction => {
    if (!(await cookEventsTable.find(transaction, event.id))) return;

    const items = await inventoryItemsTable.getAll(transaction);
    for (const change of changes) {
      const currentItem = items.find(({ id }) => id === change.previousItem.id);
      const restoredItem = revertChange(change, currentItem);
      if (currentItem) inventoryItemsTable.update(transaction, [restoredItem]);
      else inventoryItemsTable.insert(transaction, [restoredItem]);
    }
    await untickPlannedMeal(transaction, event.id);
    cookEventsTable.delete(transaction, [event.id]);
  });
}
