import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { Matches } from 'class-validator';
import { SIGN_IN_CODE_LENGTH } from '../../../../shared/limits.js';
import { RequestCodeDto } from './request-code.dto.js';

const CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export class VerifyCodeDto extends RequestCodeDto {
  @ApiProperty({ pattern: CODE_PATTERN.source, description: 'Spaces are ignored.' })
  @Transform(({ value }) => (typeof value === 'string' ? value.replace(/\s/g, '') : value))
  @Matches(CODE_PATTERN, { message: `code must be a string of ${SIGN_IN_CODE_LENGTH} digits` })
  code!: string;
}
