import type { Connectivity, Haptics, KeepAwake, Localization } from '../../platform/system';
import { subscribeToControl } from '../controls';

/** Browsers do not expose a region's currency. Regions that are not listed use USD. */
const REGIONS_BY_CURRENCY = {
  AUD: ['AU'],
  CAD: ['CA'],
  EUR: ['AT', 'BE', 'DE', 'ES', 'FI', 'FR', 'GR', 'IE', 'IT', 'NL', 'PT'],
  GBP: ['GB'],
  INR: ['IN'],
  JPY: ['JP'],
  NZD: ['NZ'],
};

export const localization: Localization = {
  getLocale() {
    const languageTag = navigator.language;
    const region = new Intl.Locale(languageTag).maximize().region ?? 'US';
    const [currency = 'USD'] =
      Object.entries(REGIONS_BY_CURRENCY).find(([, regions]) => regions.includes(region)) ?? [];
    const decimalSeparator = (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.';
    return { languageTag, region, currency, decimalSeparator };
  },
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    let isOfflineSwitchOn = false;
    const reportState = () => listener(navigator.onLine && !isOfflineSwitchOn);
    const unsubscribeFromControl = subscribeToControl('isOffline', isOffline => {
      isOfflineSwitchOn = isOffline;
      reportState();
    });
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      unsubscribeFromControl();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

let pendingWakeLock: Promise<WakeLockSentinel | null> | undefined;

export const keepAwake: KeepAwake = {
  activate() {
    // Browsers refuse the lock for a hidden page and in headless mode.
    pendingWakeLock = navigator.wakeLock.request('screen').catch(() => null);
  },
  deactivate() {
    void pendingWakeLock?.then(wakeLock => wakeLock?.release());
  },
};

export const haptics: Haptics = {
  play() {
    // Safari has no Vibration API.
    if ('vibrate' in navigator) navigator.vibrate(10);
  },
};
