import type { NestExpressApplication } from '@nestjs/platform-express';
import { Test } from '@nestjs/testing';
import { DataSource } from 'typeorm';
import { AppModule } from '../../src/app.module.js';
import { loadSettings } from '../../src/config/load-settings.js';
import { Settings } from '../../src/config/settings.js';
import { configureApp } from '../../src/configure-app.js';
import { PARSER_POOL_OPTIONS } from '../../src/media/parser-pool.js';
import { ApiClient } from './api-client.js';
import { type Infrastructure, startInfrastructure } from './infrastructure.js';

export const SCRIPTED_WORKER_URL = new URL('./scripted.worker.ts', import.meta.url);

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the application in this process, with scripted.worker.ts in place of the engines. */
export async function startReplica(
  infrastructure: Infrastructure,
  overrides: NodeJS.ProcessEnv = {},
) {
  const environment = { ...infrastructure.environment, LOG_LEVEL: 'silent', ...overrides };
  const testingModule = await Test.createTestingModule({ imports: [AppModule] })
    .overrideProvider(Settings)
    .useValue(loadSettings(environment))
    .overrideProvider(PARSER_POOL_OPTIONS)
    .useValue({ workerUrl: SCRIPTED_WORKER_URL, workerCount: 1 })
    .compile();
  const app = testingModule.createNestApplication<NestExpressApplication>({ bodyParser: false });
  configureApp(app);
  await app.listen(0, environment.HOST);

  return {
    app,
    api: new ApiClient(await app.getUrl(), infrastructure.inbox),
    database: app.get(DataSource),
  };
}

/** Starts one replica with a database and an inbox of its own. */
export async function startTestServer(overrides: NodeJS.ProcessEnv = {}) {
  const infrastructure = await startInfrastructure();
  const replica = await startReplica(infrastructure, overrides);
  return {
    ...replica,
    inbox: infrastructure.inbox,
    async stop() {
      await replica.app.close();
      await infrastructure.stop();
    },
  };
}
