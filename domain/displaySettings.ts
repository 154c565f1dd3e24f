export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface DisplaySettings {
  theme: (typeof THEME_PREFERENCES)[number];
  unitSystem: UnitSystem;
}

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = { theme: 'system', unitSystem: 'metric' };
