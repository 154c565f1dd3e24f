import { API_PATH } from '../dev/paths.mts';
import { expect, test } from './support';
import { requestCode, signIn } from './support/signIn';

test('a code pasted with a space signs in and leads on to Voice Log', async ({
  app,
  account,
  page,
}) => {
  await app.open();
  await page.getByRole('button', { name: 'Voice add' }).click();
  await requestCode(page, account);
  const code = await account.readCode();

  await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'What did you buy?' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
});

test('a request with no answer times out, and Retry sends it again', async ({
  app,
  account,
  page,
}) => {
  await app.open();
  await page.route('**/api/auth/code', () => undefined, { times: 1 });
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await requestCode(page, account);

  await expect(page.getByText('Stillgood took too long')).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});

test('signing out revokes the token', async ({ app, page }) => {
  await app.open({ isSignedIn: true });
  const credentials = await page.evaluate(() => window.automation.keychain.getCredentials());
  const headers = { Authorization: `Bearer ${credentials?.token ?? ''}` };
  const fetchStatus = async () =>
    (await page.request.get(`${API_PATH}/recipes`, { headers })).status();
  expect(await fetchStatus()).toBe(200);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(fetchStatus).toBe(401);
});

test('acceptance 12: deleting data returns to onboarding and leaves no cloud account', async ({
  app,
  account,
  page,
}) => {
  const readUid = () =>
    page.evaluate(async () => (await window.automation.keychain.getCredentials())?.uid);
  await app.open({ isSignedIn: true, items: [{ name: 'Rice', quantity: 500, unit: 'g' }] });
  const deletedUid = await readUid();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Your pantry is empty')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await signIn(page, account);
  await expect(page.getByText('You’re signed in with a new account.')).toBeVisible();
  expect(await readUid()).not.toBe(deletedUid);
});
