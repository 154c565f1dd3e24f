import { getScheduledNotifications, pressNotification } from './browser/notifications';
import { flags, keychain } from './browser/storage';
import { updateControls } from './controls';
import type { SampleItem } from './samples/pantry';
import type { SampleReceiptName } from './samples/receipts';

/** What browser tests call through `window.automation`. Sample data loads on demand. */
export const automation = {
  flags,
  keychain,
  updateControls,
  getScheduledNotifications,
  pressNotification,
  async seedItems(items: SampleItem[]) {
    const { seedItems } = await import('./samples/seedItems');
    await seedItems(items);
  },
  async renderReceiptDataUrl(name: SampleReceiptName) {
    const { renderReceipt } = await import('./samples/renderReceipt');
    return renderReceipt(name).toDataURL('image/jpeg');
  },
};

declare global {
  interface Window {
    automation: typeof automation;
  }
}
