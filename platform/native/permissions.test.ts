import { Platform } from 'react-native';
import { check, checkNotifications, request, requestNotifications } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

const RESULT_CASES = [
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
];

test.each(RESULT_CASES)('a camera request with result %s is %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);
  expect(await permissions.request('camera')).toBe(expected);
});

test.each(RESULT_CASES)('a notification check with result %s is %s', async (status, expected) => {
  checkNotifications.mockResolvedValueOnce({ status });
  expect(await permissions.check('notifications')).toBe(expected);
});

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('the microphone on %s is %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await permissions.check('microphone');
  expect(check).toHaveBeenLastCalledWith(expectedPermission);
});

test('notifications are requested with sound', async () => {
  await permissions.request('notifications');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
