import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import type { Clock, Haptics, KeepAwake, LaunchScreen, Theming } from '../system';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const clock: Clock = { now: () => new Date() };

export const haptics: Haptics = { play: feedback => trigger(HAPTIC_TYPES[feedback]) };

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};

export const launchScreen: LaunchScreen = { hide: () => BootSplash.hide({ fade: true }) };

export const theming: Theming = {
  setPreference: preference =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
