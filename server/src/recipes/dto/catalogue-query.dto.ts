import { ApiPropertyOptional } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { IsDate, isISO8601, IsOptional } from 'class-validator';

export class CatalogueQueryDto {
  @ApiPropertyOptional({
    type: String,
    format: 'date-time',
    description: 'The `serverTime` of the previous response. Omit it for the whole catalogue.',
  })
  @Transform(({ value }) => {
    if (value === '') return undefined;
    return isISO8601(value, { strict: true }) ? new Date(value) : value;
  })
  @IsOptional()
  @IsDate({ message: 'since must be an ISO 8601 date-time' })
  since?: Date;
}
