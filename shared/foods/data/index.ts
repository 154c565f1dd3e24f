import type { Food } from '../types.ts';
import { staples } from './staples.ts';

export const foods: readonly Food[] = [...staples];
