import type { EntityManager } from 'typeorm';

const LOCK_IDS = { migrations: 7_841_001, catalogue: 7_841_002 };

/** Waits until no other replica holds the lock, and holds it until the transaction ends. */
export async function acquireTransactionLock(
  transaction: EntityManager,
  lockName: keyof typeof LOCK_IDS,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock($1)', [LOCK_IDS[lockName]]);
}
