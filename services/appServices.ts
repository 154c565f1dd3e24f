import { openDatabase, type Database } from '../database';
import type { DeviceServices } from '../platform';
import { restoreSession } from './account/restoreSession';
import type { Session } from './account/session';
import { ApiClient } from './api/apiClient';
import type { ParsingService } from './parsing/parsingService';
import { Store } from './store';

/** What an entry point hands to the app. */
export interface AppDependencies {
  deviceServices: DeviceServices;
  apiUrl: string;
  parsingService: ParsingService;
}

/** What the running app holds one of. Service functions take it as their first argument. */
export interface AppServices {
  device: DeviceServices;
  database: Database;
  api: ApiClient;
  parsing: ParsingService;
  session: Session;
  isOnline: Store<boolean>;
}

export async function createAppServices({
  deviceServices,
  apiUrl,
  parsingService,
}: AppDependencies): Promise<AppServices> {
  const [database, session] = await Promise.all([
    openDatabase(deviceServices.sqlite),
    restoreSession(deviceServices),
  ]);
  const isOnline = new Store(true);
  deviceServices.connectivity.subscribe(value => {
    isOnline.setState(value);
  });
  return {
    device: deviceServices,
    database,
    api: new ApiClient(apiUrl),
    parsing: parsingService,
    session,
    isOnline,
  };
}
