import { foods } from './data/index.ts';
import { createPhraseLookup } from './phraseIndex.ts';
import type { Food } from './types.ts';

/** Looks up a name or an alias as it is written, apart from singular and plural. */
export const findExactFood = createPhraseLookup<Food>(() =>
  foods.flatMap(food => [food.name, ...food.aliases].map(name => [name, food] as const)),
);
