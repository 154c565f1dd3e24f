import { Controller, Get, Header, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrors } from '../common/errors/api-errors.decorator.js';
import { RateLimit } from '../rate-limits/rate-limit.decorator.js';
import { ApiSession } from '../sessions/session.decorators.js';
import { CatalogueQueryDto } from './dto/catalogue-query.dto.js';
import { CatalogueUpdateDto } from './dto/catalogue-update.dto.js';
import { RecipesService } from './recipes.service.js';

@Controller('recipes')
export class RecipesController {
  constructor(private readonly recipesService: RecipesService) {}

  @Get()
  @RateLimit('catalogue')
  @Header('Cache-Control', 'private, no-cache')
  @ApiSession()
  @ApiOkResponse({ type: CatalogueUpdateDto, description: 'The changes after `since`.' })
  @ApiErrors('invalid_request')
  getCatalogueUpdate(@Query() { since }: CatalogueQueryDto): Promise<CatalogueUpdateDto> {
    return this.recipesService.getCatalogueUpdate(since);
  }
}
