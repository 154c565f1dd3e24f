import { CreateSchema1799545398580 } from './1799545398580-create-schema.js';

export const MIGRATIONS = [CreateSchema1799545398580];
