import { ApiProperty } from '@nestjs/swagger';
import { API_ERRORS, type ApiErrorCode } from './api-error.js';

export class ErrorDto {
  @ApiProperty({ enum: Object.keys(API_ERRORS), enumName: 'ErrorCode' })
  code!: ApiErrorCode;

  @ApiProperty({ description: 'The cause, in English.' })
  message!: string;
}
