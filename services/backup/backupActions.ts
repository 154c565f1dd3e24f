import { inventoryItemsTable } from '../../database/inventoryItems';
import { readUserData, replaceUserData } from '../../database/userData';
import { MAX_BACKUP_MEGABYTES, serializeBackup, type Backup } from '../../domain/backup/backup';
import { serializeInventoryCsv } from '../../domain/backup/inventoryCsv';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { RefusedFile, RestoreCandidate } from '../../domain/backup/pickedFile';
import { toCalendarDate } from '../../shared/dates';
import type { AppServices } from '../appServices';

type Services = Pick<AppServices, 'database' | 'device'>;

export async function shareBackup({ database, device }: Services): Promise<void> {
  const now = device.clock.now();
  const data = await database.transact(readUserData);
  await device.sharing.shareFile({
    fileName: `stillgood-backup-${toCalendarDate(now)}.json`,
    mimeType: 'application/json',
    content: serializeBackup({ createdAt: now.toISOString(), data }),
  });
}

export async function shareInventoryCsv({ database, device }: Services): Promise<void> {
  const items = await inventoryItemsTable.getAll(database);
  await device.sharing.shareFile({
    fileName: `stillgood-inventory-${toCalendarDate(device.clock.now())}.csv`,
    mimeType: 'text/csv',
    content: serializeInventoryCsv(items, device.localization.getLocale().decimalSeparator),
  });
}

/** Lets the user choose a file and validates it; changes nothing. Resolves to null on cancel. */
export async function pickBackup({
  database,
  device,
}: Services): Promise<RestoreCandidate | RefusedFile | null> {
  const document = await device.documentPicker.pickTextFile(MAX_BACKUP_MEGABYTES * 1024 * 1024);
  if (document.status === 'cancelled') return null;
  if (document.status !== 'picked') return document;

  const result = parseBackup(document.content);
  if (result.status !== 'valid') return result;
  return { ...result, currentData: await database.transact(readUserData) };
}

export function restoreBackup({ database }: Services, backup: Backup): Promise<void> {
  return database.transact(transaction => replaceUserData(transaction, backup.data));
}
