import { Module } from '@nestjs/common';
import { Settings } from '../config/settings.js';
import { PARSER_POOL_OPTIONS, ParserPool, type ParserPoolOptions } from '../media/parser-pool.js';
import { VoiceController } from './voice.controller.js';

@Module({
  controllers: [VoiceController],
  providers: [
    ParserPool,
    {
      provide: PARSER_POOL_OPTIONS,
      inject: [Settings],
      useFactory: (settings: Settings): ParserPoolOptions => ({
        workerUrl: new URL('./recording.worker.js', import.meta.url),
        workerCount: settings.VOICE_WORKERS,
      }),
    },
  ],
})
export class VoiceModule {}
