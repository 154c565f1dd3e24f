import type { Permission } from '../platform/permissions';
import { readJson, writeJson } from './browser/storage';
import { OFFLINE_COOKIE } from './paths.mts';
import type { SampleReceiptName } from './samples/receipts';

/** The simulated device's state. It is in localStorage, which the panel and the iframe share. */
export interface Controls {
  isOffline: boolean;
  deniedPermissions: Permission[];
  /** The camera's picture, or null for the webcam. */
  sampleReceipt: SampleReceiptName | null;
  usesFakeParser: boolean;
  hasLargeText: boolean;
}

const STORAGE_KEY = 'controls';
const DEFAULT_CONTROLS: Controls = {
  isOffline: false,
  deniedPermissions: [],
  sampleReceipt: 'fiveFoods',
  usesFakeParser: false,
  hasLargeText: false,
};

export function getControls(): Controls {
  return { ...DEFAULT_CONTROLS, ...readJson<Partial<Controls>>(STORAGE_KEY, {}) };
}

export function updateControls(changes: Partial<Controls>): void {
  const controls = { ...getControls(), ...changes };
  document.cookie = `${OFFLINE_COOKIE}; path=/; max-age=${controls.isOffline ? 86_400 : 0}`;
  writeJson(STORAGE_KEY, controls);
  // The browser sends `storage` events to the other frames only.
  window.dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

/** Calls `listener` with the current value of a control, then on each change of it. */
export function subscribeToControl<Name extends keyof Controls>(
  name: Name,
  listener: (value: Controls[Name]) => void,
): () => void {
  let value = getControls()[name];
  function handleStorage() {
    const nextValue = getControls()[name];
    if (JSON.stringify(nextValue) === JSON.stringify(value)) return;
    value = nextValue;
    listener(value);
  }
  listener(value);
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
