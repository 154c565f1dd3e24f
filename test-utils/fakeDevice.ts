import { useEffect, useImperativeHandle } from 'react';
import type { DeviceServices } from '../platform';
import type { DateTimePickerProps } from '../platform/dateTimePicker';
import type { PickedDocument } from '../platform/documents';
import type { CameraViewProps, RecordingProgress, TemporaryFile } from '../platform/media';
import type { LocalNotification, NotificationChannel } from '../platform/notifications';
import type { Permission, PermissionStatus } from '../platform/permissions';
import type { Credentials } from '../platform/storage';
import { Store } from '../services/store';
import { FakeMediaFiles } from './fakeMediaFiles';
import { TestSqlite } from './testSqlite';

/** A Wednesday. */
export const TODAY = '2026-05-13';

const PHOTO = { uri: 'file:///tmp/photo.jpg', mimeType: 'image/jpeg' };

function FakeCameraView({ ref, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => PHOTO }));
  useEffect(() => onReady({ hasTorch: true }), [onReady]);
  return null;
}

/** Stands in for a date picker: its props are reachable through `UNSAFE_getByType`. */
export function FakeDateTimePicker(_props: DateTimePickerProps) {
  return null;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Returns device services over real SQLite. A test reads and changes the device through `state`. */
export function createFakeDevice() {
  const state = {
    now: new Date(`${TODAY}T12:00:00`),
    locale: {
      languageTag: 'en-US',
      region: 'US',
      currency: 'USD',
      decimalSeparator: '.' as '.' | ',',
    },
    flags: new Map([
      ['hasLaunched', 'true'],
      ['onboardingCompleted', 'true'],
    ]),
    credentials: null as Credentials | null,
    isOnline: new Store(true),
    permissions: { camera: 'granted', microphone: 'granted', notifications: 'granted' } as Record<
      Permission,
      PermissionStatus
    >,
    scheduled: { reminders: [], timers: [] } as Record<NotificationChannel, LocalNotification[]>,
    notificationListeners: { reminders: new Set<() => void>(), timers: new Set<() => void>() },
    isKeepAwakeActive: false,
  };

  const services = {
    sqlite: new TestSqlite(),
    flags: {
      get: async key => state.flags.get(key) ?? null,
      set: async (key, value) => void state.flags.set(key, value),
      clear: async () => state.flags.clear(),
    },
    keychain: {
      getCredentials: async () => state.credentials,
      saveCredentials: async credentials => void (state.credentials = credentials),
      clear: async () => void (state.credentials = null),
    },
    mediaFiles: new FakeMediaFiles(),
    CameraView: FakeCameraView,
    photoPicker: { pickPhoto: jest.fn(async (): Promise<TemporaryFile | null> => PHOTO) },
    imageResizer: { resize: jest.fn(async () => ({ ...PHOTO, uri: 'file:///tmp/resized.jpg' })) },
    recorder: {
      start: jest.fn(async (_onProgress: (progress: RecordingProgress) => void) => {}),
      stop: jest.fn(async () => ({ uri: 'file:///tmp/recording.m4a', mimeType: 'audio/mp4' })),
    },
    permissions: {
      check: async permission => state.permissions[permission],
      request: async permission => state.permissions[permission],
      openSettings: jest.fn(async () => {}),
    },
    connectivity: {
      subscribe: listener => {
        listener(state.isOnline.getState());
        return state.isOnline.subscribe(() => listener(state.isOnline.getState()));
      },
    },
    keepAwake: {
      activate: () => void (state.isKeepAwakeActive = true),
      deactivate: () => void (state.isKeepAwakeActive = false),
    },
    localization: { getLocale: () => state.locale },
    DateTimePicker: FakeDateTimePicker,
    notifications: {
      replaceScheduled: async (channel, notifications) =>
        void (state.scheduled[channel] = notifications),
      dismissDelivered: jest.fn(async () => {}),
      subscribeToPresses: (channel, listener) => {
        state.notificationListeners[channel].add(listener);
        return () => state.notificationListeners[channel].delete(listener);
      },
    },
    haptics: { play: jest.fn() },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteExports: jest.fn(async () => {}),
    },
    documentPicker: {
      pickTextFile: jest.fn(async (): Promise<PickedDocument> => ({ status: 'cancelled' })),
    },
    launchScreen: { hide: jest.fn(async () => {}) },
    theming: { setPreference: jest.fn() },
    clock: { now: () => state.now },
  } satisfies DeviceServices;

  return { ...services, state };
}
