import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** An address has at most one code, so a new code voids the previous one. */
@Entity('sign_in_codes')
export class SignInCode {
  @PrimaryColumn('text', { name: 'email_hash' })
  emailHash!: string;

  @Column('text', { name: 'code_hash' })
  codeHash!: string;

  @Column('integer', { name: 'attempt_count' })
  attemptCount!: number;

  @Index()
  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}
