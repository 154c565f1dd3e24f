import type { DeviceServices } from '../../platform';
import { Session } from './session';

export const HAS_LAUNCHED_FLAG = 'hasLaunched';

export async function restoreSession({
  flags,
  keychain,
}: Pick<DeviceServices, 'flags' | 'keychain'>): Promise<Session> {
  // The iOS keychain outlives an uninstall; the flags do not.
  if ((await flags.get(HAS_LAUNCHED_FLAG)) === null) {
    await keychain.clear();
    await flags.set(HAS_LAUNCHED_FLAG, 'true');
  }
  // An unreadable keychain must not lock the user out of their local data.
  const credentials = await keychain.getCredentials().catch(() => null);
  return new Session(keychain, credentials);
}
