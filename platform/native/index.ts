import { Platform } from 'react-native';
import type { DeviceServices } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { flags } from './flags';
import { imageResizer } from './imageResizer';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keychain } from './keychain';
import { localization } from './localization';
import { mediaFiles } from './mediaFiles';
import { createPressSubscriber } from './notificationPresses';
import { createNotificationScheduler, dismissDelivered } from './notificationScheduler';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { clock, haptics, keepAwake, launchScreen, theming } from './system';

/** Call once, while the bundle loads. */
export function createNativeDeviceServices(apiUrl: string): DeviceServices {
  sharing.deleteExports().catch(console.error);

  return {
    sqlite,
    flags,
    keychain,
    mediaFiles,
    CameraView,
    photoPicker,
    imageResizer,
    recorder: createRecorder(),
    permissions,
    connectivity: createConnectivity(apiUrl),
    keepAwake,
    localization,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    notifications: {
      replaceScheduled: createNotificationScheduler(),
      dismissDelivered,
      subscribeToPresses: createPressSubscriber(),
    },
    haptics,
    sharing,
    documentPicker,
    launchScreen,
    theming,
    clock,
  };
}
