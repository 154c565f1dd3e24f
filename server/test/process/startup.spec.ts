import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ApiClient, createEmailAddress } from '../support/api-client.js';
import { createCertificate } from '../support/certificate.js';
import { findFreePort } from '../support/free-port.js';
import { startInbox } from '../support/inbox.js';
import { type Infrastructure, startInfrastructure } from '../support/infrastructure.js';
import { spawnServer } from '../support/server-process.js';

let infrastructure: Infrastructure;
beforeAll(async () => {
  infrastructure = await startInfrastructure();
});
afterAll(() => infrastructure.stop());

async function startProductionServer(overrides: NodeJS.ProcessEnv = {}) {
  const { cert, certPath, keyPath } = await createCertificate();
  const inbox = await startInbox({ certPath, keyPath });
  const server = spawnServer({
    ...infrastructure.environment,
    NODE_ENV: 'production',
    NODE_EXTRA_CA_CERTS: certPath,
    SMTP_URL: inbox.url,
    TLS_CERT_FILE: certPath,
    TLS_KEY_FILE: keyPath,
    ...overrides,
  });
  onTestFinished(async () => {
    await server.stop();
    await inbox.stop();
  });
  return { api: new ApiClient(await server.waitUntilListening(), inbox), inbox, cert };
}

describe('in production', () => {
  it('signs in over HTTPS with a code that was mailed over TLS', async () => {
    const { api, inbox, cert } = await startProductionServer();
    const email = createEmailAddress();
    await api.requestCode(email).ca(cert).expect(204);

    const response = await api.verifyCode(email, await inbox.getLatestCode(email)).ca(cert);

    expect(api.url).toMatch(/^https:/);
    expect(response).toMatchObject({
      status: 200,
      headers: { 'strict-transport-security': expect.any(String) },
    });
  });

  it('sends no code to a mail server that lacks valid TLS', async () => {
    const SMTP_URL = `${infrastructure.inbox.url}?requireTLS=true`;
    const { api, cert } = await startProductionServer({ SMTP_URL });
    const email = createEmailAddress();

    expect((await api.requestCode(email).ca(cert)).status).toBe(503);
    expect(await infrastructure.inbox.findEmails(email)).toEqual([]);
  });
});

describe('a failed start', () => {
  it('reports missing TLS when NODE_ENV is unset', async () => {
    const server = spawnServer({ ...infrastructure.environment, NODE_ENV: undefined });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toContain('TLS is required');
  });

  it('reports an unreachable database', async () => {
    const DATABASE_URL = `postgres://postgres@127.0.0.1:${await findFreePort()}/stillgood`;
    const server = spawnServer({ ...infrastructure.environment, DATABASE_URL });

    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toContain('ECONNREFUSED');
  });
});
