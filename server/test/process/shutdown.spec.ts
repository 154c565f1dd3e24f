import { expect, it, onTestFinished } from 'vitest';
import { ApiClient } from '../support/api-client.js';
import { startInfrastructure } from '../support/infrastructure.js';
import { renderReceipt } from '../support/media-fixtures.js';
import { spawnServer } from '../support/server-process.js';

it('completes queued uploads and exits with 0 when its process group is signalled', async () => {
  const infrastructure = await startInfrastructure();
  const server = spawnServer(infrastructure.environment);
  onTestFinished(async () => {
    await server.stop();
    await infrastructure.stop();
  });
  const api = new ApiClient(await server.waitUntilListening(), infrastructure.inbox);
  const { token } = await api.signIn();
  const image = await renderReceipt();
  const statuses = [1, 2, 3].map(async () => (await api.uploadReceipt(token, image)).status);
  await Promise.race(statuses);

  const exitCode = await server.stop();

  expect(await Promise.all(statuses)).toEqual([200, 200, 200]);
  expect(exitCode).toBe(0);
});
