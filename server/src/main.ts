import { readFileSync } from 'node:fs';
import { inspect } from 'node:util';
import { Logger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { loadSettings } from './config/load-settings.js';
import type { Settings } from './config/settings.js';
import { configureApp } from './configure-app.js';

function readHttpsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings) {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  return { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
}

async function startServer(): Promise<void> {
  const settings = loadSettings(process.env);
  const app = await NestFactory.create<NestExpressApplication>(AppModule, {
    httpsOptions: readHttpsOptions(settings),
    bodyParser: false,
    // Until configureApp installs pino, a failure is reported once, by the handler below.
    logger: false,
    abortOnError: false,
  });
  configureApp(app);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });

  await (settings.HOST ? app.listen(settings.PORT, settings.HOST) : app.listen(settings.PORT));
  new Logger('Server').log({ url: await app.getUrl() }, 'Listening');
}

try {
  await startServer();
} catch (error) {
  // A refused connection to a host with several addresses is an AggregateError with no message.
  const cause = error instanceof Error && error.message ? error.message : inspect(error);
  process.stderr.write(`The server did not start. ${cause}\n`);
  process.exit(1);
}
