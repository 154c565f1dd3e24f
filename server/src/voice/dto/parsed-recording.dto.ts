import { ApiProperty } from '@nestjs/swagger';
import type { ParsedRecording } from '../../../../shared/parsedLine.js';
import { ParsedLineDto } from '../../media/dto/parsed-line.dto.js';

export class ParsedRecordingDto implements ParsedRecording {
  @ApiProperty()
  transcript!: string;

  @ApiProperty({ type: [ParsedLineDto] })
  lines!: ParsedLineDto[];
}
