import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createOpenApiDocument } from '../../src/cli/openapi-document.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const PUBLIC_ROUTES = ['get /health', 'post /auth/code', 'post /auth/verify'];

/** Reads Express's own table, which includes routes that are hidden from OpenAPI. */
function listRoutes() {
  const { router } = server.app.getHttpAdapter().getInstance();
  return router.stack.flatMap(({ route }) => {
    const method = route?.stack[0]?.method;
    // Middleware is registered on wildcard paths.
    return route && method && !route.path.includes('*') ? [{ method, path: route.path }] : [];
  });
}

describe('authentication', () => {
  it.each([undefined, 'Bearer', 'Bearer unknown-token'])(
    'refuses the Authorization header %j on every route but the public ones',
    async authorization => {
      const openRoutes = [];
      for (const { method, path } of listRoutes()) {
        const headers = authorization ? { authorization } : undefined;
        const { status } = await fetch(server.api.url + path, { method, headers });
        if (status !== 401) openRoutes.push(`${method} ${path}`);
      }

      expect(openRoutes.sort()).toEqual(PUBLIC_ROUTES);
    },
  );

  it('is documented on every route but the public ones', () => {
    const { paths } = createOpenApiDocument(server.app);

    const routesWithoutSecurity = listRoutes()
      .filter(({ method, path }) => !paths[path]?.[method as 'get']?.security)
      .map(({ method, path }) => `${method} ${path}`);

    expect(routesWithoutSecurity.sort()).toEqual(PUBLIC_ROUTES);
  });
});

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    expect(await server.api.http.get('/pantry')).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  it.each(['{"email":', '[]', '[{"email":"cook@example.com"}]', 'null', ''])(
    'answers the body %j with invalid_request',
    async body => {
      const response = await server.api.http.post('/auth/code').type('json').send(body);

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );

  it('answers JSON over 4 KB with payload_too_large', async () => {
    expect(await server.api.requestCode('a'.repeat(4096))).toMatchObject({
      status: 413,
      body: { code: 'payload_too_large' },
    });
  });
});

describe('GET /health', () => {
  it('reports ok, and forbids caching', async () => {
    expect(await server.api.http.get('/health')).toMatchObject({
      status: 200,
      body: { status: 'ok' },
      headers: { 'cache-control': 'no-store' },
    });
  });
});
