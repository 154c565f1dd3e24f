import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { LoggerModule } from 'nestjs-pino';
import { AccountsModule } from './accounts/accounts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { ApiErrorFilter } from './common/errors/api-error.filter.js';
import { createLoggerOptions } from './common/logging.js';
import { ShutdownTimeoutService } from './common/shutdown-timeout.service.js';
import { createValidationPipe } from './common/validation.js';
import { Settings } from './config/settings.js';
import { SettingsModule } from './config/settings.module.js';
import { DatabaseModule } from './database/database.module.js';
import { HealthModule } from './health/health.module.js';
import { RateLimitGuard } from './rate-limits/rate-limit.guard.js';
import { RateLimitsModule } from './rate-limits/rate-limits.module.js';
import { ReceiptsModule } from './receipts/receipts.module.js';
import { RecipesModule } from './recipes/recipes.module.js';
import { SessionGuard } from './sessions/session.guard.js';
import { SessionsModule } from './sessions/sessions.module.js';
import { VoiceModule } from './voice/voice.module.js';

@Module({
  imports: [
    SettingsModule,
    LoggerModule.forRootAsync({ inject: [Settings], useFactory: createLoggerOptions }),
    ScheduleModule.forRoot(),
    DatabaseModule,
    RateLimitsModule,
    SessionsModule,
    AuthModule,
    AccountsModule,
    RecipesModule,
    ReceiptsModule,
    VoiceModule,
    HealthModule,
  ],
  providers: [
    ShutdownTimeoutService,
    { provide: APP_FILTER, useClass: ApiErrorFilter },
    { provide: APP_PIPE, useFactory: createValidationPipe },
    // Guards run in this order: limits per account need the session.
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {}
