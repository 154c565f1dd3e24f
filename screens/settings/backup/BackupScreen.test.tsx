import { screen, waitFor } from '@testing-library/react-native';
import { readUserData } from '../../../database/userData';
import { serializeBackup } from '../../../domain/backup/backup';
import { parseBackup } from '../../../domain/backup/parseBackup';
import { seedItems } from '../../../test-utils/items';
import { pressButton } from '../../../test-utils/pressButton';
import { SAMPLE_USER_DATA } from '../../../test-utils/sampleHousehold';
import { renderSettingsTab } from '../../../test-utils/settingsScreens';
import { createTestServices } from '../../../test-utils/testServices';

const BACKUP_TEXT = serializeBackup({
  createdAt: '2026-05-12T12:00:00.000Z',
  data: SAMPLE_USER_DATA,
});

async function renderBackupScreen() {
  const services = await createTestServices();
  await seedItems(services, { name: 'Lentils' });
  const app = await renderSettingsTab(services);
  await pressButton(/^Backup/);
  return app;
}

async function renderWithPickedFile(document = { status: 'picked', content: BACKUP_TEXT }) {
  const app = await renderBackupScreen();
  app.device.documentPicker.pickTextFile.mockResolvedValue(document);
  await pressButton('Restore a backup');
  return app;
}

async function readSharedFile({ device }) {
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalled());
  return device.sharing.shareFile.mock.calls[0][0];
}

async function expectUnchangedItems({ database }) {
  expect((await readUserData(database)).items).toMatchObject([{ name: 'Lentils' }]);
}

test('a backup of the data goes to the share sheet', async () => {
  const app = await renderBackupScreen();

  await pressButton('Save a backup');

  const { fileName, content } = await readSharedFile(app);
  expect(fileName).toBe('stillgood-backup-2026-05-13.json');
  expect(parseBackup(content).backup.data).toEqual(await readUserData(app.database));
});

test('the inventory goes to the share sheet as CSV', async () => {
  const app = await renderBackupScreen();

  await pressButton('Export inventory');

  expect(await readSharedFile(app)).toMatchObject({
    mimeType: 'text/csv',
    content: expect.stringContaining('"Lentils","500","g"'),
  });
});

test('a failed export is shown', async () => {
  const { device } = await renderBackupScreen();
  device.sharing.shareFile.mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Save a backup');

  expect(await screen.findByText(/The file wasn’t shared/)).toBeOnTheScreen();
});

test('a restore first says what it will replace', async () => {
  const app = await renderWithPickedFile();

  expect(await screen.findByText('1 now, 2 after')).toBeOnTheScreen();
  expect(screen.getByText(/will change from “None” to “Peanuts/)).toBeOnTheScreen();
  await expectUnchangedItems(app);
});

test('a confirmed restore replaces the data', async () => {
  const { database } = await renderWithPickedFile();

  await pressButton('Replace my data');

  await screen.findByText('Your backup is restored.');
  expect(await readUserData(database)).toEqual(SAMPLE_USER_DATA);
});

test('a full disk changes nothing and says so', async () => {
  const app = await renderWithPickedFile();
  app.device.sqlite.failWriteAfter(10);

  await pressButton('Replace my data');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing was changed/);
  await expectUnchangedItems(app);
});

test.each([
  [/isn’t a Stillgood backup/, { status: 'picked', content: '{}' }],
  [/newer/, { status: 'picked', content: '{"format":"stillgood-backup","version":99}' }],
  [/damaged under “Inventory”/, { status: 'picked', content: BACKUP_TEXT.replace('"g"', '"x"') }],
  [/over 50 MB/, { status: 'too_large' }],
  [/couldn’t be read/, { status: 'unreadable' }],
])('a refused file changes nothing and says %s', async (expectedMessage, document) => {
  const app = await renderWithPickedFile(document);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  await expectUnchangedItems(app);
});
