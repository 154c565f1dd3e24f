import { test } from '../support';

test('every step', async ({ app, page, captureScreen }) => {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await app.launch();
  await captureScreen('onboarding-welcome');
  await page.getByRole('button', { name: 'Get started' }).click();
  await captureScreen('onboarding-household');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Pescatarian' }).click();
  await captureScreen('onboarding-diet');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await captureScreen('onboarding-allergens');
  const foodField = page.getByRole('textbox', { name: 'Food to avoid' });
  await foodField.fill('olives, durian paste');
  await foodField.press('Enter');
  await foodField.fill('mush');
  await page.getByRole('button', { name: /^Stop avoiding durian/ }).scrollIntoViewIfNeeded();
  await captureScreen('onboarding-avoided-foods');
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Greek' }).click();
  await captureScreen('onboarding-cuisines');
  await continueButton.click();
  await page.getByRole('radio', { name: 'Up to 30 minutes' }).click();
  await captureScreen('onboarding-time');
});

test('large text', async ({ app, device, page, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await app.launch();
  await captureScreen('onboarding-welcome-large-text');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('onboarding-diet-large-text');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('checkbox', { name: 'Crustaceans' }).click();
  await captureScreen('onboarding-allergens-large-text');
});
