import type { DeviceServices } from '../../platform';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { imageResizer } from './images';
import { mediaFiles } from './mediaFiles';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { documentPicker, photoPicker } from './pickers';
import { recorder } from './recorder';
import { sharing } from './sharing';
import { sqlite } from './sqlite';
import { flags, keychain } from './storage';
import { connectivity, haptics, keepAwake, localization } from './system';
import { theming } from './theming';

export const browserDeviceServices: DeviceServices = {
  sqlite,
  flags,
  keychain,
  mediaFiles,
  CameraView,
  photoPicker,
  imageResizer,
  recorder,
  permissions,
  connectivity,
  keepAwake,
  localization,
  DateTimePicker,
  notifications,
  haptics,
  sharing,
  documentPicker,
  launchScreen: {
    hide() {
      document.documentElement.classList.add('launched');
      return Promise.resolve();
    },
  },
  theming,
  clock: { now: () => new Date() },
};
