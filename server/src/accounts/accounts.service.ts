import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In } from 'typeorm';
import { SignInCode } from '../auth/entities/sign-in-code.entity.js';
import { KeyedHasher } from '../common/hashing/keyed-hasher.js';
import { RateLimitCounter } from '../rate-limits/entities/rate-limit-counter.entity.js';
import { Account } from './entities/account.entity.js';

@Injectable()
export class AccountsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly hasher: KeyedHasher,
  ) {}

  async findOrCreateAccount(
    transaction: EntityManager,
    emailHash: string,
  ): Promise<{ uid: string; isNewAccount: boolean }> {
    const existingAccount = await transaction.findOneBy(Account, { emailHash });
    if (existingAccount) return { uid: existingAccount.uid, isNewAccount: false };

    const { uid } = await transaction.save(transaction.create(Account, { emailHash }));
    return { uid, isNewAccount: true };
  }

  /** Deletes every row that derives from the account or its address. Sessions cascade. */
  async deleteAccount(uid: string): Promise<void> {
    await this.dataSource.transaction(async transaction => {
      const account = await transaction.findOneBy(Account, { uid });
      if (!account) return;

      const { emailHash } = account;
      // The code goes first: its row lock orders this transaction against a concurrent sign-in.
      await transaction.delete(SignInCode, { emailHash });
      await transaction.delete(Account, { uid });
      await transaction.delete(RateLimitCounter, {
        subjectHash: In([emailHash, this.hasher.computeHash('account', uid)]),
      });
    });
  }
}
