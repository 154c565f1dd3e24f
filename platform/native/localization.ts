import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
} from 'react-native-localize';
import type { Localization } from '../system';

export const localization: Localization = {
  getLocale: () => ({
    languageTag: getLocales()[0]?.languageTag ?? 'en-US',
    region: getCountry(),
    currency: getCurrencies()[0] ?? 'USD',
    decimalSeparator: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
  }),
};
