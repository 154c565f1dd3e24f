import { applyDecorators, type ExecutionContext, SetMetadata } from '@nestjs/common';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';

export type RateLimitName = 'signInRequests' | 'codes' | 'guesses' | 'uploads' | 'catalogue';

const RATE_LIMITS_KEY = Symbol('rateLimits');

/** Applies limits from throttler-options.ts. Routes that name the same limit share its counter. */
export function RateLimit(...names: RateLimitName[]) {
  return applyDecorators(SetMetadata(RATE_LIMITS_KEY, names), ApiErrors('rate_limited'));
}

export function hasRateLimit(context: ExecutionContext, name: RateLimitName): boolean {
  const names: RateLimitName[] = Reflect.getMetadata(RATE_LIMITS_KEY, context.getHandler()) ?? [];
  return names.includes(name);
}
