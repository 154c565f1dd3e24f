import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { toLocalInstant } from '../../shared/dates';
import { FakeDateTimePicker, TODAY } from '../../test-utils/fakeDevice';
import { seedItems } from '../../test-utils/items';
import { pressButton } from '../../test-utils/pressButton';
import { renderApp } from '../../test-utils/renderApp';
import { renderSettingsTab } from '../../test-utils/settingsScreens';
import { createTestServices } from '../../test-utils/testServices';

async function renderEnabledReminders(permission = 'granted') {
  const services = await createTestServices();
  services.device.state.permissions.notifications = permission;
  await seedItems(services, { name: 'Milk', useBy: TODAY });
  const app = await renderSettingsTab(services);
  await pressButton(/^Reminders/);
  const toggle = await screen.findByRole('switch', { name: 'Remind me' });
  await act(async () => toggle.props.onChange({ nativeEvent: { value: true } }));
  return app;
}

function expectScheduled({ state }, expectedReminders) {
  return waitFor(() => expect(state.scheduled.reminders).toMatchObject(expectedReminders));
}

test('reminders start off', async () => {
  await renderSettingsTab();

  expect(screen.getByRole('button', { name: /^Reminders/ })).toHaveTextContent(/Off$/);
});

test('turning reminders on schedules one for food that is due', async () => {
  const { device } = await renderEnabledReminders();

  await expectScheduled(device, [{ body: expect.stringContaining('Milk (today)') }]);
});

test('a new time moves the reminder', async () => {
  const { device } = await renderEnabledReminders();
  const deliverAt = toLocalInstant(TODAY, 18, 30);

  await pressButton(/^Time/);
  act(() => screen.UNSAFE_getByType(FakeDateTimePicker).props.onConfirm(deliverAt));

  await expectScheduled(device, [{ deliverAt }]);
});

test('a change of stock reschedules', async () => {
  const { device, user } = await renderEnabledReminders();
  await expectScheduled(device, [{}]);
  await pressButton('Go back');
  await user.press(screen.getByRole('tab', { name: 'Inventory' }));

  await pressButton(/^Milk, /);
  await pressButton('Used up');

  await expectScheduled(device, []);
});

test('a denied permission leads to the system settings', async () => {
  const { device } = await renderEnabledReminders('denied');

  await pressButton('Open settings');

  await waitFor(() => expect(device.permissions.openSettings).toHaveBeenCalled());
});

test('a permission granted in the system settings applies on return', async () => {
  AppState.addEventListener.mockClear();
  const { device } = await renderEnabledReminders('denied');
  await screen.findByRole('button', { name: 'Open settings' });

  device.state.permissions.notifications = 'granted';
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  await expectScheduled(device, [{}]);
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

test('a reminder that launches the app opens the recipes for food to use soon', async () => {
  const services = await createTestServices();
  services.device.notifications.subscribeToPresses = (channel, listener) => {
    if (channel === 'reminders') listener();
    return () => {};
  };

  await renderApp(services);

  expect(await screen.findByRole('heading', { name: 'Use it up' })).toBeOnTheScreen();
});
