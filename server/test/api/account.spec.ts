import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { dumpUserTables } from '../support/dump-user-tables.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function deleteAccount(token: string) {
  return server.api.sendRequest('delete', '/account', token).expect(204);
}

// The counter per client belongs to an IP address, which no row links to an account.
async function dumpRowsExceptClientCounter() {
  await server.database.query(
    `DELETE FROM rate_limit_counters WHERE limit_name = 'signInRequests'`,
  );
  return dumpUserTables(server.database);
}

describe('DELETE /account', () => {
  it("deletes all of the user's rows and no others", async () => {
    await server.api.signIn();
    const dumpBeforeSignUp = await dumpRowsExceptClientCounter();
    const { email, token } = await server.api.signIn();
    await server.api.signIn(email);
    await server.api.requestCode(email);
    await server.api.getRecipes(token);
    await server.api.uploadReceipt(token, 'receipt');

    await deleteAccount(token);

    expect(await dumpRowsExceptClientCounter()).toEqual(dumpBeforeSignUp);
  });

  it("revokes the tokens of the user's other devices", async () => {
    const phone = await server.api.signIn();
    const tablet = await server.api.signIn(phone.email);

    await deleteAccount(phone.token);

    expect((await server.api.getRecipes(tablet.token)).status).toBe(401);
  });

  it('makes the next sign-in a new account', async () => {
    const { email, token, uid } = await server.api.signIn();
    await deleteAccount(token);

    const signIn = await server.api.signIn(email);

    expect(signIn.isNewAccount).toBe(true);
    expect(signIn.uid).not.toBe(uid);
  });
});
