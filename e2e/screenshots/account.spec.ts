import { test } from '../support';
import { requestCode } from '../support/signIn';

test('sign-in', async ({ app, account, device, page, captureScreen }) => {
  await app.open();
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await captureScreen('sign-in');
  await device.setControls({ isOffline: true });
  await page.getByRole('textbox', { name: 'Email address' }).fill('cook@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await captureScreen('sign-in-invalid-offline');
  await requestCode(page, account);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('sign-in-failed');
  await device.setControls({ isOffline: false });
  await page.getByRole('button', { name: 'Retry' }).click();
  const wrongCode = (await account.readCode()) === '204719' ? '204710' : '204719';
  await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode.slice(0, 4));
  await captureScreen('sign-in-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode);
  await page.getByRole('button', { name: 'Sign in again' }).waitFor();
  await captureScreen('sign-in-code-refused');
  await device.setControls({ hasLargeText: true });
  await page.getByRole('button', { name: 'Sign in again' }).click();
  await page.getByText('We’ve sent a new code').waitFor();
  await captureScreen('sign-in-code-resent-large-text');
});

test('deleting data', async ({ app, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings-signed-in');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await captureScreen('delete-data');
  await page.route('**/api/account', route => route.fulfill({ status: 503 }));
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('delete-data-failed');
  await page.route('**/api/account', route => route.fulfill({ status: 401 }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Delete from phone only' }).waitFor();
  await captureScreen('delete-data-expired');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('heading', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await captureScreen('settings-expired');
});
