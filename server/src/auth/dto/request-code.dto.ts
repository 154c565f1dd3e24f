import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { IsEmail } from 'class-validator';
import { normalizeEmail } from '../normalize-email.js';

export class RequestCodeDto {
  @ApiProperty({ format: 'email', description: 'Surrounding spaces and case are ignored.' })
  @Transform(({ value }) => normalizeEmail(value))
  // A quoted local part can hold commas and line breaks, which mail software reads as syntax.
  @IsEmail({ blacklisted_chars: '"' }, { message: 'email must be an email address' })
  email!: string;
}
