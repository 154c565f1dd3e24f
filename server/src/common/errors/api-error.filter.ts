import { finished } from 'node:stream';
import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from './api-error.js';
import type { ErrorDto } from './error.dto.js';
import { toApiError } from './to-api-error.js';

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    if (request.socket.destroyed) return;

    const { status, code, message, retryAfterSeconds } = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) {
      this.logger.error({ err: error }, 'Request failed');
    }

    const body = JSON.stringify({ code, message } satisfies ErrorDto);
    response
      .status(status)
      .type('json')
      .set('Content-Length', `${Buffer.byteLength(body)}`);
    if (retryAfterSeconds !== undefined) response.set('Retry-After', `${retryAfterSeconds}`);
    if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
    response.write(body);
    // Closing the connection while the client is still uploading resets it, and the client loses
    // the response. Discard the rest of the request body first.
    finished(request.resume(), () => response.end());
  }
}
