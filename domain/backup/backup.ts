import type { LineCorrection } from '../capture/lineCorrection';
import type { CookEvent } from '../cooking/cookEvent';
import type { DisplaySettings } from '../displaySettings';
import type { InventoryItem } from '../inventory/item';
import type { Removal } from '../inventory/removal';
import type { PlannedMeal } from '../planning/plannedMeal';
import type { Schedule } from '../planning/schedule';
import type { Preferences } from '../preferences';
import type { StoredRecipe } from '../recipes/recipe';
import type { ReminderSettings } from '../reminders/reminderSettings';
import type { ShoppingEntry } from '../shopping/shoppingEntry';

export const BACKUP_FORMAT = 'stillgood-backup';
/** Raise it with any change to `UserData`, and keep reading the earlier versions. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;

/** Everything that a household would miss on a new phone. */
export interface UserData {
  preferences: Preferences;
  display: DisplaySettings;
  schedule: Schedule;
  reminders: ReminderSettings;
  items: InventoryItem[];
  removals: Removal[];
  ownRecipes: StoredRecipe[];
  favourites: { id: string }[];
  cookEvents: CookEvent[];
  plannedMeals: PlannedMeal[];
  shoppingEntries: ShoppingEntry[];
  lineCorrections: LineCorrection[];
}

export interface Backup {
  createdAt: string;
  data: UserData;
}

/** Returns short lines of ASCII, which mail and editors cannot damage by wrapping or re-encoding. */
export function serializeBackup(backup: Backup): string {
  const json = JSON.stringify(
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup },
    null,
    2,
  );
  return `${json.replace(/[\u007f-\uffff]/g, escapeCodeUnit)}\n`;
}

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}
