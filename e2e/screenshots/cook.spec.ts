import { expect, test, type SampleItem } from '../support';
import { clickButton, finishSteps, openRecipe } from '../support/recipes';

const ITEMS: SampleItem[] = [
  { name: 'Basmati rice', quantity: 1, unit: 'kg', price: 3.2 },
  { name: 'Eggs', quantity: 3, unit: 'pcs', price: 1.1 },
  { name: 'Soy sauce', quantity: 250, unit: 'ml', price: 2.49 },
  { name: 'Spring onions', quantity: 4, unit: 'pcs', price: 0.99 },
  { name: 'Peas', quantity: 300, unit: 'g', daysLeft: -2 },
];

test.beforeEach(async ({ app, page }) => {
  await app.open({ items: ITEMS });
  await openRecipe(page, 'Egg fried rice');
  await clickButton(page, 'Make Recipe');
});

test('steps and timers', async ({ page, captureScreen }) => {
  await captureScreen('cook-step');
  await clickButton(page, 'Start timer');
  await clickButton(page, 'Pause timer');
  await clickButton(page, 'Next');
  await clickButton(page, 'Next');
  await clickButton(page, 'Start timer');
  await page.clock.setFixedTime(Date.now() + 60_000);
  await expect(page.getByText('Time’s up', { exact: true })).toBeVisible();
  await captureScreen('cook-timer-done');
});

test('notifications denied', async ({ device, page, captureScreen }) => {
  await device.setControls({ deniedPermissions: ['notifications'] });
  await page.clock.setFixedTime(Date.now());
  await clickButton(page, 'Start timer');
  await captureScreen('cook-notifications-denied');
  await clickButton(page, 'All ingredients');
  await captureScreen('cook-ingredients');
});

test('last step in large text', async ({ device, page, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await finishSteps(page);
  await clickButton(page, 'Go back');
  await captureScreen('cook-large-text');
});

test('leaving and resuming', async ({ app, page, captureScreen }) => {
  await clickButton(page, 'Next');
  await clickButton(page, 'Close');
  await captureScreen('cook-leave');
  await app.launch();
  await expect(page.getByText('Carry on cooking?')).toBeVisible();
  await captureScreen('cook-resume');
});

test('deduction preview', async ({ device, page, captureScreen }) => {
  await finishSteps(page);
  await page.getByRole('checkbox', { name: 'Half of Spring onions' }).click();
  await captureScreen('cook-deductions');
  await page.getByRole('textbox', { name: 'Eggs used' }).fill('a few');
  await device.setControls({ hasLargeText: true });
  await captureScreen('cook-deductions-invalid-large-text');
});
