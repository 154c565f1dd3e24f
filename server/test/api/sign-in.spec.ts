import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createEmailAddress, createWrongCode } from '../support/api-client.js';
import { dumpUserTables } from '../support/dump-user-tables.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR: '1000' });
});
afterAll(() => server.stop());

describe('POST /auth/code', () => {
  it('emails the code in a plain and an HTML part', async () => {
    const email = createEmailAddress();
    const code = await server.api.receiveCode(email);

    expect(await server.inbox.findEmails(email)).toMatchObject([
      { text: expect.stringContaining(code), html: expect.stringContaining(code) },
    ]);
  });

  it('answers a known and an unknown address alike', async () => {
    const { email } = await server.api.signIn();

    const known = await server.api.requestCode(email);
    const unknown = await server.api.requestCode(createEmailAddress());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it.each([
    undefined,
    42,
    { address: 'cook@example.com' },
    'cook',
    'one@example.com, two@example.com',
    '"one@example.com, two"@example.com',
    'cook@example.com\r\nBcc: other@example.com',
    'cook\u0000@example.com',
    'cook\ud800@example.com',
  ])('refuses the email %j', async email => {
    const { status, body } = await server.api.requestCode(email);

    expect(status).toBe(400);
    expect(body).toEqual({ code: 'invalid_request', message: 'email must be an email address' });
  });
});

describe('POST /auth/verify', () => {
  it('creates an account on the first sign-in', async () => {
    expect(await server.api.signIn()).toMatchObject({ isNewAccount: true });
  });

  it('returns the same uid on a later sign-in', async () => {
    const { email, uid } = await server.api.signIn();

    expect(await server.api.signIn(email)).toMatchObject({ uid, isNewAccount: false });
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    await server.api.requestCode('Cook@Example.com ');
    const code = await server.inbox.getLatestCode('cook@example.com');

    expect((await server.api.verifyCode('cook@example.com', code)).status).toBe(200);
  });

  it('accepts a code that was pasted with spaces', async () => {
    const email = createEmailAddress();
    const code = await server.api.receiveCode(email);

    const response = await server.api.verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it.each([123456, '12345', 'abcdef', null])('refuses the code %j as malformed', async code => {
    expect((await server.api.verifyCode(createEmailAddress(), code)).status).toBe(400);
  });

  it('answers a wrong code and an address without a code alike', async () => {
    const email = createEmailAddress();
    const wrongCode = createWrongCode(await server.api.receiveCode(email));

    const known = await server.api.verifyCode(email, wrongCode);
    const unknown = await server.api.verifyCode(createEmailAddress(), wrongCode);

    expect(known).toMatchObject({ status: 401, body: { code: 'invalid_code' } });
    expect(unknown).toMatchObject({ status: 401, body: known.body });
  });

  it('accepts a code once among concurrent requests', async () => {
    const email = createEmailAddress();
    const code = await server.api.receiveCode(email);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => server.api.verifyCode(email, code)),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(11);
  });

  it.each([
    { wrongCount: 4, status: 200 },
    { wrongCount: 5, status: 401 },
  ])(
    'answers $status to the code after $wrongCount concurrent wrong attempts',
    async ({ wrongCount, status }) => {
      const email = createEmailAddress();
      const code = await server.api.receiveCode(email);
      await Promise.all(
        Array.from({ length: wrongCount }, () =>
          server.api.verifyCode(email, createWrongCode(code)),
        ),
      );

      expect((await server.api.verifyCode(email, code)).status).toBe(status);
    },
  );

  it('voids a code when a new one is requested', async () => {
    const email = createEmailAddress();
    const firstCode = await server.api.receiveCode(email);
    await server.api.receiveCode(email);

    expect((await server.api.verifyCode(email, firstCode)).status).toBe(401);
  });

  it.each([
    { minutes: 9, status: 200 },
    { minutes: 10, status: 401 },
  ])('answers $status to a code that is $minutes minutes old', async ({ minutes, status }) => {
    const email = createEmailAddress();
    const code = await server.api.receiveCode(email);
    await server.database.query(
      `UPDATE sign_in_codes SET expires_at = expires_at - interval '${minutes} minutes'`,
    );

    expect((await server.api.verifyCode(email, code)).status).toBe(status);
  });

  it('stores no address, code or token in clear text', async () => {
    const { email, token } = await server.api.signIn();
    const code = await server.api.receiveCode(email);

    const dump = JSON.stringify(await dumpUserTables(server.database));

    expect(dump).not.toMatch(new RegExp(`${email}|${token}|\\b${code}\\b|127\\.0\\.0\\.1`));
  });
});
