import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Recipe } from '../../../../shared/catalogue/types.js';

@Entity('catalogue_entries')
export class CatalogueEntry {
  @PrimaryColumn('text', { name: 'recipe_id' })
  recipeId!: string;

  /** Null marks a deleted recipe, so that clients learn of the deletion. */
  @Column('jsonb', { nullable: true })
  recipe!: Recipe | null;

  /** The `loadedAt` of the catalogue version that last changed this entry. */
  @Column('timestamptz', { name: 'changed_at' })
  changedAt!: Date;
}
