import { ApiProperty } from '@nestjs/swagger';
import { type Location, LOCATIONS, type Unit, UNITS } from '../../../../shared/enums.js';
import type { ParsedLine } from '../../../../shared/parsedLine.js';

export class ParsedLineDto implements ParsedLine {
  @ApiProperty({ description: 'The printed description, or the spoken words.' })
  rawText!: string;

  @ApiProperty()
  name!: string;

  @ApiProperty()
  quantity!: number;

  @ApiProperty({ enum: UNITS, enumName: 'Unit' })
  unit!: Unit;

  @ApiProperty({ description: 'True when `quantity` counts packs of an unstated size.' })
  isPackCount!: boolean;

  @ApiProperty({
    type: Number,
    nullable: true,
    description: 'The line total in major currency units, after `discount`.',
  })
  price!: number | null;

  @ApiProperty()
  discount!: number;

  @ApiProperty({ minimum: 0, maximum: 1 })
  confidence!: number;

  @ApiProperty()
  isFood!: boolean;

  @ApiProperty({ enum: LOCATIONS, enumName: 'Location', nullable: true })
  location!: Location | null;

  @ApiProperty({ type: String, format: 'date', nullable: true })
  useBy!: string | null;
}
