import { randomInt, timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, LessThan, Repository } from 'typeorm';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../shared/limits.js';
import { KeyedHasher } from '../common/hashing/keyed-hasher.js';
import { createExpiry, IS_UNEXPIRED } from '../database/expiry.js';
import { SignInCode } from './entities/sign-in-code.entity.js';

const MAX_ATTEMPTS = 5;

@Injectable()
export class SignInCodesService {
  constructor(
    @InjectRepository(SignInCode) private readonly codes: Repository<SignInCode>,
    private readonly hasher: KeyedHasher,
  ) {}

  async issueCode(emailHash: string): Promise<string> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await this.codes.upsert(
      {
        emailHash,
        codeHash: this.hashCode(emailHash, code),
        attemptCount: 0,
        expiresAt: createExpiry(SIGN_IN_CODE_LIFETIME_MINUTES, 'minutes'),
      },
      ['emailHash'],
    );
    return code;
  }

  /**
   * Deletes the code if it is correct, and counts an attempt otherwise. The row stays locked until
   * `transaction` ends, so concurrent requests can neither share a code nor exceed its attempts.
   */
  async redeemCode(transaction: EntityManager, emailHash: string, code: string): Promise<boolean> {
    const storedCode = await transaction.findOne(SignInCode, {
      where: { emailHash, attemptCount: LessThan(MAX_ATTEMPTS), expiresAt: IS_UNEXPIRED },
      lock: { mode: 'pessimistic_write' },
    });
    if (!storedCode) return false;

    const isCorrect = timingSafeEqual(
      Buffer.from(storedCode.codeHash),
      Buffer.from(this.hashCode(emailHash, code)),
    );
    if (isCorrect) await transaction.delete(SignInCode, { emailHash });
    else await transaction.increment(SignInCode, { emailHash }, 'attemptCount', 1);
    return isCorrect;
  }

  private hashCode(emailHash: string, code: string): string {
    return this.hasher.computeHash('code', `${emailHash}:${code}`);
  }
}
