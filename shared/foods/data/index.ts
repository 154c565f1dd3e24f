import type { Food } from '../types.ts';
import { bakery } from './bakery.ts';
import { baking } from './baking.ts';
import { cannedFoods } from './cannedFoods.ts';
import { cheeses } from './cheeses.ts';
import { dairy } from './dairy.ts';
import { drinks } from './drinks.ts';
import { fruit } from './fruit.ts';
import { grains } from './grains.ts';
import { meats } from './meats.ts';
import { nutsAndSpreads } from './nutsAndSpreads.ts';
import { preparedFoods } from './preparedFoods.ts';
import { sauces } from './sauces.ts';
import { seafood } from './seafood.ts';
import { seasonings } from './seasonings.ts';
import { snacks } from './snacks.ts';
import { staples } from './staples.ts';
import { vegetables } from './vegetables.ts';

export const foods: readonly Food[] = [
  ...bakery,
  ...baking,
  ...cannedFoods,
  ...cheeses,
  ...dairy,
  ...drinks,
  ...fruit,
  ...grains,
  ...meats,
  ...nutsAndSpreads,
  ...preparedFoods,
  ...sauces,
  ...seafood,
  ...seasonings,
  ...snacks,
  ...staples,
  ...vegetables,
];
