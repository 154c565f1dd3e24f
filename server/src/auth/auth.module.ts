import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { HashingModule } from '../common/hashing/hashing.module.js';
import { MailModule } from '../mail/mail.module.js';
import { SessionsModule } from '../sessions/sessions.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { SignInCode } from './entities/sign-in-code.entity.js';
import { SignInCodesService } from './sign-in-codes.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([SignInCode]),
    AccountsModule,
    HashingModule,
    MailModule,
    SessionsModule,
  ],
  controllers: [AuthController],
  providers: [AuthService, SignInCodesService],
})
export class AuthModule {}
