import { act, screen, waitFor } from '@testing-library/react-native';
import { cookEventsTable, cookSessionsTable } from '../../database/cookEvents';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { pressButton } from '../../test-utils/pressButton';
import { PILAF } from '../../test-utils/recipes';
import { renderRecipeDetail } from '../../test-utils/recipeScreens';
import { renderApp } from '../../test-utils/renderApp';

let app;

function advanceClock(seconds) {
  app.device.state.now = new Date(app.device.state.now.getTime() + seconds * 1000);
}

async function startTimer() {
  await pressButton('Start timer');
  await screen.findByRole('button', { name: 'Pause timer' });
}

async function restartApp() {
  screen.unmount();
  await renderApp(app);
}

beforeEach(async () => {
  app = await renderRecipeDetail({
    recipes: [PILAF],
    items: [{ name: 'Rice' }],
    preferences: { householdSize: 4 },
  });
  await pressButton('Make Recipe');
  await screen.findByText('Step 1 of 2');
});

test('a step shows only its own ingredients, scaled', async () => {
  await pressButton('Next');
  expect(screen.getByText('200 g')).toBeOnTheScreen();
  expect(screen.queryByText('400 g')).toBeNull();
});

test('the screen stays awake until Cook Mode is left', async () => {
  expect(app.device.state.isKeepAwakeActive).toBe(true);
  await pressButton('Close');
  await waitFor(() => expect(app.device.state.isKeepAwakeActive).toBe(false));
});

describe('leaving', () => {
  beforeEach(async () => {
    await pressButton('Next');
    await pressButton('Close');
  });

  test('abandons the event and leaves the stock', async () => {
    await pressButton('Stop cooking');
    await screen.findByRole('button', { name: 'Make Recipe' });
    expect(await cookEventsTable.getAll(app.database)).toMatchObject([{ status: 'abandoned' }]);
    expect(await inventoryItemsTable.getAll(app.database)).toMatchObject([{ quantity: 500 }]);
  });

  test('can be called off', async () => {
    await pressButton('Keep cooking');
    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });
});

describe('a timer', () => {
  test('keeps running on another step', async () => {
    await startTimer();
    await pressButton('Next');
    advanceClock(18);
    expect(await screen.findByText('Step 1 · 11:42')).toBeOnTheScreen();
  });

  test('says when the time is up', async () => {
    await startTimer();
    advanceClock(720);
    expect(await screen.findByText('Time’s up')).toBeOnTheScreen();
  });

  test('schedules a notification for its end', async () => {
    await startTimer();
    expect(app.device.state.scheduled.timers).toMatchObject([
      { body: 'Pilaf, step 1', deliverAt: new Date('2026-05-13T12:12:00') },
    ]);
  });

  test('cancels its notification when paused', async () => {
    await startTimer();
    await pressButton('Pause timer');
    await waitFor(() => expect(app.device.state.scheduled.timers).toEqual([]));
  });

  test('cancels its notification when cooking stops', async () => {
    await startTimer();
    await pressButton('Close');
    await pressButton('Stop cooking');
    await waitFor(() => expect(app.device.state.scheduled.timers).toEqual([]));
  });

  test('runs without the notification permission, and says so', async () => {
    app.device.state.permissions.notifications = 'denied';
    await startTimer();
    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });
});

describe('after a process kill', () => {
  test('the app offers to resume at the same step', async () => {
    await pressButton('Next');
    await waitFor(async () =>
      expect(await cookSessionsTable.getAll(app.database)).toMatchObject([{ stepIndex: 1 }]),
    );
    await restartApp();
    await pressButton('Resume');
    expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
  });

  test("the timer's notification opens Cook Mode, and the timer has kept time", async () => {
    await startTimer();
    advanceClock(60);
    await restartApp();
    await screen.findByText('Carry on cooking?');
    act(() => app.device.state.notificationListeners.timers.forEach(listener => listener()));
    expect(await screen.findByText('11:00')).toBeOnTheScreen();
  });
});
