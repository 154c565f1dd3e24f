import {
  HttpException,
  HttpStatus,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import { isConnectionError } from '../../database/connection-errors.js';
import { ApiError } from './api-error.js';

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof NotFoundException) return new ApiError('not_found', 'No such route.');
  if (error instanceof ServiceUnavailableException || isConnectionError(error)) {
    return new ApiError('unavailable', 'The service is unavailable. Try again shortly.', 5);
  }
  if (error instanceof HttpException) {
    const status: HttpStatus = error.getStatus();
    if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
      return new ApiError('payload_too_large', 'The request is too large.');
    }
    if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
      return new ApiError('invalid_request', error.message);
    }
  }
  return new ApiError('internal_error', 'Something went wrong on our side.');
}
