import { screen, waitFor } from '@testing-library/react-native';
import packageManifest from '../../package.json';
import { seedItems } from '../../test-utils/items';
import { pressButton } from '../../test-utils/pressButton';
import { seedPreferences } from '../../test-utils/recipes';
import { renderSettingsTab } from '../../test-utils/settingsScreens';
import { createTestServices } from '../../test-utils/testServices';
import { PACKAGE_NOTICES } from './licences/notices.generated';

test('an edited preference shows in its row', async () => {
  const services = await createTestServices();
  await seedPreferences(services, { allergens: ['egg'], avoidedFoods: ['olives'] });
  const { user } = await renderSettingsTab(services);

  await pressButton(/^Allergies and dislikes/);
  await user.press(await screen.findByRole('checkbox', { name: 'Peanuts' }));
  await pressButton('Stop avoiding olives');
  await pressButton('Done');

  expect(await screen.findByText('Eggs, Peanuts')).toBeOnTheScreen();
});

test('US units apply to the inventory', async () => {
  const services = await createTestServices();
  await seedItems(services, { quantity: 453.592, unit: 'g' });
  const { user } = await renderSettingsTab(services);

  await user.press(screen.getByRole('radio', { name: /^US/ }));
  await user.press(screen.getByRole('tab', { name: 'Inventory' }));

  expect(await screen.findByText('1 lb')).toBeOnTheScreen();
});

test('the chosen theme reaches the system', async () => {
  const { user, device } = await renderSettingsTab();

  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(device.theming.setPreference).toHaveBeenLastCalledWith('dark'));
});

test('signing out offers sign-in', async () => {
  await renderSettingsTab(await createTestServices({ isSignedIn: true }));

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('a licence opens in full', async () => {
  await renderSettingsTab();

  await pressButton(/^Licences/);
  await pressButton(/^Fraunces/);

  expect(await screen.findByText(/Copyright .* Fraunces Project Authors/)).toBeOnTheScreen();
});

test('every dependency that ships has a notice', () => {
  const noticeNames = PACKAGE_NOTICES.map(({ name }) => name);

  const missingNames = Object.keys(packageManifest.dependencies).filter(
    name => !noticeNames.includes(name),
  );

  expect(missingNames).toEqual(['patch-package']);
});
