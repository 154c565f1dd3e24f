import { Raw } from 'typeorm';

// Expiry uses the database's clock, so replicas agree even when their own clocks differ.

export const IS_EXPIRED = Raw(column => `${column} <= now()`);

export const IS_UNEXPIRED = Raw(column => `${column} > now()`);

/** Returns a column value that TypeORM writes as the SQL for `amount` units from now. */
export function createExpiry(amount: number, unit: 'minutes' | 'days'): () => string {
  return () => `now() + interval '${amount} ${unit}'`;
}
