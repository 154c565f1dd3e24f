import { ApiPropertyOptional } from '@nestjs/swagger';
import { ValidateBy } from 'class-validator';
import { isCalendarDate } from '../../../../shared/dates.js';

/** The multipart fields that accompany an uploaded file. */
export class UploadFieldsDto {
  @ApiPropertyOptional({
    format: 'date',
    description: "The date on the user's phone. Defaults to the server's UTC date.",
  })
  @ValidateBy({
    name: 'isCalendarDate',
    validator: {
      validate: value => typeof value === 'string' && isCalendarDate(value),
      defaultMessage: () => 'today must be a date in the format YYYY-MM-DD',
    },
  })
  today: string = new Date().toISOString().slice(0, 10);
}
