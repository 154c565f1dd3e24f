import { screen } from '@testing-library/react-native';
import { seedItems } from './test-utils/items';
import { renderApp } from './test-utils/renderApp';
import { createTestServices } from './test-utils/testServices';

test('after a database failure, "Try again" opens the same data', async () => {
  const services = await createTestServices();
  await seedItems(services, { name: 'Rice' });
  jest.spyOn(services.device.sqlite, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  const { user } = await renderApp(services);
  expect(screen.getByText('Your pantry didn’t open')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const services = await createTestServices();
  services.device.sqlite.execute({ sql: 'PRAGMA user_version = 99' });

  await renderApp(services);

  expect(screen.getByText('Update Stillgood')).toBeOnTheScreen();
});

test('after a render error, "Try again" opens the same data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await createTestServices();
  await seedItems(services, { name: 'Rice' });
  const getLocale = jest.spyOn(services.device.localization, 'getLocale').mockImplementation(() => {
    throw new Error('getLocale failed');
  });
  const { user } = await renderApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  getLocale.mockRestore();
  consoleError.mockRestore();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Rice')).toBeOnTheScreen();
});
