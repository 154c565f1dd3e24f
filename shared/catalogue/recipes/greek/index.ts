import { breakfast } from './breakfast.ts';
import { dinner } from './dinner.ts';
import { lunch } from './lunch.ts';
import { snack } from './snack.ts';

export const greek = { breakfast, lunch, dinner, snack };
