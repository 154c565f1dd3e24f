import { ApiProperty } from '@nestjs/swagger';
import type { RecipeIngredient } from '../../../../shared/catalogue/types.js';
import { type Unit, UNITS } from '../../../../shared/enums.js';

export class RecipeIngredientDto implements RecipeIngredient {
  @ApiProperty()
  name!: string;

  @ApiProperty()
  normalizedName!: string;

  @ApiProperty({ type: Number, nullable: true, description: 'Null asks for presence only.' })
  quantity!: number | null;

  @ApiProperty({ enum: UNITS, enumName: 'Unit', nullable: true })
  unit!: Unit | null;

  @ApiProperty()
  optional!: boolean;

  @ApiProperty({ type: String, nullable: true })
  note!: string | null;
}
