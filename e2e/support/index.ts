import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { SETUP_PATH } from '../../dev/paths.mts';
import { Account } from './Account';
import { AppDriver } from './AppDriver';
import { Device } from './Device';
import { captureScreen, emulatePhone, LARGE_PHONE } from './screenshots';

interface Fixtures {
  account: Account;
  app: AppDriver;
  device: Device;
  /** Saves the current state in both themes and at both sizes, and scans each with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // Any uncaught error in the page fails the test.
  page: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(`${error.message}\n${error.stack ?? ''}`));
    await page.goto(SETUP_PATH);
    await emulatePhone(page, LARGE_PHONE);
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
  account: ({ page }, provide) =>
    provide(new Account(page, `cook-${randomUUID().slice(0, 8)}@example.com`)),
  app: ({ page, account }, provide) => provide(new AppDriver(page, account)),
  device: ({ page }, provide) => provide(new Device(page)),
  captureScreen: ({ page }, provide) => provide(name => captureScreen(page, name)),
});

export { expect };
export { SAMPLE_PANTRY, type SampleItem } from '../../dev/samples/pantry';
