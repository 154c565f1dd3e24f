import { Column, Entity, type EntityManager, PrimaryColumn } from 'typeorm';

/** One load that changed the catalogue. */
@Entity('catalogue_versions')
export class CatalogueVersion {
  @PrimaryColumn('timestamptz', { name: 'loaded_at' })
  loadedAt!: Date;

  @Column('integer')
  revision!: number;
}

export function findLatestVersion(manager: EntityManager): Promise<CatalogueVersion | null> {
  return manager.findOne(CatalogueVersion, { where: {}, order: { loadedAt: 'DESC' } });
}
