import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../permissions';

function getNativePermission(permission: 'camera' | 'microphone') {
  const nativePermissions =
    Platform.OS === 'ios'
      ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
      : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };
  return nativePermissions[permission];
}

/** `limited` is iOS's provisional permission, under which notifications arrive silently. */
function toStatus(result: string): PermissionStatus {
  return result === RESULTS.GRANTED || result === RESULTS.LIMITED ? 'granted' : 'denied';
}

export const permissions: Permissions = {
  async check(permission) {
    return permission === 'notifications'
      ? toStatus((await checkNotifications()).status)
      : toStatus(await check(getNativePermission(permission)));
  },

  async request(permission) {
    return permission === 'notifications'
      ? toStatus((await requestNotifications(['alert', 'sound'])).status)
      : toStatus(await request(getNativePermission(permission)));
  },

  openSettings: () => openSettings('application'),
};
