import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.js';

it('disconnects a stalled upload at SHUTDOWN_TIMEOUT_SECONDS', async () => {
  const server = await startTestServer({ SHUTDOWN_TIMEOUT_SECONDS: '1' });
  const { token } = await server.api.signIn();
  const upload = request(`${server.api.url}/receipts`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const [[error]] = await Promise.all([once(upload, 'error'), server.stop()]);

  expect(error).toMatchObject({ code: 'ECONNRESET' });
});
