import { readFile, writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addDays, toCalendarDate } from '../../shared/dates';
import { expect, SAMPLE_PANTRY, test } from '../support';
import { CLIP_PATH, scanReceipt } from '../support/capture';

/** Writes the clip many times over, so that the level meter moves in every screenshot. */
async function writeRepeatedClip(outputPath: string): Promise<string> {
  const clip = await readFile(CLIP_PATH);
  const samplesOffset = clip.indexOf('data') + 8;
  const repeatedClip = Buffer.concat([
    clip,
    ...Array<Buffer>(12).fill(clip.subarray(samplesOffset)),
  ]);
  repeatedClip.writeUInt32LE(repeatedClip.length - 8, 4);
  repeatedClip.writeUInt32LE(repeatedClip.length - samplesOffset, samplesOffset - 4);
  await writeFile(outputPath, repeatedClip);
  return outputPath;
}

async function recordVoice(page: Page) {
  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.getByText('0:01').waitFor();
  await page.getByRole('button', { name: 'Stop recording' }).click();
}

async function openTypedList(page: Page) {
  await page.getByRole('button', { name: 'Add manually' }).click();
  await page.getByRole('button', { name: 'Type or paste a list' }).click();
}

test('a receipt from camera to review', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ usesFakeParser: true });
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await captureScreen('capture-camera');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Add 5 items' }).waitFor();
  await captureScreen('capture-review');
  await page.getByRole('button', { name: 'See the photo' }).click();
  await captureScreen('capture-photo');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Milk, / }).click();
  await captureScreen('capture-line-editor');
  await page.getByRole('textbox', { name: 'Price paid' }).fill('2.86');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Bought: / }).click();
  await device.pickDateOrTime(addDays(toCalendarDate(new Date()), -5));
  await page.getByRole('heading', { name: 'Check your shop' }).scrollIntoViewIfNeeded();
  await captureScreen('capture-review-mismatch');
  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen('capture-discard');
});

test('a receipt that waits or fails', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await page.route('**/api/receipts', () => undefined);
  await scanReceipt(page);
  await captureScreen('capture-progress');
  await device.setControls({ isOffline: true });
  await captureScreen('capture-offline');
  await page.route('**/api/receipts', route => route.fulfill({ status: 503 }));
  await device.setControls({ isOffline: false });
  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 30_000 });
  await captureScreen('capture-failed');
  await page.route('**/api/receipts', route => route.fulfill({ status: 401 }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('heading', { name: 'Sign in again' }).waitFor();
  await captureScreen('capture-sign-in-again');
});

test('nothing found', async ({ app, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await page.route('**/api/{receipts,voice}', route =>
    route.fulfill({ json: { lines: [], subtotal: null, purchasedAt: null, transcript: '' } }),
  );
  await scanReceipt(page);
  await page.getByRole('heading', { name: 'No items found' }).waitFor();
  await captureScreen('capture-no-items');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: 'Voice add' }).click();
  await recordVoice(page);
  await page.getByRole('heading', { name: 'We heard no food' }).waitFor();
  await captureScreen('capture-no-food');
});

test('denied permissions', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ deniedPermissions: ['camera', 'microphone'] });
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await captureScreen('capture-camera-denied');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Voice add' }).click();
  await captureScreen('capture-microphone-denied');
});

test('a voice log', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ usesFakeParser: true });
  await device.feedMicrophone(await writeRepeatedClip(test.info().outputPath('speech.wav')));
  await page.getByRole('button', { name: 'Voice add' }).click();
  await captureScreen('capture-voice');
  await page.getByRole('button', { name: 'Start recording' }).dblclick({ delay: 80 });
  await expect(page.getByText(/too short/)).toBeVisible();
  await captureScreen('capture-voice-too-short');
  await page.getByRole('button', { name: 'Start recording' }).click();
  await captureScreen('capture-voice-recording');
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByRole('button', { name: 'Add 3 items' }).waitFor();
  await captureScreen('capture-voice-review');
  await page.getByRole('button', { name: /What we heard/ }).click();
  await captureScreen('capture-transcript');
});

test('a typed list', async ({ app, page, captureScreen }) => {
  await app.open();
  await openTypedList(page);
  await captureScreen('capture-list');
  await page.getByRole('button', { name: 'Review items' }).click();
  await captureScreen('capture-list-error');
  const longName = '1250 ml Grandmother’s slow-roasted Sicilian plum tomato pasta sauce';
  await page
    .getByRole('textbox', { name: 'Your list' })
    .fill(`${longName}\n${'2 L milk $1.86\n6 eggs\nrice\n'.repeat(70)}`);
  await page.getByRole('button', { name: 'Review items' }).click();
  await captureScreen('capture-review-over-limit');
});

test('pending captures', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true, items: SAMPLE_PANTRY });
  await page.route('**/api/receipts', route => route.fulfill({ status: 413 }));
  async function scanFromInventory(expectedText: RegExp) {
    await page.getByRole('button', { name: 'Add food' }).click();
    await scanReceipt(page);
    await page.getByRole('heading', { name: expectedText }).waitFor();
    await page.getByRole('button', { name: 'Go back' }).click();
  }
  await scanFromInventory(/couldn’t read/);
  await device.setControls({ usesFakeParser: true });
  await scanFromInventory(/Check your shop/);
  await device.setControls({ isOffline: true });
  await scanFromInventory(/Waiting for connection/);
  await captureScreen('capture-pending');
});

test('large text', async ({ app, device, page, captureScreen }) => {
  await app.open({ isSignedIn: true });
  await device.setControls({ usesFakeParser: true, hasLargeText: true });
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await captureScreen('capture-large-camera');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Add 5 items' }).waitFor();
  await captureScreen('capture-large-review');
  await page.getByRole('button', { name: 'Go back' }).click();
  await captureScreen('capture-large-pending');
  await page.getByRole('button', { name: 'Voice add' }).click();
  await captureScreen('capture-large-voice');
  await page.getByRole('button', { name: 'Start recording' }).click();
  await captureScreen('capture-large-recording');
  await page.getByRole('button', { name: 'Close' }).click();
  await openTypedList(page);
  await captureScreen('capture-large-list');
});
