import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createEmailAddress } from '../support/api-client.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    TLS_PROXY_HOPS: '1',
    SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR: '8',
    CODES_PER_EMAIL_PER_HOUR: '3',
    GUESSES_PER_EMAIL_PER_DAY: '2',
    UPLOADS_PER_ACCOUNT_PER_HOUR: '2',
    CATALOGUE_REQUESTS_PER_ACCOUNT_PER_HOUR: '1',
  });
});
afterAll(() => server.stop());

beforeEach(() => server.database.query('DELETE FROM rate_limit_counters'));

function requestCodeThroughProxy(forwardedFor: string) {
  return server.api.requestCode(createEmailAddress()).set('X-Forwarded-For', forwardedFor);
}

async function exhaustClientLimit(forwardedFor: string) {
  for (let index = 0; index < 8; index++) await requestCodeThroughProxy(forwardedFor).expect(204);
}

async function exhaustCodeLimit(email: string) {
  for (let index = 0; index < 3; index++) await server.api.requestCode(email).expect(204);
}

describe('codes per address', () => {
  it('answers 429 with Retry-After, however the address is written', async () => {
    await exhaustCodeLimit('cook@example.com');

    const { status, body, headers } = await server.api.requestCode(' COOK@example.com');

    expect([status, body.code]).toEqual([429, 'rate_limited']);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  it('holds under concurrent requests', async () => {
    const email = createEmailAddress();

    await Promise.all(Array.from({ length: 8 }, () => server.api.requestCode(email)));

    expect(await server.inbox.findEmails(email)).toHaveLength(3);
  });

  it("does not count other clients' requests that have no address", async () => {
    for (let index = 0; index < 3; index++) {
      await server.api.requestCode(undefined).set('X-Forwarded-For', '192.0.2.1');
    }

    const response = await server.api.requestCode(undefined).set('X-Forwarded-For', '192.0.2.2');

    expect(response.status).toBe(400);
  });

  it('resets when the window ends', async () => {
    await exhaustCodeLimit('cook@example.com');
    await server.database.query('UPDATE rate_limit_counters SET expires_at = now()');

    expect((await server.api.requestCode('cook@example.com')).status).toBe(204);
  });
});

describe('guesses per address', () => {
  it('is not reset by a new code', async () => {
    const email = createEmailAddress();
    await server.api.verifyCode(email, '000000');
    await server.api.verifyCode(email, '000001');

    const response = await server.api.verifyCode(email, await server.api.receiveCode(email));

    expect(response).toMatchObject({
      status: 429,
      body: { message: 'Too many requests. Try again in 24 hours.' },
    });
  });
});

describe('sign-in requests per client', () => {
  it.each([
    ['the same address', '192.0.2.1', '192.0.2.1', 429],
    ['another address', '192.0.2.1', '192.0.2.2', 204],
    ['an address that the client prepended', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['the same IPv6 subnet', '2001:db8::1', '2001:db8::2', 429],
  ])('handles %s', async (_name, firstClient, nextClient, status) => {
    await exhaustClientLimit(firstClient);

    expect((await requestCodeThroughProxy(nextClient)).status).toBe(status);
  });
});

describe('limits per account', () => {
  it('counts receipts and recordings together', async () => {
    const { token } = await server.api.signIn();
    await server.api.uploadReceipt(token, 'receipt').expect(200);
    await server.api.uploadRecording(token, 'recording').expect(200);

    expect((await server.api.uploadReceipt(token, 'receipt')).status).toBe(429);
  });

  it('does not affect another account', async () => {
    const first = await server.api.signIn();
    const second = await server.api.signIn();
    await server.api.getRecipes(first.token).expect(200);
    await server.api.getRecipes(first.token).expect(429);

    expect((await server.api.getRecipes(second.token)).status).toBe(200);
  });
});
