import type { Page } from '@playwright/test';
import type { Account } from './Account';

/** Call on the sign-in screen. */
export async function requestCode(page: Page, account: Account): Promise<void> {
  await page.getByRole('textbox', { name: 'Email address' }).fill(account.email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** Call on the sign-in screen. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await requestCode(page, account);
  await page.getByRole('textbox', { name: 'Code' }).fill(await account.readCode());
}
