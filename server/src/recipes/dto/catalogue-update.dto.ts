import { ApiProperty } from '@nestjs/swagger';
import type { CatalogueUpdate } from '../../../../shared/catalogue/types.js';
import { RecipeDto } from './recipe.dto.js';

export class CatalogueUpdateDto implements CatalogueUpdate {
  @ApiProperty({ type: [RecipeDto] })
  recipes!: RecipeDto[];

  @ApiProperty({ type: [String] })
  deletedRecipeIds!: string[];

  @ApiProperty({ format: 'date-time', description: 'Send as `since` on the next refresh.' })
  serverTime!: string;

  @ApiProperty({ type: 'integer', description: 'The catalogue revision that the server holds.' })
  revision!: number;
}
