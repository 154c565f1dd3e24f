import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { ApiError } from '../common/errors/api-error.js';
import { KeyedHasher } from '../common/hashing/keyed-hasher.js';
import { MailService } from '../mail/mail.service.js';
import { SessionsService } from '../sessions/sessions.service.js';
import type { SignInDto } from './dto/sign-in.dto.js';
import { SignInCodesService } from './sign-in-codes.service.js';
import { renderSignInEmail } from './sign-in-email.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly hasher: KeyedHasher,
    private readonly accountsService: AccountsService,
    private readonly codesService: SignInCodesService,
    private readonly mailService: MailService,
    private readonly sessionsService: SessionsService,
  ) {}

  /** Does not read the accounts table, so known and unknown addresses get the same answer. */
  async sendCode(email: string): Promise<void> {
    const code = await this.codesService.issueCode(this.hasher.computeHash('email', email));
    await this.mailService.sendEmail(email, renderSignInEmail(code));
  }

  async verifyCode(email: string, code: string): Promise<SignInDto> {
    const emailHash = this.hasher.computeHash('email', email);
    const signIn = await this.dataSource.transaction(async transaction => {
      // Throwing here would roll back the failed attempt's count.
      if (!(await this.codesService.redeemCode(transaction, emailHash, code))) return null;

      const account = await this.accountsService.findOrCreateAccount(transaction, emailHash);
      const token = await this.sessionsService.createSession(transaction, account.uid);
      return { token, ...account };
    });

    if (!signIn) throw new ApiError('invalid_code', 'That code is wrong or has expired.');
    return signIn;
  }
}
