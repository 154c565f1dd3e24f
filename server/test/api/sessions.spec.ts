import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { ExpiredRowsService } from '../../src/database/expired-rows.service.js';
import { dumpUserTables } from '../support/dump-user-tables.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ SESSION_IDLE_DAYS: '30' });
});
afterAll(() => server.stop());

async function advanceDays(dayCount: number) {
  for (const tableName of ['sessions', 'sign_in_codes', 'rate_limit_counters']) {
    await server.database.query(
      `UPDATE ${tableName} SET expires_at = expires_at - interval '${dayCount} days'`,
    );
  }
}

describe('a session', () => {
  it('expires after the idle period', async () => {
    const { token } = await server.api.signIn();
    await advanceDays(30);

    expect(await server.api.getRecipes(token)).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('restarts its idle period on use', async () => {
    const { token } = await server.api.signIn();
    await advanceDays(20);
    await server.api.getRecipes(token);
    await advanceDays(20);

    expect((await server.api.getRecipes(token)).status).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it("revokes the request's token and no other", async () => {
    const phone = await server.api.signIn();
    const tablet = await server.api.signIn(phone.email);

    await server.api.sendRequest('delete', '/auth/session', phone.token).expect(204);

    expect((await server.api.getRecipes(phone.token)).status).toBe(401);
    expect((await server.api.getRecipes(tablet.token)).status).toBe(200);
  });
});

describe('purgeExpiredRows', () => {
  it('deletes expired codes, sessions and counters', async () => {
    const { email } = await server.api.signIn();
    await server.api.requestCode(email);
    await advanceDays(30);

    await server.app.get(ExpiredRowsService).purgeExpiredRows();

    expect(await dumpUserTables(server.database)).toMatchObject({
      sessions: [],
      sign_in_codes: [],
      rate_limit_counters: [],
    });
  });

  it('keeps unexpired rows', async () => {
    const { email } = await server.api.signIn();
    await server.api.requestCode(email);
    const dump = await dumpUserTables(server.database);

    await server.app.get(ExpiredRowsService).purgeExpiredRows();

    expect(await dumpUserTables(server.database)).toEqual(dump);
  });
});
