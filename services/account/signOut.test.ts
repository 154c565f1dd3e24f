import { EventEmitter, once } from 'node:events';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { createTestServices } from '../../test-utils/testServices';
import { signOut } from './signOut';

/** The server answers no request by itself. */
async function createServicesWithServer() {
  const server = new EventEmitter();
  const apiUrl = await startHttpServer((request, response) =>
    server.emit('request', request, response),
  );
  const services = await createTestServices({ apiUrl, isSignedIn: true });
  return { services, waitForRequest: () => once(server, 'request') };
}

test('signing out revokes the token', async () => {
  const { services, waitForRequest } = await createServicesWithServer();

  const [[request, response]] = await Promise.all([waitForRequest(), signOut(services)]);
  sendJson(response, 204);

  expect(request).toMatchObject({
    method: 'DELETE',
    url: '/auth/session',
    headers: { authorization: 'Bearer test-token' },
  });
});

test('signing out needs no server', async () => {
  const services = await createTestServices({ isSignedIn: true });

  await signOut(services);

  expect(services.session.getState()).toEqual({ status: 'signed_out' });
  expect(services.device.state.credentials).toBeNull();
});

test('a revocation that failed offline is sent again on reconnection', async () => {
  const { services, waitForRequest } = await createServicesWithServer();
  services.isOnline.setState(false);
  const [[failedRequest]] = await Promise.all([waitForRequest(), signOut(services)]);
  failedRequest.destroy();

  services.isOnline.setState(true);
  const [request, response] = await waitForRequest();
  sendJson(response, 204);

  expect(request.headers.authorization).toBe('Bearer test-token');
});
