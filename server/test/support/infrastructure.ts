import { randomBytes } from 'node:crypto';
import { createTemporaryDatabase } from '../../src/cli/temporary-database.js';
import { startInbox } from './inbox.js';

export type Infrastructure = Awaited<ReturnType<typeof startInfrastructure>>;

/** Provides an empty database and an inbox, and the settings that point a server at them. */
export async function startInfrastructure() {
  const database = await createTemporaryDatabase();
  const inbox = await startInbox();
  return {
    inbox,
    environment: {
      NODE_ENV: 'test',
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Stillgood <hello@stillgood.test>',
      AUTH_SECRET: randomBytes(32).toString('base64'),
      RECEIPT_WORKERS: '1',
    },
    async stop() {
      await inbox.stop();
      await database.drop();
    },
  };
}
