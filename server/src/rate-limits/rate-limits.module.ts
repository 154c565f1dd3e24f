import { Module } from '@nestjs/common';
import { ThrottlerModule } from '@nestjs/throttler';
import { DataSource } from 'typeorm';
import { HashingModule } from '../common/hashing/hashing.module.js';
import { KeyedHasher } from '../common/hashing/keyed-hasher.js';
import { Settings } from '../config/settings.js';
import { createThrottlerOptions } from './throttler-options.js';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      imports: [HashingModule],
      inject: [Settings, KeyedHasher, DataSource],
      useFactory: createThrottlerOptions,
    }),
  ],
})
export class RateLimitsModule {}
