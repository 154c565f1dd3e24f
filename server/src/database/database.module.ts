import assert from 'node:assert';
import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Settings } from '../config/settings.js';
import { createDataSourceOptions } from './data-source-options.js';
import { ExpiredRowsService } from './expired-rows.service.js';
import { openDatabase } from './open-database.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        ...createDataSourceOptions(settings.DATABASE_URL),
        // A failed start exits at once with its cause; restarting is the supervisor's job.
        toRetry: () => false,
      }),
      dataSourceFactory: options => {
        assert(options, 'TypeOrmModule passed no data source options');
        return openDatabase(options);
      },
    }),
  ],
  providers: [ExpiredRowsService],
})
export class DatabaseModule {}
