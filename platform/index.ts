import type { DateTimePicker } from './dateTimePicker';
import type { DocumentPicker, Sharing } from './documents';
import type { CameraView, ImageResizer, MediaFiles, PhotoPicker, Recorder } from './media';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sqlite } from './sqlite';
import type { FlagStore, Keychain } from './storage';
import type {
  Clock,
  Connectivity,
  Haptics,
  KeepAwake,
  LaunchScreen,
  Localization,
  Theming,
} from './system';

/** Everything that differs by host. The entry point passes one implementation to `<App>`. */
export interface DeviceServices {
  sqlite: Sqlite;
  flags: FlagStore;
  keychain: Keychain;
  mediaFiles: MediaFiles;
  CameraView: CameraView;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  recorder: Recorder;
  permissions: Permissions;
  connectivity: Connectivity;
  keepAwake: KeepAwake;
  localization: Localization;
  DateTimePicker: DateTimePicker;
  notifications: Notifications;
  haptics: Haptics;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  launchScreen: LaunchScreen;
  theming: Theming;
  clock: Clock;
}
