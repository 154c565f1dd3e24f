import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { haptics, keepAwake, launchScreen, theming } from './system';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the %s theme sets colour scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  theming.setPreference(preference);
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("success plays the system's success feedback", () => {
  haptics.play('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess');
});

test('activating keep-awake does not release it', () => {
  keepAwake.activate();
  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('the launch screen fades out', async () => {
  await launchScreen.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
