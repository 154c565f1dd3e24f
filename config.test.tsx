import { TurboModuleRegistry } from 'react-native';
import { getApiUrl } from './config';

afterEach(() => jest.restoreAllMocks());

test('uses the configured address without its trailing slash', () => {
  expect(getApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:3000'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', 'http://192.168.1.20:3000'],
  ['file:///Stillgood.app/main.jsbundle', 'http://localhost:3000'],
])('without a setting, a bundle from %s uses %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
  expect(getApiUrl('')).toBe(expectedUrl);
});
