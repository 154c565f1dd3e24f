import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { ParsedReceipt } from '../../../shared/parsedLine.js';
import { ApiClient } from '../support/api-client.js';
import { type Infrastructure, startInfrastructure } from '../support/infrastructure.js';
import { createSilentRecording, renderReceipt } from '../support/media-fixtures.js';
import { type ServerProcess, spawnServer } from '../support/server-process.js';

let infrastructure: Infrastructure;
let server: ServerProcess;
let api: ApiClient;
let token: string;

beforeAll(async () => {
  infrastructure = await startInfrastructure();
  server = spawnServer({ ...infrastructure.environment, LOG_LEVEL: 'debug' });
  api = new ApiClient(await server.waitUntilListening(), infrastructure.inbox);
  ({ token } = await api.signIn());
});
afterAll(async () => {
  await server.stop();
  await infrastructure.stop();
});

describe('POST /receipts', () => {
  it('reads a rendered receipt', async () => {
    const { lines }: ParsedReceipt = (await api.uploadReceipt(token, await renderReceipt())).body;

    expect(lines.map(line => line.price)).toEqual([1.2, 2.49, 3.75]);
  });

  it.each(['not an image', ''])('refuses a file that contains %j', async content => {
    expect(await api.uploadReceipt(token, content)).toMatchObject({
      status: 422,
      body: { code: 'unreadable_media' },
    });
  });
});

describe('POST /voice', () => {
  it('finds no items in silence', async () => {
    expect(await api.uploadRecording(token, createSilentRecording(1))).toMatchObject({
      status: 200,
      body: { lines: [] },
    });
  });

  it('refuses a recording of two minutes', async () => {
    expect((await api.uploadRecording(token, createSilentRecording(120))).status).toBe(413);
  });

  it.each(['not audio', ''])('refuses a file that contains %j', async content => {
    expect(await api.uploadRecording(token, content)).toMatchObject({
      status: 422,
      body: { code: 'unreadable_media' },
    });
  });
});

describe('the log', () => {
  it('has no address, code, token or media content', async () => {
    const user = await api.signIn();
    await api.uploadReceipt(user.token, await renderReceipt());
    await api.http.post('/auth/code').type('json').send(`{"email": ${user.email}`);
    await api.http.get('/last-request').query({ email: user.email });
    await expect.poll(server.getOutput).toContain('/last-request');

    expect(server.getOutput()).not.toMatch(
      new RegExp(`example\\.com|${user.token}|\\b${user.code}\\b|cheddar`, 'i'),
    );
  });

  it('has one JSON object on each line', () => {
    const lines = server.getOutput().trim().split('\n');

    expect(lines.map(line => typeof JSON.parse(line).level)).toEqual(lines.map(() => 'number'));
  });
});
