import type { Credentials, FlagStore, Keychain } from '../../platform/storage';

const FLAGS_KEY = 'flags';
const CREDENTIALS_KEY = 'credentials';

export function readJson<Value>(key: string, defaultValue: Value): Value {
  const json = localStorage.getItem(key);
  return json === null ? defaultValue : (JSON.parse(json) as Value);
}

export function writeJson(key: string, value: unknown): void {
  localStorage.setItem(key, JSON.stringify(value));
}

function saveJson(key: string, value: unknown): Promise<void> {
  writeJson(key, value);
  return Promise.resolve();
}

function readFlags(): Record<string, string> {
  return readJson(FLAGS_KEY, {});
}

export const flags: FlagStore = {
  get: key => Promise.resolve(readFlags()[key] ?? null),
  set: (key, value) => saveJson(FLAGS_KEY, { ...readFlags(), [key]: value }),
  clear: () => saveJson(FLAGS_KEY, {}),
};

export const keychain: Keychain = {
  getCredentials: () => Promise.resolve(readJson<Credentials | null>(CREDENTIALS_KEY, null)),
  saveCredentials: credentials => saveJson(CREDENTIALS_KEY, credentials),
  clear: () => saveJson(CREDENTIALS_KEY, null),
};
