import { createHash } from 'node:crypto';
import { RECIPE_DEFINITIONS } from './recipes/index.ts';
import { CATALOGUE_REVISION } from './revision.ts';

/** The SHA-256 of the recipes as authored, for each revision. Add entries; never edit one. */
const HASH_BY_REVISION = {
  1: 'c9cc44838d668c4211df30dd5a8c069e83356fb7d39185d23537dac9aa59640c',
};

describe('CATALOGUE_REVISION', () => {
  it('changes with the recipes: increase it in revision.ts and add the received hash to HASH_BY_REVISION', () => {
    const hash = createHash('sha256').update(JSON.stringify(RECIPE_DEFINITIONS)).digest('hex');
    expect(hash).toBe(HASH_BY_REVISION[CATALOGUE_REVISION]);
  });

  it('is the highest recorded revision', () => {
    expect(CATALOGUE_REVISION).toBe(Math.max(...Object.keys(HASH_BY_REVISION).map(Number)));
  });
});
