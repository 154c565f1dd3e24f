import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

@Entity('rate_limit_counters')
export class RateLimitCounter {
  /** The keyed hash of a client's IP address, an email address or a uid. */
  @PrimaryColumn('text', { name: 'subject_hash' })
  subjectHash!: string;

  @PrimaryColumn('text', { name: 'limit_name' })
  limitName!: string;

  @Column('integer', { name: 'hit_count' })
  hitCount!: number;

  @Index()
  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}
