import type { DecimalSeparator } from '../shared/numbers';

export interface Clock {
  now(): Date;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, from the device's region setting. */
  region: string;
  /** ISO 4217. */
  currency: string;
  decimalSeparator: DecimalSeparator;
}

export interface Localization {
  getLocale(): DeviceLocale;
}

export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'warning'): void;
}

export interface LaunchScreen {
  hide(): Promise<void>;
}

export interface Theming {
  /** Applies the user's choice to the system's own views: pickers, keyboard and share sheet. */
  setPreference(preference: 'system' | 'light' | 'dark'): void;
}
