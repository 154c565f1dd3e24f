import { flags } from './flags';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

test('returns a stored value', async () => {
  await flags.set('theme', 'dark');
  expect(await flags.get('theme')).toBe('dark');
});

test('returns null after clear', async () => {
  await flags.set('theme', 'dark');
  await flags.clear();
  expect(await flags.get('theme')).toBeNull();
});
