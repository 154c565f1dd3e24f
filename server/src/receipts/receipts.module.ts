import { Module } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import { PARSER_POOL_OPTIONS, ParserPool, type ParserPoolOptions } from '../media/parser-pool.js';
import { ReceiptsController } from './receipts.controller.js';

@Module({
  controllers: [ReceiptsController],
  providers: [
    ParserPool,
    {
      provide: PARSER_POOL_OPTIONS,
      inject: [Settings],
      useFactory: (settings: Settings): ParserPoolOptions => ({
        workerUrl: new URL('./receipt.worker.js', import.meta.url),
        workerCount: settings.RECEIPT_WORKERS,
      }),
    },
  ],
})
export class ReceiptsModule {}
