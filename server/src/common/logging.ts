import type { Params } from 'nestjs-pino';
import type { SerializedError, SerializedRequest, SerializedResponse } from 'pino';
import type { Settings } from '../config/settings.js';

/**
 * The serializers are allowlists: headers, query strings, client addresses and the parameters
 * that TypeORM attaches to its errors never reach the log.
 */
export function createLoggerOptions(settings: Settings): Params {
  return {
    pinoHttp: {
      level: settings.LOG_LEVEL,
      autoLogging: { ignore: request => request.url === '/health' },
      customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'warn' : 'info'),
      // pino-http attaches a synthetic error to every 5xx; the exception filter logs the real one.
      customErrorObject: (_request, _response, _error, { res, responseTime }) => ({
        res,
        responseTime,
      }),
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: ({ type, code, message, stack }: SerializedError) => ({ type, code, message, stack }),
      },
    },
  };
}
