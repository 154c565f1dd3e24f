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

test('reports the channel of a pressed notification', () => {
  createPressSubscriber()(listener);
  emitForeground(createEvent(EventType.PRESS, 'timers:rice'));
  expect(listener.mock.calls).toEqual([['timers']]);
});

test('ignores a dismissed notification', () => {
  createPressSubscriber()(listener);
  emitForeground(createEvent(EventType.DISMISSED, 'timers:rice'));
  expect(listener).not.toHaveBeenCalled();
});

test('keeps a background press for the first subscriber', async () => {
  const subscribe = createPressSubscriber();
  await emitBackground(createEvent(EventType.PRESS, 'reminders:monday'));
  subscribe(listener);
  expect(listener.mock.calls).toEqual([['reminders']]);
});

test('reports the notification that launched the app once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'reminders:monday' } });
  const subscribe = createPressSubscriber();
  const unsubscribe = subscribe(listener);
  await flushPromises();
  unsubscribe();
  subscribe(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([['reminders']]);
});
