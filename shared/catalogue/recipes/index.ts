import type { Cuisine } from '../../enums.ts';
import type { RecipeDefinitionsByMeal } from '../definition.ts';
import { american } from './american/index.ts';
import { british } from './british/index.ts';
import { chinese } from './chinese/index.ts';
import { french } from './french/index.ts';
import { italian } from './italian/index.ts';
import { spanish } from './spanish/index.ts';

export const RECIPE_DEFINITIONS: Record<Cuisine, RecipeDefinitionsByMeal> = {
  American: american,
  British: british,
  Caribbean: {},
  Chinese: chinese,
  French: french,
  Greek: {},
  Indian: {},
  Italian: italian,
  Japanese: {},
  Korean: {},
  Mexican: {},
  'Middle Eastern': {},
  Spanish: spanish,
  Thai: {},
  Vietnamese: {},
};
