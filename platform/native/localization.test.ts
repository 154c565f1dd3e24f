import { getCurrencies } from 'react-native-localize';
import { localization } from './localization';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'en-GB', countryCode: 'GB' }],
  getCountry: () => 'ZA',
  getCurrencies: jest.fn(() => ['ZAR', 'GBP']),
  getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: ' ' }),
}));

test('takes the region from the region setting, not from the language', () => {
  expect(localization.getLocale()).toEqual({
    languageTag: 'en-GB',
    region: 'ZA',
    currency: 'ZAR',
    decimalSeparator: ',',
  });
});

test('falls back to USD for a region with no currency', () => {
  getCurrencies.mockReturnValueOnce([]);
  expect(localization.getLocale().currency).toBe('USD');
});
