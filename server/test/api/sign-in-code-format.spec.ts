import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../support/test-server.js';

vi.mock('node:crypto', async importOriginal => ({
  ...(await importOriginal()),
  randomInt: () => 4217,
}));

it('keeps the leading zeros of a code', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());

  expect(await server.api.signIn()).toMatchObject({ code: '004217', isNewAccount: true });
});
