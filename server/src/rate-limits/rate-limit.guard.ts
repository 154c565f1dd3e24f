import { type ExecutionContext, Injectable } from '@nestjs/common';
import { ThrottlerGuard, type ThrottlerLimitDetail } from '@nestjs/throttler';
import pluralize from 'pluralize';
import { ApiError } from '../common/errors/api-error.js';

@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override throwThrottlingException(
    _context: ExecutionContext,
    { timeToExpire }: ThrottlerLimitDetail,
  ): never {
    const minutes = Math.ceil(timeToExpire / 60);
    const delay =
      minutes > 60
        ? pluralize('hour', Math.ceil(minutes / 60), true)
        : pluralize('minute', minutes, true);
    throw new ApiError('rate_limited', `Too many requests. Try again in ${delay}.`, timeToExpire);
  }
}
