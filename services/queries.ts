import { queryOptions } from '@tanstack/react-query';
import type { Setting } from '../database/settings';
import type { Table } from '../database/table';
import type { AppServices } from './appServices';
import { isOnboardingCompleted } from './onboarding';
import { queryKeys } from './queryKeys';
import { shareUnchangedRows } from './shareUnchangedRows';

export function createTableQuery<Entity extends { id: string }>(
  { database }: AppServices,
  table: Table<Entity>,
) {
  return queryOptions({
    queryKey: queryKeys.table(table),
    queryFn: () => table.getAll(database),
    structuralSharing: (previousRows, nextRows) =>
      shareUnchangedRows(previousRows as Entity[] | undefined, nextRows as Entity[]),
  });
}

export function createSettingQuery<Value extends object>(
  { database }: AppServices,
  setting: Setting<Value>,
) {
  return queryOptions({
    queryKey: queryKeys.setting(setting),
    queryFn: () => setting.get(database),
  });
}

export function createOnboardingQuery({ device }: AppServices) {
  return queryOptions({
    queryKey: queryKeys.onboarding,
    queryFn: () => isOnboardingCompleted(device.flags),
  });
}
