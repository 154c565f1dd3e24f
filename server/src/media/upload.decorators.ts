import { finished } from 'node:stream';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  HttpStatus,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { ApiError } from '../common/errors/api-error.js';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import { ApiSession } from '../sessions/session.decorators.js';
import { UploadAdmissionInterceptor } from './upload-admission.interceptor.js';
import { MULTIPART_LIMITS } from './upload-limits.js';

/** Makes a route accept one file in the multipart field `fieldName`, held in memory only. */
export function AcceptUpload(fieldName: string) {
  return applyDecorators(
    RateLimit('uploads'),
    UseInterceptors(
      UploadAdmissionInterceptor,
      FileInterceptor(fieldName, { limits: MULTIPART_LIMITS }),
    ),
    HttpCode(HttpStatus.OK),
    ApiSession(),
    ApiConsumes('multipart/form-data'),
    ApiErrors(
      'invalid_request',
      'payload_too_large',
      'unreadable_media',
      'overloaded',
      'parsing_failed',
    ),
  );
}

export const UploadedBytes = createParamDecorator((fieldName: string, context): Uint8Array => {
  const { file } = context.switchToHttp().getRequest<Request>();
  if (!file) throw new ApiError('invalid_request', `${fieldName} must be a multipart file`);
  return file.buffer;
});

/** A signal that aborts when the connection closes before the response is sent. */
export const DisconnectSignal = createParamDecorator((_data: unknown, context): AbortSignal => {
  const controller = new AbortController();
  finished(context.switchToHttp().getResponse<Response>(), error => {
    if (error) controller.abort(error);
  });
  return controller.signal;
});
