import type { Setting } from '../database/settings';
import { settingsTable } from '../database/settings';

/** A key that starts with a table's name is invalidated by every commit that changes the table. */
export const queryKeys = {
  table: (table: { name: string }, ...parameters: string[]) => [table.name, ...parameters] as const,
  setting: (setting: Pick<Setting<object>, 'id'>) => [settingsTable.name, setting.id] as const,
  onboarding: ['onboarding'] as const,
  mediaUri: (fileName: string) => ['mediaUri', fileName] as const,
  notificationPermission: ['notificationPermission'] as const,
};
