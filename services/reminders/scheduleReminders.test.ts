import { addDays, toLocalInstant } from '../../shared/dates';
import { createFakeDevice, TODAY } from '../../test-utils/fakeDevice';
import { buildStock } from '../../test-utils/matching';
import { scheduleReminders } from './scheduleReminders';

const TOMORROW = addDays(TODAY, 1);
const buildItem = (name, useBy = TOMORROW) => buildStock(name, 1, 'pcs', { useBy });

async function scheduleAndGetReminders(device, settings, items = [buildItem('Milk')]) {
  await scheduleReminders(
    { device },
    { items, settings: { isEnabled: true, hour: 17, minute: 0, ...settings } },
  );
  return device.state.scheduled.reminders;
}

const getTimes = reminders => reminders.map(({ deliverAt }) => deliverAt);

test('reminders are due at the chosen time', async () => {
  const reminders = await scheduleAndGetReminders(createFakeDevice(), { hour: 18, minute: 30 });

  expect(getTimes(reminders)).toEqual([
    toLocalInstant(TODAY, 18, 30),
    toLocalInstant(TOMORROW, 18, 30),
  ]);
});

test('a time that has passed starts tomorrow', async () => {
  const reminders = await scheduleAndGetReminders(createFakeDevice(), { hour: 9 });

  expect(getTimes(reminders)).toEqual([toLocalInstant(TOMORROW, 9)]);
});

test('a later time does not repeat the reminder that was delivered today', async () => {
  const device = createFakeDevice();
  await scheduleAndGetReminders(device, { hour: 17 });
  device.state.now = toLocalInstant(TODAY, 18);
  await scheduleAndGetReminders(device, { hour: 19 });

  expect(getTimes(await scheduleAndGetReminders(device, { hour: 20 }))).toEqual([
    toLocalInstant(TOMORROW, 20),
  ]);
});

test('a later time applies today if nothing was delivered', async () => {
  const device = createFakeDevice();
  await scheduleAndGetReminders(device, { hour: 9 });

  expect(getTimes(await scheduleAndGetReminders(device, { hour: 19 }))[0]).toEqual(
    toLocalInstant(TODAY, 19),
  );
});

test('a reminder names three foods and counts the rest', async () => {
  const items = [
    buildItem('spinach', TODAY),
    buildItem('Milk'),
    ...['Ham', 'Peas', 'Tofu'].map(name => buildItem(name, addDays(TODAY, 3))),
  ];

  const [reminder] = await scheduleAndGetReminders(createFakeDevice(), {}, items);

  expect(reminder).toMatchObject({
    title: '5 foods to use soon',
    body: 'Spinach (today), milk (tomorrow), ham (3 days) and 2 more. See what you can cook.',
  });
});

test('turning reminders off cancels them', async () => {
  const device = createFakeDevice();
  await scheduleAndGetReminders(device);

  expect(await scheduleAndGetReminders(device, { isEnabled: false })).toEqual([]);
});

test('nothing is scheduled without permission', async () => {
  const device = createFakeDevice();
  device.state.permissions.notifications = 'denied';

  expect(await scheduleAndGetReminders(device)).toEqual([]);
});
