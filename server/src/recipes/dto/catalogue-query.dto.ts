import { ApiPropertyOptional } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { IsDate, isISO8601, IsOptional } from 'class-validator';

// A query string decodes an unescaped "+" as a space.
const SPACE_BEFORE_OFFSET = /(?<=:\d\d(?:\.\d+)?) (?=\d\d:?\d\d$)/;

// Date reads a time without an offset in the server's time zone.
const TIME_WITHOUT_OFFSET = /[T ][\d:.]+$/;

/** Returns `value` unchanged, for validation to refuse, unless it is ISO 8601 text. */
function parseDateTime(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const text = value.replace(SPACE_BEFORE_OFFSET, '+');
  if (!isISO8601(text, { strict: true })) return value;
  return new Date(TIME_WITHOUT_OFFSET.test(text) ? `${text}Z` : text);
}

export class CatalogueQueryDto {
  @ApiPropertyOptional({
    type: String,
    format: 'date-time',
    description: 'The `serverTime` of the previous response. Omit it for the whole catalogue.',
  })
  @Transform(({ value }) => (value === '' ? undefined : parseDateTime(value)))
  @IsOptional()
  @IsDate({ message: 'since must be an ISO 8601 date-time' })
  since?: Date;
}
