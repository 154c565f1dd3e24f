import { finished } from 'node:stream';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { MAX_IMAGE_BYTES } from '../../../shared/limits.js';
import { ApiError } from '../common/errors/api-error.js';
import { ParserPool } from './parser-pool.js';
import { MAX_UPLOAD_BYTES } from './upload-limits.js';

const RETRY_AFTER_SECONDS = 10;

/** Refuses an upload before its body is buffered, which bounds both the queue and memory. */
@Injectable()
export class UploadAdmissionInterceptor implements NestInterceptor {
  private admittedCount = 0;

  constructor(private readonly pool: ParserPool<unknown>) {}

  intercept(context: ExecutionContext, next: CallHandler) {
    const request = context.switchToHttp().getRequest<Request>();
    if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
      const megabytes = MAX_IMAGE_BYTES / 2 ** 20;
      throw new ApiError('payload_too_large', `The file is larger than ${megabytes} MB.`);
    }
    if (this.admittedCount >= this.pool.capacity) {
      throw new ApiError('overloaded', 'We are busy. Try again shortly.', RETRY_AFTER_SECONDS);
    }

    this.admittedCount += 1;
    finished(context.switchToHttp().getResponse<Response>(), () => {
      this.admittedCount -= 1;
    });
    return next.handle();
  }
}
