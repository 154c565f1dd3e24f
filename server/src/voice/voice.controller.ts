import { Body, Controller, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { ParsedRecording } from '../../../shared/parsedLine.js';
import { ParserPool } from '../media/parser-pool.js';
import { AcceptUpload, DisconnectSignal, UploadedBytes } from '../media/upload.decorators.js';
import { ParsedRecordingDto } from './dto/parsed-recording.dto.js';
import { RecordingUploadDto } from './dto/recording-upload.dto.js';

@Controller('voice')
export class VoiceController {
  constructor(private readonly pool: ParserPool<ParsedRecording>) {}

  @Post()
  @AcceptUpload('audio')
  @ApiOkResponse({ type: ParsedRecordingDto, description: 'The items. The audio is not kept.' })
  parseRecording(
    @UploadedBytes('audio') media: Uint8Array,
    @Body() { today, region }: RecordingUploadDto,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<ParsedRecordingDto> {
    return this.pool.parseMedia({ media, today, region }, disconnectSignal);
  }
}
