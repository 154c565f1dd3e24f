import { expect, test } from './support';

test('a reminder names food about to expire and opens its recipes', async ({
  app,
  device,
  page,
}) => {
  await app.open({ items: [{ name: 'Spinach', quantity: 200, unit: 'g', daysLeft: 2 }] });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();

  await page.getByRole('switch', { name: 'Remind me' }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await device.pickDateOrTime('18:30');

  await expect(page.getByRole('button', { name: /^Time: 6:30/ })).toBeVisible();
  await expect
    .poll(async () => (await device.getScheduledNotifications('reminders')).at(-1)?.body)
    .toContain('Spinach (today)');
  await device.pressNotification('reminders');
  await expect(page.getByRole('button', { name: /spinach \(2 days\)/i }).first()).toBeVisible();
});
