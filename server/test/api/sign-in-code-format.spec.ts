import { randomInt } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../support/test-server.js';

vi.mock('node:crypto', { spy: true });

it('keeps the leading zeros of a code', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  vi.mocked(randomInt).mockImplementationOnce(() => 4217);

  expect(await server.api.signIn()).toMatchObject({ code: '004217', isNewAccount: true });
});
