import { dessert } from './dessert.ts';
import { dinner } from './dinner.ts';
import { lunch } from './lunch.ts';

export const thai = { lunch, dinner, dessert };
