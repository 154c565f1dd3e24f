import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { IsOptional, MaxLength } from 'class-validator';
import { UploadFieldsDto } from '../../media/dto/upload-fields.dto.js';

export class RecordingUploadDto extends UploadFieldsDto {
  /** Declared for OpenAPI. The controller receives the file separately from the fields. */
  @ApiProperty({ type: String, format: 'binary', description: 'AAC, WebM/Opus or WAV.' })
  audio?: never;

  @ApiPropertyOptional({
    example: 'GB',
    description: "The phone's region, which settles the size of a pint.",
  })
  @IsOptional()
  @MaxLength(3)
  region?: string;
}
