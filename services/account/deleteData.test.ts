import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { seedHousehold } from '../../test-utils/sampleHousehold';
import { createTestServices, TEST_CREDENTIALS } from '../../test-utils/testServices';
import { deleteAccountAndData, wipeLocalData } from './deleteData';
import { restoreSession } from './restoreSession';

const NOTIFICATION = { id: 'id', title: 'Title', body: 'Body', deliverAt: new Date(0) };

async function createUsedPhone(listener = (_request, response) => sendJson(response, 204)) {
  const apiUrl = await startHttpServer(listener);
  const services = await createTestServices({ apiUrl, isSignedIn: true });
  await seedHousehold(services.database);
  await services.device.mediaFiles.store({ uri: 'file:///photo.jpg', mimeType: 'image/jpeg' });
  services.device.state.scheduled = { reminders: [NOTIFICATION], timers: [NOTIFICATION] };
  return services;
}

test('after a 204 nothing is left on the phone', async () => {
  const services = await createUsedPhone();
  const { sqlite, mediaFiles, state } = services.device;

  await deleteAccountAndData(services);

  expect(Object.values(sqlite.dump()).flat()).toEqual([]);
  expect(await mediaFiles.listFileNames()).toEqual([]);
  expect(state.credentials).toBeNull();
  expect(state.scheduled).toEqual({ reminders: [], timers: [] });
  expect([...state.flags.keys()]).toEqual(['hasLaunched']);
});

test('delivered notifications and the last export are removed too', async () => {
  const services = await createUsedPhone();

  await wipeLocalData(services);

  expect(services.device.notifications.dismissDelivered).toHaveBeenCalled();
  expect(services.device.sharing.deleteExports).toHaveBeenCalled();
});

test.each([
  ['a 503', (_request, response) => sendJson(response, 503)],
  ['a 401', (_request, response) => sendJson(response, 401)],
  ['a captive portal’s page', (_request, response) => response.end('<html>Log in</html>')],
  ['a dropped connection', request => request.destroy()],
])('%s keeps the data', async (_description, listener) => {
  const services = await createUsedPhone(listener);
  const dataBefore = services.device.sqlite.dump();

  await expect(deleteAccountAndData(services)).rejects.toThrow('API request failed');

  expect(services.device.sqlite.dump()).toEqual(dataBefore);
  expect(await services.device.mediaFiles.listFileNames()).toHaveLength(1);
});

test('a session started after a wipe survives a restart', async () => {
  const services = await createUsedPhone();
  await wipeLocalData(services);
  await services.session.start(TEST_CREDENTIALS);

  const session = await restoreSession(services.device);

  expect(session.getState().status).toBe('signed_in');
});
