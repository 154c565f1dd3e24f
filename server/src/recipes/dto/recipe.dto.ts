import { ApiProperty } from '@nestjs/swagger';
import {
  type ArtworkName,
  DRAWN_ARTWORK_NAMES,
  NOTO_ARTWORK_NAMES,
} from '../../../../shared/artwork.js';
import type { Recipe } from '../../../../shared/catalogue/types.js';
import {
  type Allergen,
  ALLERGENS,
  type Diet,
  DIETS,
  MEAL_TYPES,
  type MealType,
  RECIPE_SEASONS,
  type RecipeSeason,
} from '../../../../shared/enums.js';
import { RecipeIngredientDto } from './recipe-ingredient.dto.js';

export class RecipeDto implements Recipe {
  @ApiProperty()
  id!: string;

  @ApiProperty()
  sourceId!: string;

  @ApiProperty()
  title!: string;

  @ApiProperty()
  cuisine!: string;

  @ApiProperty({ enum: MEAL_TYPES, enumName: 'MealType' })
  mealType!: MealType;

  @ApiProperty({ enum: RECIPE_SEASONS, enumName: 'RecipeSeason', isArray: true })
  seasons!: RecipeSeason[];

  @ApiProperty({ type: 'integer' })
  totalMinutes!: number;

  @ApiProperty({ type: 'integer' })
  baseServings!: number;

  @ApiProperty({ type: [RecipeIngredientDto] })
  ingredients!: RecipeIngredientDto[];

  @ApiProperty({ type: [String] })
  steps!: string[];

  @ApiProperty({ type: String, nullable: true })
  imageUrl!: string | null;

  @ApiProperty({ enum: [...NOTO_ARTWORK_NAMES, ...DRAWN_ARTWORK_NAMES], enumName: 'ArtworkName' })
  artwork!: ArtworkName;

  @ApiProperty()
  isBatchFriendly!: boolean;

  @ApiProperty({ enum: DIETS, enumName: 'Diet', isArray: true })
  tags!: Diet[];

  @ApiProperty({ enum: ALLERGENS, enumName: 'Allergen', isArray: true })
  allergens!: Allergen[];
}
