import type { Permission, Permissions, PermissionStatus } from '../../platform/permissions';
import { getControls, updateControls } from '../controls';
import { readJson, writeJson } from './storage';

function getRequestKey(permission: Permission): string {
  return `requestedPermission:${permission}`;
}

function checkPermission(permission: Permission): Promise<PermissionStatus> {
  const wasRequested = readJson<boolean>(getRequestKey(permission), false);
  const isDenied = getControls().deniedPermissions.includes(permission);
  return Promise.resolve(wasRequested && !isDenied ? 'granted' : 'denied');
}

/** Every request is granted unless the panel denies that permission. */
export const permissions: Permissions = {
  check: checkPermission,
  request(permission) {
    writeJson(getRequestKey(permission), true);
    if (permission === 'notifications') void Notification.requestPermission();
    return checkPermission(permission);
  },
  openSettings() {
    if (confirm('A phone would open its settings now. Allow everything that is denied?')) {
      updateControls({ deniedPermissions: [] });
    }
    return Promise.resolve();
  },
};
