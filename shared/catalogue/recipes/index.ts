import type { Cuisine } from '../../enums.ts';
import type { RecipeDefinitionsByMeal } from '../definition.ts';
import { american } from './american/index.ts';
import { british } from './british/index.ts';
import { caribbean } from './caribbean/index.ts';
import { chinese } from './chinese/index.ts';
import { french } from './french/index.ts';
import { greek } from './greek/index.ts';
import { indian } from './indian/index.ts';
import { italian } from './italian/index.ts';
import { japanese } from './japanese/index.ts';
import { korean } from './korean/index.ts';
import { mexican } from './mexican/index.ts';
import { middleEastern } from './middleEastern/index.ts';
import { spanish } from './spanish/index.ts';
import { thai } from './thai/index.ts';
import { vietnamese } from './vietnamese/index.ts';

export const RECIPE_DEFINITIONS: Record<Cuisine, RecipeDefinitionsByMeal> = {
  American: american,
  British: british,
  Caribbean: caribbean,
  Chinese: chinese,
  French: french,
  Greek: greek,
  Indian: indian,
  Italian: italian,
  Japanese: japanese,
  Korean: korean,
  Mexican: mexican,
  'Middle Eastern': middleEastern,
  Spanish: spanish,
  Thai: thai,
  Vietnamese: vietnamese,
};
