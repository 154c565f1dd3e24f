import { SAMPLE_PANTRY, test } from '../support';
import { scrollToHeading } from '../support/scrolling';

const BACKUP_FIXTURE_PATH = 'test-utils/fixtures/backup-v1.json';

test.beforeEach(async ({ app, page }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await page.getByRole('tab', { name: 'Settings' }).click();
});

test('settings', async ({ device, page, captureScreen }) => {
  await captureScreen('settings');
  await page.getByRole('button', { name: /^Household/ }).click();
  await page.getByRole('radio', { name: '12 people' }).click();
  await captureScreen('settings-household');
  await page.getByRole('button', { name: 'Done' }).click();
  await scrollToHeading(page, 'About');
  await captureScreen('settings-end');
  await device.setControls({ hasLargeText: true });
  await page.getByRole('heading', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-large-text');
});

test('privacy and licences', async ({ page, captureScreen }) => {
  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen('privacy');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: /^Licences/ }).click();
  await captureScreen('licences');
  await page.getByRole('button', { name: /^Fraunces/ }).click();
  await captureScreen('licences-notice');
});

test('reminders', async ({ device, page, captureScreen }) => {
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await captureScreen('reminders-off');
  await device.setControls({ deniedPermissions: ['notifications'] });
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await captureScreen('reminders-denied');
  await device.setControls({ hasLargeText: true });
  await captureScreen('reminders-denied-large-text');
  await device.setControls({ deniedPermissions: [], hasLargeText: false });
  await page.getByRole('button', { name: 'Open settings' }).click();
  await captureScreen('reminders-on');
});

test('backup', async ({ device, page, captureScreen }) => {
  await page.getByRole('button', { name: /^Backup/ }).click();
  await captureScreen('backup');
  const restoreButton = page.getByRole('button', { name: 'Restore a backup' });
  await device.chooseFile(restoreButton, 'app.json');
  await captureScreen('backup-refused');
  await device.chooseFile(restoreButton, BACKUP_FIXTURE_PATH);
  await captureScreen('backup-restore');
  await device.setControls({ hasLargeText: true });
  await captureScreen('backup-restore-large-text');
});
