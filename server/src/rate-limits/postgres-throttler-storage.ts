import type { ThrottlerStorage } from '@nestjs/throttler';
import type { DataSource } from 'typeorm';

const INCREMENT_COUNTER = `
  INSERT INTO rate_limit_counters AS counter (subject_hash, limit_name, hit_count, expires_at)
  VALUES ($1, $2, 1, now() + $3 * interval '1 millisecond')
  ON CONFLICT (subject_hash, limit_name) DO UPDATE SET
    hit_count = CASE WHEN counter.expires_at > now() THEN counter.hit_count + 1 ELSE 1 END,
    expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
  RETURNING
    hit_count AS "totalHits",
    ceil(extract(epoch FROM expires_at - now()))::integer AS "timeToExpire"`;

/** Fixed-window counters that all replicas share. A subject is blocked until its window ends. */
export class PostgresThrottlerStorage implements ThrottlerStorage {
  constructor(private readonly dataSource: DataSource) {}

  async increment(
    subjectHash: string,
    windowMs: number,
    limit: number,
    _blockDurationMs: number,
    limitName: string,
  ) {
    const [{ totalHits, timeToExpire }] = await this.dataSource.query<
      [{ totalHits: number; timeToExpire: number }]
    >(INCREMENT_COUNTER, [subjectHash, limitName, windowMs]);
    return {
      totalHits,
      timeToExpire,
      isBlocked: totalHits > limit,
      timeToBlockExpire: timeToExpire,
    };
  }
}
