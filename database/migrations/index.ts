import type { Migration } from '../migrate';
import { CAPTURE_SCHEMA } from './initialSchema/captures';
import { INVENTORY_SCHEMA } from './initialSchema/inventory';
import { PLAN_SCHEMA } from './initialSchema/plan';
import { RECIPE_SCHEMA } from './initialSchema/recipes';
import { SETTINGS_SCHEMA } from './initialSchema/settings';

/** The entry at index n creates schema version n + 1. Append only: phones have run the others. */
export const MIGRATIONS: readonly Migration[] = [
  [...SETTINGS_SCHEMA, ...INVENTORY_SCHEMA, ...RECIPE_SCHEMA, ...CAPTURE_SCHEMA, ...PLAN_SCHEMA],
];
