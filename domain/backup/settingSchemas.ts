import { z } from 'zod';
import { ALLERGENS, DIETS, INTOLERANCES } from '../../shared/enums';
import { MAX_HOUSEHOLD_SIZE } from '../../shared/limits';
import { THEME_PREFERENCES, UNIT_SYSTEMS, type DisplaySettings } from '../displaySettings';
import type { Schedule } from '../planning/schedule';
import type { Preferences } from '../preferences';
import type { ReminderSettings } from '../reminders/reminderSettings';
import { countSchema, labelSchema } from './valueSchemas';

export const preferencesSchema = z.object({
  householdSize: countSchema.max(MAX_HOUSEHOLD_SIZE),
  diets: z.array(z.enum(DIETS)),
  allergens: z.array(z.enum(ALLERGENS)),
  intolerances: z.array(z.enum(INTOLERANCES)),
  avoidedFoods: z.array(labelSchema),
  cuisines: z.array(labelSchema),
  defaultMaxMinutes: countSchema.nullable(),
}) satisfies z.ZodType<Preferences>;

export const displaySchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  unitSystem: z.enum(UNIT_SYSTEMS),
}) satisfies z.ZodType<DisplaySettings>;

export const scheduleSchema = z.object({
  days: z
    .array(
      z.object({
        isCookingDay: z.boolean(),
        maxMinutes: z.union([countSchema, z.literal('usual')]).nullable(),
      }),
    )
    .length(7),
}) satisfies z.ZodType<Schedule>;

export const remindersSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
}) satisfies z.ZodType<ReminderSettings>;
