import { inventoryItemsTable } from '../database/inventoryItems';
import { displaySetting, preferencesSetting } from '../database/settings';
import { createAppServices, type AppDependencies } from './appServices';
import { isOnboardingCompleted } from './onboarding';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

/** Creates the services and reads what the first screen shows, so that it renders once. */
export async function startApp(dependencies: AppDependencies) {
  const services = await createAppServices(dependencies);
  const { database, device } = services;
  const queryClient = createQueryClient(database);
  await Promise.all([
    queryClient.fetchQuery({
      queryKey: queryKeys.onboarding,
      queryFn: () => isOnboardingCompleted(device.flags),
    }),
    queryClient.fetchQuery({
      queryKey: queryKeys.table(inventoryItemsTable),
      queryFn: () => inventoryItemsTable.getAll(database),
    }),
    ...[displaySetting, preferencesSetting].map(setting =>
      queryClient.fetchQuery<object>({
        queryKey: queryKeys.setting(setting),
        queryFn: () => setting.get(database),
      }),
    ),
  ]);
  return { services, queryClient };
}
