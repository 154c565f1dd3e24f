import { expect, test } from './support';

test('choices made before skipping are in Settings after a restart', async ({ app, page }) => {
  const continueButton = page.getByRole('button', { name: 'Continue' });
  await app.launch();
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('radio', { name: '3 people' }).click();
  await continueButton.click();
  await continueButton.click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await page.getByRole('textbox', { name: 'Food to avoid' }).fill('olives');
  await continueButton.click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Your pantry is empty')).toBeVisible();

  await app.launch();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: /^Household/ })).toContainText('3 people');
  await expect(page.getByRole('button', { name: /^Allergies/ })).toContainText('Peanuts, Olives');
});
