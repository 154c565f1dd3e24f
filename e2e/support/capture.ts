import path from 'node:path';
import type { Page } from '@playwright/test';

export const CLIP_PATH = path.resolve(
  __dirname,
  '../../server/src/voice/recognition/fixtures/shopping-list.wav',
);

export async function scanReceipt(page: Page) {
  await page.getByRole('button', { name: 'Scan receipt' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
}
