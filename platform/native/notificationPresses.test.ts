import notifee, { EventType } from 'react-native-notify-kit';
import { createPressSubscriber } from './notificationPresses';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const createEvent = (type, id) => ({ type, detail: { notification: { id } } });
const emitForeground = event => notifee.onForegroundEvent.mock.lastCall[0](event);
const emitBackground = event => notifee.onBackgroundEvent.mock.lastCall[0](event);
const flushPromises = () => new Promise(setImmediate);
const listener = jest.fn();

beforeEach(() => {
  listener.mockClear();
  notifee.getInitialNotification.mockResolvedValue(null);
});

test('reports a pressed notification', () => {
  createPressSubscriber()('timers', listener);
  emitForeground(createEvent(EventType.PRESS, 'timers:rice'));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a dismissed notification', () => {
  createPressSubscriber()('timers', listener);
  emitForeground(createEvent(EventType.DISMISSED, 'timers:rice'));
  expect(listener).not.toHaveBeenCalled();
});

test('keeps a background press for the first subscriber', async () => {
  const subscribe = createPressSubscriber();
  await emitBackground(createEvent(EventType.PRESS, 'reminders:monday'));
  subscribe('reminders', listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the notification that launched the app once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'reminders:monday' } });
  const subscribe = createPressSubscriber();
  const unsubscribe = subscribe('reminders', listener);
  await flushPromises();
  unsubscribe();
  subscribe('reminders', listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('ignores a press on another channel', () => {
  createPressSubscriber()('timers', listener);
  emitForeground(createEvent(EventType.PRESS, 'reminders:monday'));
  expect(listener).not.toHaveBeenCalled();
});

test('keeps the launch press for its channel when another channel subscribes first', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'timers:rice' } });
  const subscribe = createPressSubscriber();
  subscribe('reminders', jest.fn());
  await flushPromises();
  subscribe('timers', listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
