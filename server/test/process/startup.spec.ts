import { writeFileSync } from 'node:fs';
import { generate } from 'selfsigned';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ApiClient, createEmailAddress } from '../support/api-client.js';
import { findFreePort } from '../support/free-port.js';
import { type Infrastructure, startInfrastructure } from '../support/infrastructure.js';
import { spawnServer } from '../support/server-process.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';

let infrastructure: Infrastructure;
beforeAll(async () => {
  infrastructure = await startInfrastructure();
});
afterAll(() => infrastructure.stop());

async function startProductionServer() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const directory = createTemporaryDirectory();
  writeFileSync(`${directory}/cert.pem`, cert);
  writeFileSync(`${directory}/key.pem`, key);

  const server = spawnServer({
    ...infrastructure.environment,
    NODE_ENV: 'production',
    SMTP_URL: `${infrastructure.inbox.url}?requireTLS=true`,
    TLS_CERT_FILE: `${directory}/cert.pem`,
    TLS_KEY_FILE: `${directory}/key.pem`,
  });
  onTestFinished(async () => {
    await server.stop();
  });
  return { api: new ApiClient(await server.waitUntilListening(), infrastructure.inbox), cert };
}

describe('in production', () => {
  it('serves HTTPS with its certificate, and sends HSTS', async () => {
    const { api, cert } = await startProductionServer();

    const { status, headers } = await api.http.get('/health').ca(cert);

    expect(api.url).toMatch(/^https:/);
    expect(status).toBe(200);
    expect(headers).toHaveProperty('strict-transport-security');
  });

  it('sends no code to a mail server that lacks valid TLS', async () => {
    const { api, cert } = await startProductionServer();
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
