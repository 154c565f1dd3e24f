import { DEFAULT_DISPLAY_SETTINGS } from '../domain/displaySettings';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { Reader, Transaction } from './database';
import { Table } from './table';

export const settingsTable = new Table<{ id: string; value: unknown }>('settings', {
  id: 'plain',
  value: 'json',
});

/** One JSON value in the settings table, which reads as `defaultValue` until it is saved. */
export class Setting<Value extends object> {
  constructor(
    readonly id: string,
    readonly defaultValue: Value,
  ) {}

  async get(reader: Reader): Promise<Value> {
    const row = await settingsTable.find(reader, this.id);
    return row ? (row.value as Value) : this.defaultValue;
  }

  set(transaction: Transaction, value: Value): void {
    settingsTable.replace(transaction, [{ id: this.id, value }]);
  }
}

export const preferencesSetting = new Setting('preferences', DEFAULT_PREFERENCES);
export const displaySetting = new Setting('display', DEFAULT_DISPLAY_SETTINGS);
