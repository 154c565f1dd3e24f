import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { paceRequestBody } from './common/pace-request-body.js';
import { Settings } from './config/settings.js';

const MAX_JSON_BYTES = 4096;

// The app abandons an upload after 60 s, so a slower request only occupies a queue slot.
const REQUEST_TIMEOUT_MS = 60_000;

// Longer than the usual 60 s idle timeout of a proxy, which must be the side that closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Applies the HTTP configuration to an application created with `bodyParser: false`. */
export function configureApp(app: NestExpressApplication): void {
  const settings = app.get(Settings);
  app.useLogger(app.get(Logger));
  app.set('trust proxy', settings.TLS_PROXY_HOPS);
  app.use(helmet({ strictTransportSecurity: settings.isTlsRequired }));
  app.use(disableCaching);
  app.use(paceRequestBody);
  app.use(compression());
  app.useBodyParser('json', { limit: MAX_JSON_BYTES });

  const server = app.getHttpServer();
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
}

// A cacheable route overrides this header.
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
