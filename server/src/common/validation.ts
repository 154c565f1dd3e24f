import { ValidationPipe } from '@nestjs/common';
import { ApiError } from './errors/api-error.js';

/** Unknown fields are dropped, not refused, so that a newer app works with an older server. */
export function createValidationPipe(): ValidationPipe {
  return new ValidationPipe({
    whitelist: true,
    transform: true,
    stopAtFirstError: true,
    exceptionFactory: errors => {
      const messages = errors.flatMap(error => Object.values(error.constraints ?? {}));
      return new ApiError('invalid_request', messages.join('; '));
    },
  });
}
