import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MIGRATIONS } from '../../src/database/migrations/index.js';
import { createEmailAddress } from '../support/api-client.js';
import { type Infrastructure, startInfrastructure } from '../support/infrastructure.js';
import { startReplica } from '../support/test-server.js';

let infrastructure: Infrastructure;
let first: Awaited<ReturnType<typeof startReplica>>;
let second: typeof first;

beforeAll(async () => {
  infrastructure = await startInfrastructure();
  const settings = { CODES_PER_EMAIL_PER_HOUR: '1' };
  [first, second] = await Promise.all([
    startReplica(infrastructure, settings),
    startReplica(infrastructure, settings),
  ]);
});
afterAll(async () => {
  await Promise.all([first.app.close(), second.app.close()]);
  await infrastructure.stop();
});

describe('two replicas that start together', () => {
  it('apply each migration once', async () => {
    expect(await first.database.query('SELECT * FROM migrations')).toHaveLength(MIGRATIONS.length);
  });

  it('load the catalogue once', async () => {
    expect(await first.database.query('SELECT * FROM catalogue_versions')).toHaveLength(1);
  });

  it('share codes', async () => {
    const email = createEmailAddress();
    const code = await first.api.receiveCode(email);

    expect((await second.api.verifyCode(email, code)).status).toBe(200);
  });

  it('share sessions', async () => {
    const { token } = await first.api.signIn();

    expect((await second.api.getRecipes(token)).status).toBe(200);
  });

  it('share rate limits', async () => {
    const email = createEmailAddress();
    await first.api.receiveCode(email);

    expect((await second.api.requestCode(email)).status).toBe(429);
  });
});
