import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const pending = new Map();
const createNotification = (id, delayMilliseconds = 60_000) => ({
  id,
  title: 'Mac & <cheese>',
  body: 'Time is up',
  deliverAt: new Date(Date.now() + delayMilliseconds),
});
let replaceScheduled;

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  pending.clear();
  notifee.displayNotification.mockClear();
  notifee.getTriggerNotificationIds.mockImplementation(() => [...pending.keys()]);
  notifee.createTriggerNotification.mockImplementation(notification =>
    pending.set(notification.id, notification),
  );
  notifee.cancelTriggerNotifications.mockImplementation(ids =>
    ids.forEach(id => pending.delete(id)),
  );
  replaceScheduled = createNotificationScheduler();
});

afterEach(() => jest.clearAllTimers());

test('replacing one channel leaves the other pending', async () => {
  await replaceScheduled('reminders', [createNotification('monday')]);
  await replaceScheduled('timers', [createNotification('rice')]);
  await replaceScheduled('timers', []);
  expect([...pending.keys()]).toEqual(['reminders:monday']);
});

test('the last of two overlapping calls wins', async () => {
  await Promise.all([
    replaceScheduled('reminders', [createNotification('monday')]),
    replaceScheduled('reminders', [createNotification('tuesday')]),
  ]);
  expect([...pending.keys()]).toEqual(['reminders:tuesday']);
});

test('skips a notification whose time has passed', async () => {
  await replaceScheduled('reminders', [createNotification('past', -1), createNotification('next')]);
  expect([...pending.keys()]).toEqual(['reminders:next']);
});

test.each([
  ['android', 'Mac &amp; &lt;cheese&gt;'],
  ['ios', 'Mac & <cheese>'],
])("the user's text stays text on %s", async (platform, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await replaceScheduled('timers', [createNotification('rice')]);
  expect(pending.get('timers:rice').title).toBe(expectedTitle);
});

test('an open app rings a timer on time and cancels its late alarm', async () => {
  await replaceScheduled('timers', [createNotification('rice')]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  expect(pending.size).toBe(0);
});

test('a timer that its alarm has delivered does not ring again', async () => {
  await replaceScheduled('timers', [createNotification('rice')]);
  pending.delete('timers:rice');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('an extended timer does not ring at its old time', async () => {
  await replaceScheduled('timers', [createNotification('rice')]);
  await replaceScheduled('timers', [createNotification('rice', 120_000)]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
