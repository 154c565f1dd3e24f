import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DataSource } from 'typeorm';
import { SignInCode } from '../auth/entities/sign-in-code.entity.js';
import { RateLimitCounter } from '../rate-limits/entities/rate-limit-counter.entity.js';
import { Session } from '../sessions/entities/session.entity.js';
import { IS_EXPIRED } from './expiry.js';

@Injectable()
export class ExpiredRowsService {
  constructor(private readonly dataSource: DataSource) {}

  @Cron(CronExpression.EVERY_10_MINUTES)
  async purgeExpiredRows(): Promise<void> {
    for (const entity of [SignInCode, Session, RateLimitCounter]) {
      await this.dataSource.manager.delete(entity, { expiresAt: IS_EXPIRED });
    }
  }
}
