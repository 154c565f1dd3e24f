import type { Theming } from '../../platform/system';

export const theming: Theming = {
  setPreference(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
};
