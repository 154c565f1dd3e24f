import { describe, expect, it, onTestFinished } from 'vitest';
import { runMaintenanceStatement } from '../../src/cli/temporary-database.js';
import { createEmailAddress } from '../support/api-client.js';
import { createBlockingJob } from '../support/blocking-job.js';
import { startTestServer, type TestServer } from '../support/test-server.js';

async function startServer() {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  return server;
}

/** Closes the server's connections and refuses new ones. Returns the function that ends this. */
async function startDatabaseOutage({ database }: TestServer) {
  const name = database.driver.database;
  await runMaintenanceStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runMaintenanceStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  return () => runMaintenanceStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

describe('a database outage', () => {
  it('fails the health check', async () => {
    const server = await startServer();
    await startDatabaseOutage(server);

    expect((await server.api.http.get('/health')).status).toBe(503);
  });

  it('answers a valid token with 503, so that the app stays signed in', async () => {
    const server = await startServer();
    const { token } = await server.api.signIn();
    await startDatabaseOutage(server);

    expect(await server.api.getRecipes(token)).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
  });

  it('ends without a restart of the server', async () => {
    const server = await startServer();
    const { token } = await server.api.signIn();
    const endOutage = await startDatabaseOutage(server);
    await server.api.getRecipes(token);

    await endOutage();

    expect((await server.api.getRecipes(token)).status).toBe(200);
  });
});

describe('a mail outage', () => {
  it('answers a code request with 503', async () => {
    const server = await startServer();
    await server.inbox.stop();

    expect(await server.api.requestCode(createEmailAddress())).toMatchObject({
      status: 503,
      body: { code: 'mail_unavailable' },
    });
  });
});

describe('shutdown', () => {
  it('completes the upload in progress', async () => {
    const server = await startTestServer();
    const { token } = await server.api.signIn();
    const job = createBlockingJob();
    const status = server.api.uploadReceipt(token, job.media).then(response => response.status);
    await job.waitUntilStarted();

    const shutdown = server.stop();
    await expect.poll(() => server.app.getHttpServer().listening).toBe(false);
    job.release();

    expect(await status).toBe(200);
    await shutdown;
  });
});
