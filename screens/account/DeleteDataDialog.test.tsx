import { screen } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { seedItems } from '../../test-utils/items';
import { pressButton } from '../../test-utils/pressButton';
import { seedPreferences } from '../../test-utils/recipes';
import { renderSettingsTab } from '../../test-utils/settingsScreens';
import { createTestServices } from '../../test-utils/testServices';

/** The server answers each `DELETE /account` with the next of `statuses`. */
async function openDialog({ isSignedIn = true, statuses = [] } = {}) {
  const apiUrl = await startHttpServer((request, response) =>
    sendJson(response, request.url === '/account' ? statuses.shift() : 503),
  );
  const services = await createTestServices({ apiUrl, isSignedIn });
  await seedItems(services, { name: 'Rice' });
  await seedPreferences(services, { householdSize: 5 });
  const app = await renderSettingsTab(services);
  await pressButton('Delete my data');
  return app;
}

const countItems = async ({ database }) => (await inventoryItemsTable.getAll(database)).length;

test('Cancel deletes nothing', async () => {
  const app = await openDialog();

  await pressButton('Cancel');

  expect(await countItems(app)).toBe(1);
});

test('the app starts over with none of the old data', async () => {
  await openDialog({ statuses: [204] });

  await pressButton('Delete everything');

  await pressButton('Get started');
  expect(screen.getByRole('radio', { name: '2 people' })).toBeChecked();
  await pressButton('Skip all');
  expect(await screen.findByText('Your pantry is empty')).toBeOnTheScreen();
});

test('signed out, the phone is wiped without the server', async () => {
  const app = await openDialog({ isSignedIn: false });

  await pressButton('Delete everything');

  expect(await screen.findByText('Your data is deleted from this phone.')).toBeOnTheScreen();
  expect(await countItems(app)).toBe(0);
});

test('a server failure is shown and keeps the data', async () => {
  const app = await openDialog({ statuses: [503] });

  await pressButton('Delete everything');

  expect(await screen.findByRole('alert')).toHaveTextContent(/we’ve kept your data/);
  expect(await countItems(app)).toBe(1);
});

test('an expired session keeps the data and leads to sign-in', async () => {
  const app = await openDialog({ statuses: [401] });
  await pressButton('Delete everything');
  await screen.findByText(/your account can’t be deleted yet/);

  await app.user.press(screen.getAllByRole('button', { name: 'Sign in again' }).at(-1));

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(await countItems(app)).toBe(1);
});

test('with an expired session, a wipe does not claim to delete the account', async () => {
  await openDialog({ statuses: [401] });
  await pressButton('Delete everything');

  await pressButton('Delete from phone only');

  expect(await screen.findByText('Your data is deleted from this phone.')).toBeOnTheScreen();
});

test('a wipe that fails after the account is deleted can be retried', async () => {
  const app = await openDialog({ statuses: [204] });
  jest.spyOn(app.device.mediaFiles, 'listFileNames').mockRejectedValueOnce(new Error('EIO'));
  await pressButton('Delete everything');
  await screen.findByText(/Some data is still on this phone/);

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
