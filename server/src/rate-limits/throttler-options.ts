import {
  days,
  DEFAULT_IPV6_SUBNET_PREFIX,
  hours,
  normalizeIp,
  type ThrottlerGetTrackerFunction,
  type ThrottlerModuleOptions,
  type ThrottlerOptions,
} from '@nestjs/throttler';
import type { DataSource } from 'typeorm';
import { normalizeEmail } from '../auth/normalize-email.js';
import type { KeyedHasher } from '../common/hashing/keyed-hasher.js';
import type { Settings } from '../config/settings.js';
import { getSession } from '../sessions/session.decorators.js';
import { PostgresThrottlerStorage } from './postgres-throttler-storage.js';
import { hasRateLimit, type RateLimitName } from './rate-limit.decorator.js';

export function createThrottlerOptions(
  settings: Settings,
  hasher: KeyedHasher,
  dataSource: DataSource,
): ThrottlerModuleOptions {
  const hashClient: ThrottlerGetTrackerFunction = request =>
    hasher.computeHash('client', normalizeIp(request.ip, DEFAULT_IPV6_SUBNET_PREFIX));
  const hashEmail: ThrottlerGetTrackerFunction = (request, context) => {
    const email = normalizeEmail(request.body?.email);
    // Requests without an address would otherwise share one counter across all clients.
    return email ? hasher.computeHash('email', email) : hashClient(request, context);
  };
  const hashAccount: ThrottlerGetTrackerFunction = (_request, context) =>
    hasher.computeHash('account', getSession(context).uid);

  return {
    storage: new PostgresThrottlerStorage(dataSource),
    generateKey: (_context, subjectHash) => subjectHash,
    setHeaders: false,
    // The client's limit is first, so that a blocked client cannot use up an address's limits.
    throttlers: [
      defineLimit(
        'signInRequests',
        settings.SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR,
        hours(1),
        hashClient,
      ),
      defineLimit('codes', settings.CODES_PER_EMAIL_PER_HOUR, hours(1), hashEmail),
      defineLimit('guesses', settings.GUESSES_PER_EMAIL_PER_DAY, days(1), hashEmail),
      defineLimit('uploads', settings.UPLOADS_PER_ACCOUNT_PER_HOUR, hours(1), hashAccount),
      defineLimit(
        'catalogue',
        settings.CATALOGUE_REQUESTS_PER_ACCOUNT_PER_HOUR,
        hours(1),
        hashAccount,
      ),
    ],
  };
}

function defineLimit(
  name: RateLimitName,
  limit: number,
  windowMs: number,
  getTracker: ThrottlerGetTrackerFunction,
): ThrottlerOptions {
  return {
    name,
    limit,
    ttl: windowMs,
    getTracker,
    skipIf: context => !hasRateLimit(context, name),
  };
}
