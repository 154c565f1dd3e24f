import { z } from 'zod';
import { sendJson, startHttpServer } from '../../test-utils/httpServer';
import { ApiClient } from './apiClient';

const HTML_PAGE = '<html><body>Proxy page</body></html>';

async function createClient(listener) {
  return new ApiClient(await startHttpServer(listener));
}

test('the token is sent as a bearer header', async () => {
  const api = await createClient((request, response) =>
    sendJson(response, 200, request.headers.authorization),
  );

  expect(await api.getJson('/recipes', {}, z.string(), { token: 'abc' })).toBe('Bearer abc');
});

test.each([
  [401, 'unauthorized'],
  [413, 'rejected'],
  [503, 'server'],
])('status %d is an error of kind %s with the server’s code', async (status, kind) => {
  const api = await createClient((_request, response) =>
    sendJson(response, status, { code: 'example' }),
  );

  await expect(api.delete('/account', {})).rejects.toMatchObject({ kind, status, code: 'example' });
});

test('a proxy’s HTML error page is a server error without a code', async () => {
  const api = await createClient((_request, response) => response.writeHead(502).end(HTML_PAGE));

  await expect(api.delete('/account', {})).rejects.toMatchObject({ kind: 'server', code: null });
});

test('a 200 page does not count as a 204', async () => {
  const api = await createClient((_request, response) => response.writeHead(200).end(HTML_PAGE));

  await expect(api.delete('/account', {})).rejects.toMatchObject({ kind: 'malformed' });
});

test('a body that fails its schema is malformed', async () => {
  const api = await createClient((_request, response) => sendJson(response, 200, 7));

  await expect(api.getJson('/recipes', {}, z.string(), {})).rejects.toMatchObject({
    kind: 'malformed',
  });
});

test('a dropped connection is unreachable', async () => {
  const api = await createClient(request => request.socket.destroy());

  await expect(api.delete('/account', {})).rejects.toMatchObject({ kind: 'unreachable' });
});
