import type { DataSourceOptions } from 'typeorm';
import { Account } from '../accounts/entities/account.entity.js';
import { SignInCode } from '../auth/entities/sign-in-code.entity.js';
import { RateLimitCounter } from '../rate-limits/entities/rate-limit-counter.entity.js';
import { CatalogueEntry } from '../recipes/entities/catalogue-entry.entity.js';
import { CatalogueVersion } from '../recipes/entities/catalogue-version.entity.js';
import { Session } from '../sessions/entities/session.entity.js';
import { MIGRATIONS } from './migrations/index.js';

export function createDataSourceOptions(url: string): DataSourceOptions {
  return {
    type: 'postgres',
    url,
    entities: [Account, CatalogueEntry, CatalogueVersion, RateLimitCounter, Session, SignInCode],
    migrations: MIGRATIONS,
    synchronize: false,
    // Selects gen_random_uuid(), which is built into PostgreSQL 13 and later.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: 5000,
    extra: { keepAlive: true },
  };
}
