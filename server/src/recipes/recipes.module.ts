import { Module } from '@nestjs/common';
import { CatalogueLoaderService } from './catalogue-loader.service.js';
import { RecipesController } from './recipes.controller.js';
import { RecipesService } from './recipes.service.js';

@Module({ controllers: [RecipesController], providers: [CatalogueLoaderService, RecipesService] })
export class RecipesModule {}
