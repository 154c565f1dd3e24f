import { expect, test } from './support';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
});

test('the panel loads the sample pantry into the app', async ({ page }) => {
  await page.getByRole('button', { name: 'Load a sample pantry' }).click();

  await expect(page.frameLocator('iframe').getByText('Spinach').first()).toBeVisible();
});

test('the panel shows the latest sign-in code', async ({ account, page }) => {
  await account.createSession();

  await expect(page.getByRole('status')).toContainText(/\d{6}/);
});

test('the offline switch makes API requests fail', async ({ page }) => {
  await page.getByRole('switch', { name: 'Go offline' }).check();

  await expect(page.evaluate(() => fetch('/api/health'))).rejects.toThrow('Failed to fetch');
});
