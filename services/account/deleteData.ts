import { wipeDatabase } from '../../database/wipe';
import type { AppServices } from '../appServices';
import { HAS_LAUNCHED_FLAG } from './restoreSession';

type Services = Pick<AppServices, 'api' | 'session' | 'database' | 'device'>;

/** Wipes the phone only after the server has confirmed that the account is deleted. */
export async function deleteAccountAndData(services: Services): Promise<void> {
  await services.session.withToken(token => services.api.delete('/account', { token }));
  await wipeLocalData(services);
}

/** Every step can be repeated. The flags go last, so that a failure leaves the user able to retry. */
export async function wipeLocalData({ session, database, device }: Services): Promise<void> {
  const { mediaFiles, notifications, sharing, flags } = device;
  // Ending the session cancels the uploads, which would otherwise write their results.
  await session.end();
  await wipeDatabase(database);
  for (const fileName of await mediaFiles.listFileNames()) await mediaFiles.delete(fileName);
  await notifications.replaceScheduled('reminders', []);
  await notifications.replaceScheduled('timers', []);
  await notifications.dismissDelivered();
  await sharing.deleteExports();
  await flags.clear();
  // Without this flag the next launch would clear the keychain and end a later session.
  await flags.set(HAS_LAUNCHED_FLAG, 'true');
}
