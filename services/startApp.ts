import { inventoryItemsTable } from '../database/inventoryItems';
import { scheduleSetting } from '../database/schedule';
import { displaySetting, preferencesSetting } from '../database/settings';
import { createAppServices, type AppDependencies } from './appServices';
import { createOnboardingQuery, createSettingQuery, createTableQuery } from './queries';
import { createQueryClient } from './queryClient';

/** Creates the services and reads what the first screen shows, so that it renders once. */
export async function startApp(dependencies: AppDependencies) {
  const services = await createAppServices(dependencies);
  const queryClient = createQueryClient(services.database);
  await Promise.all([
    queryClient.query(createOnboardingQuery(services)),
    queryClient.query(createTableQuery(services, inventoryItemsTable)),
    queryClient.query(createSettingQuery(services, displaySetting)),
    queryClient.query(createSettingQuery(services, preferencesSetting)),
    // The Recipes and Plan tabs would suspend on it, and React shows a fallback for 300 ms.
    queryClient.query(createSettingQuery(services, scheduleSetting)),
  ]);
  return { services, queryClient };
}
