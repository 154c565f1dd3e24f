import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { CLIP_PATH, scanReceipt } from './support/capture';

const PARSING_TIMEOUT = { timeout: 60_000 };

async function expectInventoryCount(page: Page, itemCount: number) {
  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^.+, \d.* (g|kg|L|ml|pcs?), / })).toHaveCount(
    itemCount,
  );
}

test('acceptance 4: a receipt with five foods and a bag fee adds five items', async ({
  app,
  page,
}) => {
  await app.open({ isSignedIn: true });

  await scanReceipt(page);

  await expect(page.getByRole('checkbox')).toHaveCount(6, PARSING_TIMEOUT);
  await expect(page.getByRole('checkbox', { name: /bag/i })).not.toBeChecked();
  await expect(page.getByText('The lines add up to the receipt: $12.97')).toBeVisible();
  await page.getByRole('button', { name: 'Add 5 items' }).click();
  await expectInventoryCount(page, 5);
});

test('acceptance 5: an offline receipt waits for a connection, then moves to review', async ({
  app,
  device,
  page,
}) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ isOffline: true });

  await scanReceipt(page);
  await expect(page.getByRole('heading', { name: 'Waiting for connection' })).toBeVisible();
  await device.setControls({ isOffline: false });

  await expect(page.getByRole('button', { name: 'Add 5 items' })).toBeVisible(PARSING_TIMEOUT);
});

test('acceptance 6: a denied microphone shows a link to settings and records nothing', async ({
  app,
  device,
  page,
}) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ deniedPermissions: ['microphone'] });

  await page.getByRole('button', { name: 'Voice add' }).click();

  await expect(page.getByRole('heading', { name: 'Microphone access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: /recording/ })).toHaveCount(0);
});

test('a receipt queued offline is read after a restart', async ({ app, device, page }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ isOffline: true });
  await scanReceipt(page);
  await page.getByRole('heading', { name: 'Waiting for connection' }).waitFor();

  await app.launch();
  await expect(page.getByRole('button', { name: /Waiting for connection/ })).toBeVisible();
  await device.setControls({ isOffline: false });

  await expect(page.getByRole('button', { name: /6 lines ready to review/ })).toBeVisible(
    PARSING_TIMEOUT,
  );
});

test('with the camera denied, a receipt comes from the library', async ({ app, device, page }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ deniedPermissions: ['camera'] });
  await page.getByRole('button', { name: 'Scan receipt' }).click();

  await device.chooseFile(
    page.getByRole('button', { name: 'Choose from library' }),
    await device.renderReceipt('fiveFoods'),
  );

  await expect(page.getByRole('button', { name: 'Add 5 items' })).toBeVisible(PARSING_TIMEOUT);
});

test('a photo with no receipt in it finds no items', async ({ app, device, page }) => {
  await app.open({ isSignedIn: true });
  await page.getByRole('button', { name: 'Scan receipt' }).click();

  await device.chooseFile(
    page.getByRole('button', { name: 'Choose from library' }),
    path.resolve(__dirname, '../assets/artwork/images/basket.png'),
  );

  await expect(page.getByRole('heading', { name: 'No items found' })).toBeVisible(PARSING_TIMEOUT);
});

test('a held recording goes through the real engine into the review', async ({
  app,
  device,
  page,
}) => {
  await app.open({ isSignedIn: true });
  const clipMilliseconds = await device.feedMicrophone(CLIP_PATH);
  await page.getByRole('button', { name: 'Voice add' }).click();

  await page
    .getByRole('button', { name: 'Start recording' })
    .click({ delay: clipMilliseconds + 1000, timeout: 30_000 });

  await expect(page.getByRole('button', { name: 'Milk, 2 L' })).toBeVisible(PARSING_TIMEOUT);
  await expect(page.getByRole('button', { name: 'Eggs, 12 pcs' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rice, 500 g' })).toBeVisible();
});

test('a pasted list is added offline and signed out', async ({ app, device, page }) => {
  await app.open();
  await device.setControls({ isOffline: true });
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('button', { name: 'Type or paste a list' }).click();

  await page
    .getByRole('textbox', { name: 'Your list' })
    .fill('Shopping list\r\n\r\n• 2 L MILK\r\n• 6 eggs\r\n• 1,5 kg potatoes\r\n');
  await page.getByRole('button', { name: 'Review items' }).click();
  await page.getByRole('button', { name: 'Add 3 items' }).click();

  await expectInventoryCount(page, 3);
  await expect(page.getByRole('button', { name: /^Potatoes, 1.5 kg/ })).toBeVisible();
});
