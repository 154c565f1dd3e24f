import { z } from 'zod';
import { parseJson } from '../json';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type UserData } from './backup';
import {
  finishedCookEventSchema,
  itemSchema,
  lineCorrectionSchema,
  ownRecipeSchema,
  plannedMealSchema,
  removalSchema,
  shoppingEntrySchema,
} from './rowSchemas';
import {
  displaySchema,
  preferencesSchema,
  remindersSchema,
  scheduleSchema,
} from './settingSchemas';
import { createRowsSchema, idSchema, timestampSchema } from './valueSchemas';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const userDataSchema = z.object({
  preferences: preferencesSchema,
  display: displaySchema,
  schedule: scheduleSchema,
  reminders: remindersSchema,
  items: createRowsSchema(itemSchema),
  removals: createRowsSchema(removalSchema),
  ownRecipes: createRowsSchema(ownRecipeSchema),
  favourites: createRowsSchema(z.object({ id: idSchema })),
  cookEvents: createRowsSchema(finishedCookEventSchema),
  plannedMeals: createRowsSchema(plannedMealSchema),
  shoppingEntries: createRowsSchema(shoppingEntrySchema),
  lineCorrections: createRowsSchema(lineCorrectionSchema),
}) satisfies z.ZodType<UserData>;

const backupSchema = z.object({ createdAt: timestampSchema, data: userDataSchema });

export type BackupParseResult =
  | { status: 'valid'; backup: Backup }
  | { status: 'foreign' | 'newer' }
  /** `section` is the first invalid one; null if the damage is outside the sections. */
  | { status: 'damaged'; section: keyof UserData | null };

export function parseBackup(text: string): BackupParseResult {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return text.includes(BACKUP_FORMAT)
      ? { status: 'damaged', section: null }
      : { status: 'foreign' };
  }
  if (header.data.version > BACKUP_VERSION) return { status: 'newer' };

  const result = backupSchema.safeParse(json);
  if (result.success) return { status: 'valid', backup: result.data };
  const section = userDataSchema.keyof().safeParse(result.error.issues[0]?.path[1]);
  return { status: 'damaged', section: section.data ?? null };
}
