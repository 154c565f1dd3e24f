import { breakfast } from './breakfast.ts';
import { dessert } from './dessert.ts';
import { dinner } from './dinner.ts';
import { lunch } from './lunch.ts';
import { snack } from './snack.ts';

export const japanese = { breakfast, lunch, dinner, snack, dessert };
