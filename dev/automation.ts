import { getScheduledNotifications, pressNotification } from './browser/notifications';
import { getBridgeCallCount, sqlite } from './browser/sqlite';
import { flags, keychain } from './browser/storage';
import { updateControls } from './controls';
import type { SampleItem } from './samples/pantry';
import type { SampleReceiptName } from './samples/receipts';
import type { History } from './samples/seedHistory';
import type { Kitchen } from './samples/seedKitchen';

/** What browser tests call through `window.automation`. Sample data loads on demand. */
export const automation = {
  flags,
  keychain,
  updateControls,
  getScheduledNotifications,
  pressNotification,
  getBridgeCallCount,
  async seedItems(items: SampleItem[]) {
    const { seedItems } = await import('./samples/seedItems');
    await seedItems(items);
  },
  /** Takes JSON, because Playwright serializes a large object slowly. */
  async seedKitchen(json: string) {
    const { seedKitchen } = await import('./samples/seedKitchen');
    await seedKitchen(JSON.parse(json) as Kitchen);
  },
  async seedHistory(history: History) {
    const { seedHistory } = await import('./samples/seedHistory');
    await seedHistory(history);
  },
  /** Changes the stored database, for failure states. A running app must restart to see it. */
  async executeSql(sql: string) {
    const connection = await sqlite.open();
    await connection.executeBatch([{ sql }]);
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
